// PDFKit sets a text in one font, from left to right. This sets those that need more.
import { createRequire } from 'node:module';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

/**
 * @typedef {{ text: string, font: string, width: number, place: number }} Piece Drawn in one go. `place` is its rank
 *   from the left, were the paragraph one line.
 * @typedef {{ main: string, chinese: string }} Fonts
 */

const CHINESE = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\u3000-\u30ff\uff00-\uffef`;
const RIGHT_TO_LEFT = String.raw`\p{sc=Arabic}\p{sc=Hebrew}`;
const HAS_CHINESE = new RegExp(`[${CHINESE}]`, 'u');
const NEEDS_MIXING = new RegExp(`[${CHINESE}${RIGHT_TO_LEFT}]`, 'u');
/** A word, whose letters the font joins or kerns, or else one character. Words are cut to fit any column. */
const PIECE = new RegExp(
  String.raw`(?:(?=\p{L})[${RIGHT_TO_LEFT}\u0640][\p{M}\u200c\u200d]*){1,20}|(?:\p{sc=Latin}\p{M}*){1,6}|[^]\p{M}*`,
  'gu',
);

/** How far down a line the main font's baseline lies. */
const ASCENT_SHARE = 0.797;

/** @type {() => import('bidi-js').Bidi} */
const loadBidi = once(() => createRequire(import.meta.url)('bidi-js')());

/** @param {string} text */
export const hasMixedScripts = (text) => NEEDS_MIXING.test(text);

/**
 * @param {PDFKit.PDFDocument} pdf
 * @param {string} paragraph
 * @param {Fonts} fonts
 * @returns {Piece[]} in reading order
 */
function cutUp(pdf, paragraph, fonts) {
  const bidi = loadBidi();
  // The letter is in French or English, whatever a line begins with.
  const embedding = bidi.getEmbeddingLevels(paragraph, 'ltr');
  const mirrored = bidi.getMirroredCharactersMap(paragraph, embedding.levels);
  const places = new Map(bidi.getReorderedIndices(paragraph, embedding).map((index, place) => [index, place]));
  return [...paragraph.matchAll(PIECE)]
    .filter(([found]) => !/^\p{Cf}/u.test(found))
    .map(({ 0: found, index }) => {
      const text = mirrored.get(index) ?? found;
      const font = HAS_CHINESE.test(text) ? fonts.chinese : fonts.main;
      return { text, font, width: pdf.font(font).widthOfString(text), place: Number(places.get(index)) };
    });
}

/**
 * Breaks after a space or a Chinese character, or anywhere in a word that fills the line.
 * @param {Piece[]} pieces
 * @param {number} width
 */
function wrap(pieces, width) {
  /** @type {Piece[][]} */
  const lines = [];
  /** @type {Piece[]} */
  let line = [];
  for (const piece of pieces) {
    if (piece.text !== ' ' && line.length > 0 && sumBy(line, 'width') + piece.width > width) {
      const end = line.findLastIndex(({ text }) => text === ' ' || HAS_CHINESE.test(text)) + 1 || line.length;
      lines.push(line.slice(0, line[end - 1].text === ' ' ? end - 1 : end));
      line = line.slice(end);
    }
    line.push(piece);
  }
  return [...lines, line];
}

/**
 * Lays a text out in the document's present size, and leaves the main font selected.
 * @param {PDFKit.PDFDocument} pdf
 * @param {string} text
 * @param {{ fonts: Fonts, width: number, align?: 'left' | 'center' | 'right' }} box
 */
export function layOutMixed(pdf, text, { fonts, width, align = 'left' }) {
  const lines = text.split(/\r?\n/).flatMap((paragraph) => wrap(cutUp(pdf, paragraph, fonts), width));
  const lineHeight = pdf.font(fonts.main).currentLineHeight(true);
  const shareOfSlack = { left: 0, center: 0.5, right: 1 }[align];
  return {
    height: lines.length * lineHeight,

    /** @param {number} left @param {number} top */
    draw(left, top) {
      for (const [index, line] of lines.entries()) {
        let x = left + shareOfSlack * (width - sumBy(line, 'width'));
        const baseline = top + (index + ASCENT_SHARE) * lineHeight;
        for (const piece of sortBy(line, 'place')) {
          pdf.font(piece.font).text(piece.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
          x += piece.width;
        }
      }
      Object.assign(pdf.font(fonts.main), { x: left, y: top + lines.length * lineHeight });
    },
  };
}
