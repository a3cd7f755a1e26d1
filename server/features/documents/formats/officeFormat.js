// Runs in a worker.
import { text } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { DOCUMENT_FORMATS } from '#domain/documents.js';
import { isCompoundFile, listRootNames } from './compoundFile.js';

const MACRO_FOLDERS = ['macros', '_vba_project_cur'];
const LARGEST_DECLARATION_BYTES = 1024 * 1024;

/**
 * The parts in which an archive says what it is. A variant with macros declares another type.
 * @type {Map<string, (declaration: string) => string | undefined>}
 */
const DECLARATIONS = new Map(
  Object.entries({
    mimetype: (/** @type {string} */ type) =>
      /** @type {const} */ (['odt', 'ods']).find((format) => DOCUMENT_FORMATS[format] === type.trim()),
    '[Content_Types].xml': (/** @type {string} */ types) =>
      /** @type {const} */ (['docx', 'xlsx']).find((format) => types.includes(`${DOCUMENT_FORMATS[format]}.main+xml`)),
  }),
);

/**
 * Goes by the archive's directory, since a declaration may come after megabytes of pictures.
 * @param {Buffer} file
 */
async function zippedFormatOf(file) {
  const archive = await yauzl.fromBufferPromise(file);
  for await (const entry of archive.eachEntry()) {
    const formatOf = DECLARATIONS.get(entry.fileName);
    if (!formatOf || entry.uncompressedSize > LARGEST_DECLARATION_BYTES) continue;
    return formatOf(await text(await archive.openReadStreamPromise(entry)));
  }
  return undefined;
}

/**
 * Word and Excel 97–2003 files share their container with installers, e-mails and encrypted files. They have no
 * extension of their own for those with macros, which are refused as a .docm is.
 * @param {Buffer} file
 */
function oldFormatOf(file) {
  const names = listRootNames(file).map((name) => name.toLowerCase());
  if (MACRO_FOLDERS.some((name) => names.includes(name))) return undefined;
  if (names.includes('worddocument')) return 'doc';
  return names.includes('workbook') || names.includes('book') ? 'xls' : undefined;
}

/**
 * The extension that a file's content calls for, or none if it is unknown or damaged.
 * @param {Uint8Array} content
 */
export async function officeFormatOf(content) {
  const file = Buffer.from(content.buffer, content.byteOffset, content.length);
  try {
    return isCompoundFile(file) ? oldFormatOf(file) : await zippedFormatOf(file);
  } catch {
    return undefined;
  }
}
