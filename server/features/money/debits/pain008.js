import deburr from 'lodash/deburr.js';
import partition from 'lodash/partition.js';
import { Document } from 'sepa';
import { inParis } from '#domain/dates.js';
import { endToEndIdOf, shortId } from './references.js';

/** @import { Debtor } from '#server/db/tables/debits.js' */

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

/**
 * @public The worker calls it by name.
 * @param {{ id: string, date: string, createdAt: Date, buildingName: string }} run
 * @param {{ name: string, creditorId: string, iban: string }} creditor
 * @param {import('./bankFile.js').Line[]} debits
 */
export function writePain008({ id, date, createdAt, buildingName }, creditor, debits) {
  const creditorName = toSepa(creditor.name, 70);
  const document = new Document('pain.008.001.08');
  const created = asLocal(inParis(createdAt).format('YYYY-MM-DDTHH:mm:ss'));
  Object.assign(document.grpHdr, { id: `REM${shortId(id, 16)}`, created, initiatorName: creditorName });

  const [first, recurring] = partition(debits, 'isFirst');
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
  return { bytes: new TextEncoder().encode(withTowns(document.toString())), fileName };
}
