import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { addressLinesOf } from '#domain/property/postalAddress.js';
import { MERGED_FIELDS } from '#domain/schemas/owners/merging.js';
import { foldText } from '#domain/words.js';

/** @typedef {import('kysely').Selectable<import('#server/db/tables/owners.js').OwnerAccountsTable>} Account */
/** @typedef {(typeof MERGED_FIELDS)[number]} Field */

/** @param {Account} account @param {Field} field */
function textOf(account, field) {
  if (field !== 'address') return account[field] ?? '';
  return account.address ? addressLinesOf(account.address).join(', ') : '';
}

/**
 * The record of merged accounts. The first keeps what it has, and the others fill its blanks. Post wins over e-mail,
 * since whoever asked for it may read nothing else.
 * @param {Account[]} accounts
 */
export function mergeDetails(accounts) {
  const sourceOf = (/** @type {Field} */ field) =>
    accounts.find((account) => (field === 'delivery' ? account.delivery === 'post' : textOf(account, field))) ??
    accounts[0];
  // The name on an envelope belongs with its address.
  const addressed = sourceOf('address').address ? sourceOf('address') : sourceOf('addressee');
  const details = {
    name: sourceOf('name').name,
    code: sourceOf('code').code,
    addressee: addressed.addressee,
    address: addressed.address,
    email: sourceOf('email').email,
    phone: sourceOf('phone').phone,
    delivery: sourceOf('delivery').delivery,
    notes: uniq(accounts.flatMap(({ notes }) => notes || [])).join('\n\n') || null,
  };
  const conflicts = MERGED_FIELDS.flatMap((field) => {
    const kept = textOf({ ...accounts[0], ...details }, field);
    const texts = accounts.map((account) => textOf(account, field)).filter(Boolean);
    const dropped = uniqBy([kept, ...texts], field === 'name' ? ownerNameKey : foldText).slice(1);
    return dropped.length > 0 ? [{ field, kept, dropped }] : [];
  });
  return { details, conflicts };
}

/**
 * One person for each name and capacity, unless their addresses or phones differ.
 * @param {import('#domain/schemas/owners/owners.js').OwnerPerson[]} people
 */
export function mergePeople(people) {
  /** @type {typeof people} */
  const merged = [];
  for (const { name, capacity, email, phone } of people) {
    const same = merged.find(
      (other) =>
        other.capacity === capacity &&
        ownerNameKey(other.name) === ownerNameKey(name) &&
        (!other.email || !email || other.email === email) &&
        (!other.phone || !phone || other.phone === phone),
    );
    if (same) Object.assign(same, { email: same.email ?? email, phone: same.phone ?? phone });
    else merged.push({ name, capacity, email, phone });
  }
  return merged;
}
