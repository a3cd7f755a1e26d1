// The directory of a compound file (MS-CFB). Libraries also copy out every stream, beyond any heap limit.

const HEADER = { sectorShift: 30, firstDirectorySector: 48, firstIndexSector: 68, index: 76, indexLength: 109 };
const ENTRY = { bytes: 128, nameLength: 64, left: 68, right: 72, child: 76 };
/** Higher numbers end a chain, or stand for no entry. */
const LAST_NUMBER = 0xfffffffa;

/** @param {Buffer} file */
export const isCompoundFile = (file) => file.toString('hex', 0, 8) === 'd0cf11e0a1b11ae1';

/**
 * The names of the streams and folders at the top of the file. Throws if it is cut short.
 * @param {Buffer} file
 */
export function listRootNames(file) {
  const sectorBytes = 2 ** file.readUInt16LE(HEADER.sectorShift);
  const numbersPerSector = sectorBytes / 4;
  const startOf = (/** @type {number} */ sector) => (sector + 1) * sectorBytes;
  /** @type {(start: number, count: number) => number[]} */
  const numbersAt = (start, count) => Array.from({ length: count }, (_, index) => file.readUInt32LE(start + 4 * index));

  /**
   * @param {number} first
   * @param {(sector: number) => number} next
   */
  function chainFrom(first, next) {
    const chain = new Set();
    for (let sector = first; sector <= LAST_NUMBER && !chain.has(sector); sector = next(sector)) chain.add(sector);
    return [...chain];
  }

  // An index lists the sectors of the table, which gives each sector's successor.
  const indexSectors = chainFrom(file.readUInt32LE(HEADER.firstIndexSector), (sector) =>
    file.readUInt32LE(startOf(sector + 1) - 4),
  );
  const tableSectors = [
    ...numbersAt(HEADER.index, HEADER.indexLength),
    ...indexSectors.flatMap((sector) => numbersAt(startOf(sector), numbersPerSector - 1)),
  ];
  const directory = chainFrom(file.readUInt32LE(HEADER.firstDirectorySector), (sector) =>
    file.readUInt32LE(startOf(tableSectors[Math.floor(sector / numbersPerSector)]) + 4 * (sector % numbersPerSector)),
  );

  /** @param {number} id */
  function entryOf(id) {
    const offset = id * ENTRY.bytes;
    const start = startOf(directory[Math.floor(offset / sectorBytes)]) + (offset % sectorBytes);
    return file.subarray(start, start + ENTRY.bytes);
  }

  const names = [];
  const ids = new Set([entryOf(0).readUInt32LE(ENTRY.child)]);
  for (const id of ids) {
    if (id > LAST_NUMBER) continue;
    const entry = entryOf(id);
    names.push(entry.toString('utf16le', 0, entry.readUInt16LE(ENTRY.nameLength) - 2));
    ids.add(entry.readUInt32LE(ENTRY.left)).add(entry.readUInt32LE(ENTRY.right));
  }
  return names;
}
