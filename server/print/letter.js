import { createRequire } from 'node:module';
import { textsIn } from '#server/texts/index.js';
import { hasMixedScripts, layOutMixed } from './mixedScripts.js';

/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Settings } from '#server/settings.js' */

/** @typedef {{ width: number, align?: 'left' | 'center' | 'right' }} Box */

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
const COLORS = { text: '#111B2E', secondary: '#4C586D', plate: '#12336E', hairline: '#D8DDE6', danger: '#A8201A' };
const MARGIN = 56;
const LABEL_WIDTH = 170;

/**
 * Starts an A4 PDF on the firm's letterhead. Add pages and blocks to it, then `finish()` it into a stream.
 * @param {Settings} settings
 * @param {{ title: string, locale: Locale }} options
 */
export async function createLetter({ firmName, isDemo }, { title, locale }) {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    lang: locale,
    info: { Title: title },
  });

  const width = () => pdf.page.width - 2 * MARGIN;

  /**
   * Every text goes through here, since any of them may hold a name.
   * @param {keyof typeof FONTS} font
   * @param {number} size
   * @param {string} [color]
   */
  function style(font, size, color = COLORS.text) {
    pdf.font(FONTS[font]).fontSize(size).fillColor(color);
    const fonts = { main: FONTS[font], chinese: CHINESE_FONTS[font] };
    return {
      /** @type {(text: string, box: Box) => number} */
      heightOfString: (text, box) =>
        hasMixedScripts(text) ? layOutMixed(pdf, text, { ...box, fonts }).height : pdf.heightOfString(text, box),

      /** @type {(text: string, left?: number, top?: number, box?: Box) => PDFKit.PDFDocument} */
      text(text, left = MARGIN, top = pdf.y, box = { width: width() }) {
        if (!hasMixedScripts(text)) return pdf.text(text, left, top, box);
        layOutMixed(pdf, text, { ...box, fonts }).draw(left, top);
        return pdf;
      },
    };
  }

  let runningHead = title;

  /** Goes on to a new page if need be. It says whose it is, since letters are printed by the hundred. @param {number} height */
  function makeRoom(height) {
    if (pdf.y + height <= pdf.page.maxY()) return;
    pdf.addPage();
    style('regular', 9, COLORS.secondary)
      .text(textsIn(locale)('print.continued', { subject: runningHead }))
      .moveDown();
  }

  /**
   * @param {string} text
   * @param {() => ReturnType<typeof style>} setStyle
   * @param {{ above: number, roomBelow?: number }} spacing
   */
  function block(text, setStyle, { above, roomBelow = 0 }) {
    makeRoom(above + setStyle().heightOfString(text, { width: width() }) + roomBelow);
    setStyle().text(text, MARGIN, pdf.y + above);
  }

  /**
   * One row of cells under a hairline, moved whole to the next page if it does not fit.
   * @param {{ text: string, width: number, align?: 'left' | 'right', font?: keyof typeof FONTS, color?: string }[]} cells
   * @param {() => void} [onNewPage]
   */
  function row(cells, onNewPage) {
    const heights = cells.map((cell) =>
      style(cell.font ?? 'regular', 10).heightOfString(cell.text, { width: cell.width - 8 }),
    );
    const height = Math.max(...heights) + 12;
    const { page } = pdf;
    makeRoom(height);
    if (pdf.page !== page) onNewPage?.();
    const top = pdf.y;
    let left = MARGIN;
    for (const cell of cells) {
      const box = { width: cell.width - 8, align: cell.align };
      style(cell.font ?? 'regular', 10, cell.color).text(
        cell.text,
        left + (cell.align === 'right' ? 8 : 0),
        top + 6,
        box,
      );
      left += cell.width;
    }
    pdf.y = top + height;
    pdf.moveTo(MARGIN, pdf.y).lineTo(left, pdf.y).lineWidth(0.5).stroke(COLORS.hairline);
  }

  return {
    stream: /** @type {import('node:stream').Readable} */ (/** @type {unknown} */ (pdf)),

    /** @param {string} heading @param {string} [subject] Heads the pages that this one runs on to. */
    addPage(heading, subject = heading) {
      runningHead = subject;
      pdf.addPage();
      style('bold', 13, COLORS.plate).text(firmName);
      if (isDemo) style('regular', 9, COLORS.danger).text(textsIn(locale)('print.demo'));
      style('bold', 22)
        .text(heading, MARGIN, pdf.y + 0.8 * pdf.currentLineHeight(true))
        .moveDown(0.4);
    },

    /**
     * The page's one figure, framed like a street plate but with no fill, to spare the printer.
     * @param {string} label
     * @param {string} figure
     */
    plate(label, figure) {
      const top = pdf.y + 14;
      pdf.roundedRect(MARGIN, top, width(), 76, 8).lineWidth(2.5).stroke(COLORS.plate);
      pdf
        .roundedRect(MARGIN + 5, top + 5, width() - 10, 66, 4)
        .lineWidth(0.6)
        .stroke(COLORS.plate);
      const box = /** @type {const} */ ({ width: width(), align: 'center' });
      style('regular', 10, COLORS.plate).text(label, MARGIN, top + 15, box);
      style('bold', 26, COLORS.plate).text(figure, MARGIN, top + 31, box);
      pdf.y = top + 88;
    },

    /** Kept with its first rows. @param {string} text */
    section(text) {
      block(text, () => style('bold', 12), { above: 17, roomBelow: 60 });
      pdf.moveDown(0.3);
    },

    /** @param {string} text */
    paragraph: (text) => block(text, () => style('regular', 10, COLORS.secondary), { above: 9 }),

    /** @param {[label: string, value: string | null][]} facts Those with no value are left out. */
    facts(facts) {
      for (const [label, value] of facts) {
        if (!value) continue;
        row([
          { text: label, width: LABEL_WIDTH, color: COLORS.secondary },
          { text: value, width: width() - LABEL_WIDTH },
        ]);
      }
    },

    /**
     * @param {{ title: string, share: number, align?: 'left' | 'right' }[]} columns Their shares of the width add up to 1.
     * @param {string[][]} rows
     */
    table(columns, rows) {
      const boxes = columns.map(({ share, align }) => ({ width: share * width(), align }));
      const heads = () => row(columns.map((column, index) => ({ ...boxes[index], text: column.title, font: 'bold' })));
      heads();
      for (const texts of rows) {
        const cells = texts.map((text, index) => ({ ...boxes[index], text }));
        row(cells, heads);
      }
    },

    finish() {
      pdf.end();
      return pdf;
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof createLetter>>} Letter */
