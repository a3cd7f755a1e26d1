import { textsIn } from '#server/texts/index.js';
import { COLORS, MARGIN, takePen, WIDTH } from './pen.js';

/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Letterhead } from './letterhead.js' */

const MM = 72 / 25.4;
/** What shows through the right-hand window of a French DL envelope, however an A4 sheet folded in three shifts in it. */
const WINDOW = { left: 110 * MM, top: 55 * MM, width: 85 * MM, height: 33 * MM };
/** Nothing else is written from here on, where the window might show it. */
const CLEAR = { left: 90 * MM, bottom: 99 * MM };
const TOP = 40;
const LOGO = { width: 150, height: 52 };
const FOOT = { bottom: 24, gap: 10 };
const ADDRESS_SIZES = [11, 10, 9, 8, 7, 6, 5];

/** @param {PDFKit.PDFDocument} pdf @param {string[]} lines */
function writeAddressee(pdf, lines) {
  const text = lines.join('\n');
  const box = { width: WINDOW.width };
  const fits = (/** @type {number} */ size) => takePen(pdf, 'regular', size).heightOfString(text, box) <= WINDOW.height;
  takePen(pdf, 'regular', ADDRESS_SIZES.find(fits) ?? 4, 'black').text(text, WINDOW.left, WINDOW.top, box);
}

/** @param {PDFKit.PDFDocument} pdf @param {string} licence */
function writeFoot(pdf, licence) {
  const box = /** @type {const} */ ({ width: WIDTH, align: 'center' });
  const pen = takePen(pdf, 'regular', 7, COLORS.secondary);
  const height = pen.heightOfString(licence, box);
  pdf.page.margins.bottom = 0;
  pen.text(licence, MARGIN, pdf.page.height - FOOT.bottom - height, box);
  pdf.page.margins.bottom = Math.max(MARGIN, FOOT.bottom + height + FOOT.gap);
}

/**
 * Starts a page with the letterhead and the addressee, and leaves the pen below them.
 * @param {PDFKit.PDFDocument} pdf
 * @param {Omit<Letterhead, 'logo'> & { logo: PDFKit.Mixins.ImageSrc | null }} letterhead
 * @param {{ locale: Locale, to?: string[], aside?: string }} options
 */
export function addFirstPage(pdf, { firmName, isDemo, address, licence, logo }, { locale, to, aside }) {
  pdf.addPage();
  if (licence) writeFoot(pdf, licence);
  if (to) writeAddressee(pdf, to);
  if (logo) pdf.image(logo, MARGIN, TOP, { fit: [LOGO.width, LOGO.height] });
  const box = { width: to ? CLEAR.left - MARGIN : WIDTH };
  takePen(pdf, 'bold', 13, COLORS.plate).text(firmName, MARGIN, logo ? TOP + LOGO.height + 8 : MARGIN, box);
  if (address) takePen(pdf, 'regular', 9, COLORS.secondary).text(address, MARGIN, pdf.y + 2, box);
  if (isDemo) takePen(pdf, 'regular', 9, COLORS.danger).text(textsIn(locale)('print.demo'), MARGIN, pdf.y, box);
  if (aside) takePen(pdf, 'regular', 9).text(aside, MARGIN, Math.max(pdf.y + 14, WINDOW.top + 30), box);
  pdf.y = Math.max(pdf.y + 20, to ? CLEAR.bottom : 0);
}
