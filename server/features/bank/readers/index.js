import { finding, Unreadable } from '#server/tables/findings.js';
import { isWorkbook } from '#server/tables/index.js';
import { readUploadInWorker } from '#server/tables/inWorker.js';
import { decodeText } from '#server/tables/text.js';
import { joinBlocks } from './accounts.js';
import { readCamt } from './camt.js';
import { isCfonb, readCfonb } from './cfonb.js';
import { isOfx, readOfx } from './ofx.js';
import { STATEMENT_LIMITS } from './statement.js';
import { readTable } from './table/index.js';

export { isSameAccount } from './accounts.js';
export { describeProblems, describeQuestions } from './describe.js';
export { STATEMENT_LIMITS };

/** @typedef {import('./statement.js').Line} Line */
/** @typedef {import('./statement.js').Account} Account */
/** @typedef {import('./statement.js').Answers} Answers */
/** @typedef {'csv' | 'xlsx' | 'ofx' | 'cfonb' | 'camt'} Format */
/** @typedef {import('./statement.js').Content & { format: Format | null }} Reading */

/** @type {Reading} */
const NOTHING = { format: null, accounts: [], questions: [], problems: [] };
const TEXT_READERS = { ofx: readOfx, cfonb: readCfonb, camt: readCamt };

/** @param {string} text @returns {Format} */
function formatOf(text) {
  if (isOfx(text)) return 'ofx';
  if (isCfonb(text)) return 'cfonb';
  return text.trimStart().startsWith('<') ? 'camt' : 'csv';
}

/**
 * @param {Buffer} bytes
 * @param {Answers} answers
 * @returns {Promise<Reading>}
 */
async function readContent(bytes, answers) {
  if (bytes.length > STATEMENT_LIMITS.fileBytes) throw new Unreadable('fileTooLarge');
  if (bytes.length === 0) throw new Unreadable('noLines');
  if (bytes.toString('latin1', 0, 4) === '%PDF') throw new Unreadable('pdf');
  const text = isWorkbook(bytes) ? null : decodeText(bytes);
  const format = text === null ? 'xlsx' : formatOf(text);
  if (text === null || format === 'csv' || format === 'xlsx') return { format, ...(await readTable(bytes, answers)) };
  if (format !== 'cfonb' && /<!(?:DOCTYPE|ENTITY)(?! html)/i.test(text)) throw new Unreadable('doctype');
  return { format, ...TEXT_READERS[format](text) };
}

/**
 * Reads a bank's file, which is judged by its content and never by its name. It gives no account while a question is
 * open, and what it gives beside a problem is only for showing.
 * @param {Uint8Array} content
 * @param {Answers} [answers]
 * @returns {Promise<Reading>}
 */
export async function readStatement(content, answers = {}) {
  try {
    const reading = await readContent(Buffer.from(content.buffer, content.byteOffset, content.length), answers);
    if (reading.questions.length > 0) return { ...reading, accounts: [], problems: [] };
    const { accounts, problems: gaps } = joinBlocks(reading.accounts);
    if (accounts.length > STATEMENT_LIMITS.accounts) {
      throw new Unreadable('tooManyAccounts', { max: STATEMENT_LIMITS.accounts });
    }
    // A line that could not be read already explains a balance that does not add up.
    const problems = reading.problems.length > 0 ? reading.problems : gaps.slice(0, STATEMENT_LIMITS.problems);
    if (problems.length === 0 && accounts.every(({ lines }) => lines.length === 0)) problems.push(finding('noLines'));
    return { ...reading, accounts, problems };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { ...NOTHING, problems: [finding(error.code, { params: error.params })] };
  }
}

/**
 * The same, for an upload: off the main thread, within a limit of time and memory.
 * @param {Uint8Array} content
 * @param {Answers} [answers]
 */
export const readStatementInWorker = (content, answers = {}) =>
  readUploadInWorker({ module: import.meta.url, name: 'readStatement', args: [content, answers] }, NOTHING);
