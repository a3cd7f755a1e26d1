import deburr from 'lodash/deburr.js';
import partition from 'lodash/partition.js';
import { inParis } from '#domain/dates.js';
import { ApiError } from '#server/http/errors.js';
import { getRun } from './runs.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Debtor } from '#server/db/tables/debits.js' */

/** @param {string} id @param {number} length */
const shortId = (id, length) => id.replaceAll('-', '').slice(-length).toUpperCase();

/** It comes back on the statement with a returned debit. @param {{ id: string }} debit */
export const endToEndIdOf = ({ id }) => `PRL${shortId(id, 16)}`;

/**
 * In the characters that every SEPA bank must take.
 * @param {string} text
 * @param {number} length
 */
const toSepa = (text, length) =>
  deburr(text.normalize('NFKD'))
    .replace(/[’‘`]/g, "'")
    .replace(/[–—‐]/g, '-')
    .replaceAll('&', '+')
    .replace(/[^A-Za-z\d?:().,'+-]+/g, ' ')
    .trim()
    .slice(0, length)
    .trim();

/** The library reads dates in the machine's zone. @param {string} wallClock Without an offset. */
const asLocal = (wallClock) => new Date(wallClock);

/** The library gives an address as two free lines, where banks now want the town apart. @param {string} xml */
const withTowns = (xml) =>
  xml.replace(/(<Ctry>\w+<\/Ctry><AdrLine>[^<]*<\/AdrLine>)<AdrLine>([^<]*)<\/AdrLine>/g, '<TwnNm>$2</TwnNm>$1');

/** @param {Db} db @param {string} runId */
const findLines = (db, runId) =>
  db
    .selectFrom('debits')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .innerJoin('notices', 'notices.id', 'debits.noticeId')
    .select([
      'debits.id',
      'debits.amountCents',
      'isFirst',
      'formerCreditorId',
      'reference',
      'signedOn',
      'label',
      'debtor',
    ])
    .where('runId', '=', runId)
    .orderBy('debits.id')
    .execute();

/**
 * A run's `pain.008.001.08`. Nothing that it is made from can change, so it is the same each time, message id included.
 * @param {Db} db
 * @param {string} id
 */
export async function writeBankFile(db, id) {
  const { status, date, createdAt, buildingName } = await getRun(db, id);
  if (status !== 'prepared') throw new ApiError(409, 'run_closed', 'This run is confirmed or cancelled.');
  const { creditor } = await db
    .selectFrom('debitRuns')
    .select('creditor')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const creditorName = toSepa(creditor.name, 70);
  const { Document } = await import('sepa');
  const document = new Document('pain.008.001.08');
  const created = asLocal(inParis(createdAt).format('YYYY-MM-DDTHH:mm:ss'));
  Object.assign(document.grpHdr, { id: `REM${shortId(id, 16)}`, created, initiatorName: creditorName });

  const [first, recurring] = partition(await findLines(db, id), 'isFirst');
  for (const [sequenceType, lines] of Object.entries({ FRST: first, RCUR: recurring })) {
    if (lines.length === 0) continue;
    const block = Object.assign(document.createPaymentInfo(), {
      id: sequenceType,
      sequenceType,
      batchBooking: true,
      collectionDate: asLocal(`${date}T12:00`),
      creditorName,
      creditorId: creditor.creditorId,
      creditorIBAN: creditor.iban,
    });
    document.addPaymentInfo(block);
    for (const line of lines) {
      // An erasure waits for as long as a debit can be disputed.
      const { name, iban, abroad } = /** @type {Debtor} */ (line.debtor);
      const transaction = Object.assign(block.createTransaction(), {
        end2endId: endToEndIdOf(line),
        amount: line.amountCents / 100,
        mandateId: line.reference,
        mandateSignatureDate: asLocal(`${line.signedOn}T12:00`),
        amendment: line.formerCreditorId && { originalCreditorSchemeId: line.formerCreditorId },
        debtorName: toSepa(name, 70),
        debtorIBAN: iban,
        remittanceInfo: toSepa(`${line.reference} ${line.label}`, 140) || endToEndIdOf(line),
        ...(abroad && {
          debtorBIC: abroad.bic,
          debtorStreet: toSepa(abroad.street, 70),
          debtorCity: toSepa(abroad.city, 35),
          debtorCountry: abroad.country,
        }),
      });
      block.addTransaction(transaction);
    }
  }
  const fileName = `prelevements-${toSepa(buildingName, 40).replace(/\W+/g, '-')}-${date}.xml`;
  return { body: withTowns(document.toString()), fileName, contentType: 'application/xml' };
}
