import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { wordsOf } from '#domain/words.js';
import { textOf } from '#server/tables/cells.js';
import { readBalance } from './balances.js';
import { readCapacity, readCode, readDelivery, readDetail, readPhone, toAddress } from './details.js';
import { readEmails, readName, splitEmails, withTitle } from './people.js';

/**
 * @import { RowReader } from '#server/features/imports/reader/rowReader.js'
 * @import { Address, Corrections, Delivery, Person } from '#server/features/imports/reader/reading.js'
 */

/**
 * What one row says about who owns its lot.
 * @typedef {object} Holder
 * @property {number} row
 * @property {string | null} code
 * @property {string | null} accountName Without it, an account is named after its people.
 * @property {string[]} names As the file has them, with no title added.
 * @property {Person[]} people
 * @property {string[]} emails
 * @property {string | null} phone
 * @property {Address | null} address
 * @property {Delivery | null} delivery
 * @property {number | null} balanceCents
 */

const SELLER = /^(?:vend(?:eur|euse)s?|ancien(?:ne)?s? (?:co ?)?prop\w*|sellers?|former (?:co )?owners?)$/;

/** @param {string} capacity */
export const namesASeller = (capacity) => SELLER.test(wordsOf(capacity).join(' '));

/** Whether the row has no lot, and names someone who has sold and may still have a balance. @param {RowReader} reader */
export const isSeller = ({ one }) =>
  Boolean(one('capacity', (cell) => namesASeller(textOf(cell)))) && !one('number', textOf);

/**
 * @param {RowReader} reader
 * @param {Corrections} corrections
 * @returns {Holder}
 */
export function readHolder(reader, corrections) {
  const { row, one, each, columnsOf, take } = reader;
  const lastNames = each('ownerName', (cell) => splitEmails(readName(cell)));
  const firstNames = each('ownerFirstName', readName);
  const titles = each('ownerTitle', readDetail);
  const emailCells = each('email', readEmails);
  const capacity = isSeller(reader) ? null : one('capacity', readCapacity);
  const phones = sortBy(columnsOf('phone'), ({ rank }) => -rank).map((column) => take(column, readPhone));
  const phone = phones.find(Boolean) ?? null;
  const emails = uniq([...emailCells, ...lastNames.map((cell) => cell?.emails)].flatMap((some) => some ?? []));

  // Name columns pair with first-name, title and e-mail columns in order. "Prénom 2" shares the only "Nom".
  const slots = Array.from({ length: Math.max(lastNames.length, firstNames.length) }, (_, index) => {
    const lastName = lastNames[firstNames[index] && lastNames.length === 1 ? 0 : index]?.name;
    return { index, name: `${firstNames[index] ?? ''} ${lastName ?? ''}`.trim() };
  });
  const named = uniqBy(
    slots.filter(({ name }) => name),
    'name',
  );
  const people = named.map(({ index, name }, place) => ({
    name: withTitle(name, titles[index]),
    capacity,
    email: lastNames[index]?.emails[0] ?? (named.length === 1 ? emails : emailCells[index])?.[0] ?? null,
    phone: place === 0 ? phone : null,
  }));

  const addressColumns = sortBy(columnsOf('address'), ({ heading }) => /\d$/.exec(heading)?.[0] ?? '1');

  return {
    row,
    code: one('ownerCode', readCode),
    accountName: one('accountName', readName),
    names: named.map(({ name }) => name),
    people,
    emails,
    phone,
    address: toAddress({
      lines: addressColumns.map((column) => take(column, readDetail) ?? ''),
      postcode: one('postcode', readCode),
      city: one('city', readDetail),
      country: one('country', readDetail),
    }),
    delivery: one('delivery', (cell) => readDelivery(cell, columnsOf('delivery')[0].heading)),
    balanceCents: readBalance(reader, corrections),
  };
}

/** @param {Holder} holder */
export const namesNobody = ({ code, accountName, names, emails, phone, address }) =>
  names.length + emails.length === 0 && !accountName && !code && !phone && !address;
