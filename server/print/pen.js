import { createRequire } from 'node:module';
import { hasMixedScripts, layOutMixed } from './mixedScripts.js';

/** @typedef {{ width: number, align?: 'left' | 'center' | 'right' }} Box */
/** @typedef {keyof typeof FONTS} Font */

const { resolve } = createRequire(import.meta.url);
// PDF's built-in fonts lack most letters outside Western Europe, and the narrow space in French amounts.
const FONTS = {
  regular: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};
/** 10 MB each. PDFKit opens a font at its first use, and embeds only the characters used. */
const CHINESE_FONTS = {
  regular: resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
};
export const COLORS = {
  text: '#111B2E',
  secondary: '#4C586D',
  plate: '#12336E',
  hairline: '#D8DDE6',
  danger: '#A8201A',
};
export const MARGIN = 56;
/** Of an A4 page between its margins. */
export const WIDTH = 595.28 - 2 * MARGIN;

/**
 * Every text goes through here, since any of them may hold a name.
 * @param {PDFKit.PDFDocument} pdf
 * @param {Font} font
 * @param {number} size
 * @param {string} [color]
 */
export function takePen(pdf, font, size, color = COLORS.text) {
  pdf.font(FONTS[font]).fontSize(size).fillColor(color);
  const fonts = { main: FONTS[font], chinese: CHINESE_FONTS[font] };
  return {
    /** @type {(text: string, box: Box) => number} */
    heightOfString: (text, box) =>
      hasMixedScripts(text) ? layOutMixed(pdf, text, { ...box, fonts }).height : pdf.heightOfString(text, box),

    /** @type {(text: string, left?: number, top?: number, box?: Box) => PDFKit.PDFDocument} */
    text(text, left = MARGIN, top = pdf.y, box = { width: WIDTH }) {
      if (!hasMixedScripts(text)) return pdf.text(text, left, top, box);
      layOutMixed(pdf, text, { ...box, fonts }).draw(left, top);
      return pdf;
    },
  };
}
