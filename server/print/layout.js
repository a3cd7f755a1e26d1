// Draws letters. It is loaded only in the thread that prints.
import { hash } from 'node:crypto';
import { friendlyFormatIBAN } from 'ibantools';
import memoize from 'lodash/memoize.js';
import PdfDocument from 'pdfkit';
import { drawTransferQr } from '#domain/accounting/transferQr.js';
import { textsIn } from '#server/texts/index.js';
import { addFirstPage } from './firstPage.js';
import { COLORS, MARGIN, takePen, WIDTH } from './pen.js';
import { drawPosterHead, posterBodySize } from './poster.js';

/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Transfer } from '#domain/accounting/transferQr.js' */
/** @import { Letterhead } from './letterhead.js' */
/** @import { Font } from './pen.js' */

/** @typedef {{ title: string, locale: Locale, createdAt?: Date }} Options With `createdAt`, the same content gives the same bytes. */
/** @typedef {[label: string, value: string | null][]} Facts Those with no value are left out. */

const LABEL_WIDTH = 170;
/** 36 mm with its margin. */
const QR_SIDE = 102;

/**
 * @param {Letterhead} letterhead
 * @param {Options} options
 */
export function createLayout(letterhead, { title, locale: mainLocale, createdAt = new Date() }) {
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    lang: mainLocale,
    info: { Title: title, CreationDate: createdAt },
  });

  /** @type {(font: Font, size: number, color?: string) => ReturnType<typeof takePen>} */
  const style = (font, size, color) => takePen(pdf, font, size, color);
  /** Embedded once, however many pages show it. */
  const openLogo = memoize(
    (/** @type {Uint8Array} */ logo) => Object(pdf).openImage(Buffer.from(logo)),
    (logo) => hash('sha256', logo),
  );

  let locale = mainLocale;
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
    makeRoom(above + setStyle().heightOfString(text, { width: WIDTH }) + roomBelow);
    setStyle().text(text, MARGIN, pdf.y + above);
  }

  /**
   * One row of cells under a hairline, moved whole to the next page if it does not fit.
   * @param {{ text: string, width: number, align?: 'left' | 'right', font?: Font, color?: string }[]} cells
   * @param {{ isDense?: boolean, onNewPage?: () => void }} [options]
   */
  function row(cells, { isDense, onNewPage } = {}) {
    const [size, padding] = isDense ? [9, 3.5] : [10, 6];
    const heights = cells.map((cell) =>
      style(cell.font ?? 'regular', size).heightOfString(cell.text, { width: cell.width - 8 }),
    );
    const height = Math.max(...heights) + 2 * padding;
    const { page } = pdf;
    makeRoom(height);
    if (pdf.page !== page) onNewPage?.();
    const top = pdf.y;
    let left = MARGIN;
    for (const cell of cells) {
      const box = { width: cell.width - 8, align: cell.align };
      style(cell.font ?? 'regular', size, cell.color).text(
        cell.text,
        left + (cell.align === 'right' ? 8 : 0),
        top + padding,
        box,
      );
      left += cell.width;
    }
    pdf.y = top + height;
    pdf.moveTo(MARGIN, pdf.y).lineTo(left, pdf.y).lineWidth(0.5).stroke(COLORS.hairline);
  }

  /** @param {string} text @param {number} [roomBelow] For its first rows, with which it is kept. */
  function section(text, roomBelow = 60) {
    block(text, () => style('bold', 12), { above: 17, roomBelow });
    pdf.moveDown(0.3);
  }

  /** @param {Facts} list @param {{ labelWidth: number, width: number }} widths */
  function facts(list, { labelWidth, width }) {
    for (const [label, value] of list) {
      if (!value) continue;
      row([
        { text: label, width: labelWidth, color: COLORS.secondary },
        { text: value, width: width - labelWidth },
      ]);
    }
  }

  const blocks = {
    /**
     * @param {string} heading
     * @param {object} [page]
     * @param {string} [page.subject] Heads the pages that this one runs on to.
     * @param {string[]} [page.to] The addressee's name and address, placed for a window envelope.
     * @param {string} [page.aside] A few lines under the letterhead, beside the window.
     * @param {Locale} [page.locale]
     * @param {Letterhead} [page.letterhead] For a letter that was first sent on another.
     */
    addPage(heading, { subject = heading, to, aside, ...page } = {}) {
      runningHead = subject;
      locale = page.locale ?? mainLocale;
      const { logo, ...words } = page.letterhead ?? letterhead;
      addFirstPage(pdf, { ...words, logo: logo && openLogo(logo) }, { locale, to, aside });
      style('bold', to ? 17 : 22)
        .text(heading)
        .moveDown(to ? 0.1 : 0.4);
    },

    /**
     * The page's one figure, framed like a street plate but with no fill, to spare the printer.
     * @param {string} label
     * @param {string} figure
     */
    plate(label, figure) {
      const top = pdf.y + 14;
      pdf.roundedRect(MARGIN, top, WIDTH, 76, 8).lineWidth(2.5).stroke(COLORS.plate);
      pdf
        .roundedRect(MARGIN + 5, top + 5, WIDTH - 10, 66, 4)
        .lineWidth(0.6)
        .stroke(COLORS.plate);
      const box = /** @type {const} */ ({ width: WIDTH, align: 'center' });
      style('regular', 10, COLORS.plate).text(label, MARGIN, top + 15, box);
      style('bold', 26, COLORS.plate).text(figure, MARGIN, top + 31, box);
      pdf.y = top + 88;
    },

    /** To be read from a few steps away. @param {{ title: string, period: string, body: string }} poster */
    poster({ body, ...head }) {
      drawPosterHead(pdf, head);
      const paragraphs = body.split(/\s*\n\s*/);
      const size = posterBodySize(pdf, paragraphs);
      for (const text of paragraphs) block(text, () => style('regular', size), { above: size / 2 });
      pdf.y += 12;
    },

    section: (/** @type {string} */ text) => section(text),

    /** @param {string} text */
    paragraph: (text) => block(text, () => style('regular', 10, COLORS.secondary), { above: 9 }),

    /** @param {string} text */
    smallPrint: (text) => block(text, () => style('regular', 8, COLORS.secondary), { above: 6 }),

    facts: (/** @type {Facts} */ list) => facts(list, { labelWidth: LABEL_WIDTH, width: WIDTH }),

    /**
     * The transfer's details and its QR code, under their own title.
     * @param {Transfer & { buildingName: string }} transfer
     */
    howToPay(transfer) {
      const { accountHolder, buildingName, iban, reference } = transfer;
      const t = textsIn(locale);
      const qr = drawTransferQr(transfer);
      section(t('print.howToPay'), qr ? QR_SIDE + 8 : 90);
      const { page, y: top } = pdf;
      const left = MARGIN + WIDTH - QR_SIDE;
      if (qr) {
        pdf.save().translate(left, top - 12);
        pdf.scale(QR_SIDE / qr.side);
        pdf.path(qr.path).fill('black').restore();
        const box = /** @type {const} */ ({ width: QR_SIDE + 20, align: 'center' });
        style('regular', 7, COLORS.secondary).text(t('print.scan'), left - 10, top + QR_SIDE - 12, box);
      }
      const bottom = pdf.y;
      pdf.y = top;
      facts(
        [
          accountHolder
            ? [t('print.accountHolder'), accountHolder]
            : [t('print.payee'), t('print.unnamedPayee', { buildingName })],
          [t('print.iban'), friendlyFormatIBAN(iban ?? undefined) ?? t('print.askIban')],
          [t('print.reference'), reference],
        ],
        { labelWidth: 125, width: qr ? WIDTH - QR_SIDE - 14 : WIDTH },
      );
      if (pdf.page === page) pdf.y = Math.max(pdf.y, bottom);
    },

    /**
     * @param {{ title: string, share: number, align?: 'left' | 'right' }[]} columns Their shares of the width add up to 1.
     * @param {string[][]} rows
     * @param {{ isDense?: boolean, isContinued?: boolean }} [options] A continued table adds rows to the one just drawn.
     */
    table(columns, rows, { isDense, isContinued } = {}) {
      if (isDense) pdf.y += 6;
      const boxes = columns.map(({ share, align }) => ({ width: share * WIDTH, align }));
      const heads = () =>
        row(
          columns.map((column, index) => ({ ...boxes[index], text: column.title, font: 'bold' })),
          { isDense },
        );
      if (!isContinued) heads();
      for (const texts of rows) {
        const cells = texts.map((text, index) => ({ ...boxes[index], text }));
        row(cells, { isDense, onNewPage: heads });
      }
    },

    /** Sums under a table, kept together. The last is the result, and is framed. @param {[label: string, amount: string][]} sums */
    totals(sums) {
      makeRoom(15 * sums.length + 32);
      const box = /** @type {const} */ ({ width: WIDTH - 20, align: 'right' });
      const labelBox = { ...box, width: WIDTH - 135 };
      let top = pdf.y + 8;
      for (const [label, amount] of sums.slice(0, -1)) {
        style('regular', 10, COLORS.secondary).text(label, MARGIN, top, labelBox);
        style('regular', 10).text(amount, MARGIN + 10, top, box);
        top += 15;
      }
      const [label, amount] = sums[sums.length - 1];
      pdf
        .roundedRect(MARGIN, top + 2, WIDTH, 34, 5)
        .lineWidth(1.5)
        .stroke(COLORS.plate);
      style('bold', 11, COLORS.plate).text(label, MARGIN + 10, top + 12.5, { width: WIDTH - 170 });
      style('bold', 17, COLORS.plate).text(amount, MARGIN + 10, top + 9, box);
      pdf.y = top + 36;
    },
  };
  return { pdf, blocks };
}

/** @typedef {ReturnType<typeof createLayout>['blocks']} Blocks */
