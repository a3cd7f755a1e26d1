/** Word's lists paste as "o" or "§" before a tab, or as a character of the Symbol font. */
const BULLET = /^([-–—•◦▪·*\uf0a7\uf0b7]|[o§](?=\t))\s+/;
const RANK = /^(\d+)\s?[.)°–-]\s+/;
const LETTER = /^[a-z][.)]\s+/;
const HEADING = /^(ordre du jour|agenda)\s*:?$/i;
const INDENT = '  ';

/** @param {string} raw */
function readLine(raw) {
  const text = raw.trim();
  return {
    text,
    indent: raw.slice(0, raw.indexOf(text)).replaceAll('\t', INDENT).length,
    rank: Number(RANK.exec(text)?.[1]),
    marker: BULLET.exec(text)?.[1] ?? (LETTER.test(text) ? 'letter' : null),
  };
}

/** @typedef {ReturnType<typeof readLine>} Line */

/**
 * Whether a line belongs to the last item so far, rather than beginning the next.
 * @param {Line} line
 * @param {Line[][]} items
 * @param {boolean} isNextRankToCome A later line has the next item's number, so this one cannot be it.
 */
function isSubPoint(line, items, isNextRankToCome) {
  const [head, ...subPoints] = items[items.length - 1];
  const isIndented = line.indent >= head.indent + INDENT.length;
  // A selection often starts after the first line's indent.
  if (line.rank === items.length + 1) return isIndented && subPoints.at(-1)?.rank === line.rank - 1;
  return (
    isIndented ||
    (line.marker !== null && line.marker !== head.marker) ||
    new RegExp(`^${items.length}\\.\\d+[.)]?\\s`).test(line.text) ||
    (head.rank === items.length && isNextRankToCome)
  );
}

/**
 * One item a line, with its sub-points as further lines of it. A pasted list loses the items' bullets, and the numbers
 * that the page would repeat. Any other number stays, since it may be a resolution's.
 * @param {string} text
 */
export function agendaOf(text) {
  const lines = text
    .split(/[\r\n\v]/)
    .map(readLine)
    .filter((line) => line.text);
  const lastIndexOfRank = new Map(lines.map(({ rank }, index) => [rank, index]));
  /** @type {Line[][]} */
  const items = [];
  for (const [index, line] of lines.entries()) {
    if (index === 0 && HEADING.test(line.text)) continue;
    const isNextRankToCome = (lastIndexOfRank.get(items.length + 1) ?? 0) > index;
    if (items.length > 0 && isSubPoint(line, items, isNextRankToCome)) items[items.length - 1].push(line);
    else items.push([line]);
  }
  return items.map(([head, ...subPoints], index) =>
    [
      head.text.replace(head.rank === index + 1 ? RANK : BULLET, ''),
      ...subPoints.map((line) => line.text.replace(BULLET, '- ')),
    ].join('\n'),
  );
}

/** The text that `agendaOf` reads back as the same agenda. @param {string[]} agenda */
export const textOfAgenda = (agenda) => agenda.map((item) => item.replaceAll('\n', `\n${INDENT}`)).join('\n');
