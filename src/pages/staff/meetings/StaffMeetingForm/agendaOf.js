const BULLET = /^[-–•*]\s+/;

/**
 * One item a line. A pasted list loses its bullets, and the numbers that the page would repeat. Any other number stays,
 * since it may be a resolution's.
 * @param {string} text
 */
export const agendaOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line, index) => line.replace(BULLET, '').replace(new RegExp(`^${index + 1}\\s?[.)°–-]\\s+`), ''));
