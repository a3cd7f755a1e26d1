import sumBy from 'lodash/sumBy.js';
import { COLORS, MARGIN, takePen, WIDTH } from './pen.js';

const PADDING = 22;
const TITLE_SIZES = [36, 30, 24];
const MAX_TITLE_HEIGHT = 130;
const BODY_SIZES = [22, 20, 18, 16, 14, 12, 11, 10, 9];
/** For the date under the text. */
const ROOM_BELOW = 40;

/**
 * A poster's title and dates, framed like a street plate.
 * @param {PDFKit.PDFDocument} pdf
 * @param {{ title: string, period: string }} head
 */
export function drawPosterHead(pdf, { title, period }) {
  const top = pdf.y + 18;
  const left = MARGIN + PADDING;
  const box = /** @type {const} */ ({ width: WIDTH - 2 * PADDING, align: 'center' });
  const penOf = (/** @type {number} */ size) => takePen(pdf, 'bold', size, COLORS.plate);
  const size = TITLE_SIZES.find((tried) => penOf(tried).heightOfString(title, box) <= MAX_TITLE_HEIGHT) ?? 20;
  penOf(size).text(title, left, top + PADDING, box);
  if (period) takePen(pdf, 'regular', 18, COLORS.plate).text(period, left, pdf.y + 10, box);
  const height = pdf.y + PADDING - top;
  pdf.roundedRect(MARGIN, top, WIDTH, height, 10).lineWidth(3).stroke(COLORS.plate);
  pdf
    .roundedRect(MARGIN + 6, top + 6, WIDTH - 12, height - 12, 5)
    .lineWidth(0.8)
    .stroke(COLORS.plate);
  pdf.y = top + height + 14;
}

/**
 * The largest size at which the paragraphs, half a size apart, fit on the rest of the page.
 * @param {PDFKit.PDFDocument} pdf
 * @param {string[]} paragraphs
 */
export function posterBodySize(pdf, paragraphs) {
  const room = pdf.page.maxY() - pdf.y - ROOM_BELOW;
  const heightAt = (/** @type {number} */ size) =>
    sumBy(paragraphs, (text) => size / 2 + takePen(pdf, 'regular', size).heightOfString(text, { width: WIDTH }));
  return BODY_SIZES.find((size) => heightAt(size) <= room) ?? Math.min(...BODY_SIZES);
}
