/** `out` is money out, which needs no review. */
export const LINE_STATUSES = /** @type {const} */ (['open', 'confirmed', 'setAside', 'out']);

export const REVIEW_LIMITS = {
  /** What a page shows, and so confirms, at once. */
  shownLines: 1000,
  lines: 20_000,
  partsOfLine: 200,
};

/** How many days before or after a line a receipt entered by hand may be dated. Cheques wait to be taken to the bank. */
export const RECEIPT_DAYS = { transfer: 10, cheque: 30 };

/** @param {string} a @param {string} b */
export const daysApart = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) / 86_400_000;

/**
 * Whether a receipt that staff entered is close enough in time to be part of this line.
 * @param {{ date: string, method: string }} receipt
 * @param {{ date: string }} line
 */
export const isNear = (receipt, line) =>
  daysApart(receipt.date, line.date) <= RECEIPT_DAYS[receipt.method === 'cheque' ? 'cheque' : 'transfer'];
