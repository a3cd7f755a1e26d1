import { randomUUID } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { addressLinesOf, tidyAddress } from '#domain/property/postalAddress.js';
import { foldText } from '#domain/words.js';
import { codeKey } from '#server/features/imports/reader/owners/grouping.js';
import { mapInTurns } from '#server/pace.js';
import { finding } from '#server/tables/findings.js';

/** @import { ImportChange } from '#domain/schemas/imports.js' */
/** @import { OwnerPerson, PostalAddress } from '#domain/schemas/owners/owners.js' */
/** @import { Account, OwnerRecord } from '#server/features/imports/accounts.js' */
/** @import { Person } from '#server/features/imports/reader/reading.js' */
/** @import { Finding } from '#server/tables/findings.js' */
/** @import { Building } from './building.js' */
/** @import { Match } from './matchOwners.js' */

const FIELDS = /** @type {const} */ (['name', 'code', 'address', 'email', 'phone', 'delivery', 'people']);

/** @returns {OwnerRecord} */
export const blankRecord = () => ({
  id: randomUUID(),
  name: '',
  code: null,
  address: null,
  email: null,
  phone: null,
  delivery: 'email',
  people: [],
});

/** A seller is taken over for the sake of their balance. @param {Match['owner']} owner */
const isSellerInAccount = ({ lotNumbers, balanceCents }) => lotNumbers.length === 0 && Boolean(balanceCents);

/** @param {PostalAddress | null} address */
export const addressOnOneLine = (address) => address && addressLinesOf(address).join(', ');

/**
 * Part of an address completes the same one, and never replaces a whole one.
 * @param {PostalAddress | null} known
 * @param {PostalAddress | null} given
 * @returns {PostalAddress | null}
 */
function mergeAddress(known, given) {
  if (!given || (given.lines.length === 0 && known?.lines.length)) return known;
  const isElsewhere = (/** @type {'postcode' | 'city'} */ part) =>
    given[part] && known?.[part] && foldText(given[part]) !== foldText(known[part]);
  const kept = isElsewhere('postcode') || (!given.postcode && isElsewhere('city')) ? null : known;
  return tidyAddress({
    lines: given.lines,
    postcode: given.postcode ?? kept?.postcode ?? null,
    city: given.city ?? kept?.city ?? null,
    country: (given.country ?? kept?.country)?.replace(/^(?:fra?|f)$/i, 'France') ?? null,
  });
}

/**
 * Staff may have entered people whom the file names together, as "M. et Mme Témoin": a file adds people only to a list
 * of which it knows everyone.
 * @param {OwnerPerson[]} known
 * @param {Person[]} given
 * @param {boolean} isRespelled
 * @returns {OwnerPerson[]}
 */
function mergePeople(known, given, isRespelled) {
  const isSame = (/** @type {Person} */ one, /** @type {Person} */ other) =>
    ownerNameKey(one.name) === ownerNameKey(other.name);
  const newcomers = given.filter((person) => !known.some((other) => isSame(person, other)));
  const absent = known.filter((person) => !given.some((other) => isSame(person, other)));
  const updated = known.map((person) => {
    const corrected = isRespelled && absent.length === newcomers.length ? newcomers[absent.indexOf(person)] : undefined;
    const listed = given.find((other) => isSame(person, other)) ?? corrected;
    return {
      name: (isRespelled && listed?.name) || person.name,
      capacity: listed?.capacity ?? person.capacity,
      email: listed?.email ?? person.email,
      phone: listed?.phone ?? person.phone,
    };
  });
  const usual = given.length > 1 ? 'joint' : 'owner';
  const added = absent.length > 0 ? [] : newcomers.map((person) => ({ ...person, capacity: person.capacity ?? usual }));
  return [...updated, ...added];
}

/**
 * @param {OwnerRecord} known
 * @param {Match} match
 * @param {boolean} isFirst Only one account can have the code.
 * @returns {OwnerRecord}
 */
function mergeRecord(known, { owner, code, respelled }, isFirst) {
  const isRespelled = respelled.has(known.id);
  const name = (isRespelled && owner.name) || known.name || (owner.name ?? '');
  const isNewCode = isFirst && code && codeKey(code) !== codeKey(known.code ?? '');
  // One person with no capacity says nothing that a named account does not.
  const addsNothing = known.name && known.people.length === 0 && owner.people.length === 1 && !owner.people[0].capacity;
  const arePeopleTheirs = !addsNothing && (isFirst || ownerNameKey(name) === ownerNameKey(owner.name ?? ''));
  return {
    id: known.id,
    name,
    code: isNewCode ? code : known.code,
    address: mergeAddress(known.address, owner.address),
    email: owner.email ?? known.email,
    phone: owner.phone ?? known.phone,
    delivery: owner.delivery ?? known.delivery,
    people: arePeopleTheirs ? mergePeople(known.people, owner.people, isRespelled) : known.people,
  };
}

/**
 * @param {OwnerRecord} record
 * @param {(typeof FIELDS)[number]} field
 */
function inWords(record, field) {
  if (field === 'address') return addressOnOneLine(record.address);
  if (field !== 'people') return record[field] || null;
  return (
    record.people.map(({ name, email, phone }) => [name, email, phone].filter(Boolean).join(', ')).join(' / ') || null
  );
}

/**
 * @param {OwnerRecord} before
 * @param {OwnerRecord} after
 * @returns {ImportChange[]}
 */
function changesOf(before, after) {
  const about = { lotNumber: null, key: null, ownerName: before.name || after.name };
  const capacities = before.people.flatMap(({ name, capacity }, index) => {
    const now = after.people[index].capacity;
    return now === capacity ? [] : { ...about, ownerName: name, field: 'capacity', before: capacity, after: now };
  });
  const changed = FIELDS.map((field) => ({
    ...about,
    field,
    before: inWords(before, field),
    after: inWords(after, field),
  })).filter((change) => change.before !== change.after);
  // A sole owner's own details repeat the account's.
  const isRepetition = after.people.length === 1 && changed.length > 1;
  return [...changed.filter(({ field }) => !isRepetition || field !== 'people'), ...capacities];
}

/**
 * The accounts to write for the file's owners. A blank never erases what is known.
 * @param {Match[]} matches
 * @param {Building} building
 */
export async function planOwners(matches, { knownEmailsOf, hasEntries }) {
  /** @type {OwnerRecord[]} */
  const created = [];
  /** @type {OwnerRecord[]} */
  const updated = [];
  /** @type {ImportChange[]} */
  const changes = [];
  /** @type {Finding[]} */
  const warnings = [];

  const owners = await mapInTurns(matches, (match) => {
    const { owner, rows } = match;
    const held = groupBy(
      rows.flatMap(({ current }) => current ?? []),
      'ownerAccountId',
    );
    const heldBy = (/** @type {Account} */ { id }) => held[id] ?? [];
    /** All that a lot imported with no owner has: nothing is merged when it gives way. */
    const isPlaceholder = (/** @type {Account} */ account) =>
      FIELDS.every((field) => field === 'delivery' || !inWords(account, field)) &&
      !account.notes &&
      !hasEntries(account.id) &&
      account.lots.length === 1 &&
      heldBy(account).every(({ holdingId, startedOn }) => !startedOn && knownEmailsOf(holdingId).length === 0);
    const [placeholders, apart] = partition(match.accounts.slice(1), isPlaceholder);
    const kept = [...match.accounts.slice(0, 1), ...apart];
    if (apart.length > 0) {
      warnings.push(
        finding('keptApart', { row: rows[0].row, value: owner.name ?? '', params: { total: kept.length } }),
      );
    }

    const records = kept.map((account, index) => {
      const listed = mergeRecord(account, match, index === 0);
      // The firm's file may be older than what the owner has told the portal.
      const record = { ...listed, ...pick(account, account.ownChoices) };
      if (!isEqual(record, listed))
        warnings.push(finding('ownersOwnChoice', { row: rows[0]?.row, value: account.name }));
      if (FIELDS.some((field) => !isEqual(record[field], account[field]))) updated.push(record);
      changes.push(...changesOf(account, record));
      return record;
    });
    const isNew = kept.length === 0 && (isSellerInAccount(owner) || rows.some(({ current }) => !current));
    if (isNew) records.push(mergeRecord(blankRecord(), match, true));
    if (isNew) created.push(records[0]);

    const movedLots = placeholders.flatMap(heldBy);
    for (const { number } of movedLots) {
      changes.push({
        lotNumber: number,
        ownerName: null,
        field: 'owner',
        key: null,
        before: null,
        after: records[0].name,
      });
    }
    return { ...match, records, isNew, movedLots };
  });
  return { owners, created, updated, changes, warnings };
}

/** @typedef {Awaited<ReturnType<typeof planOwners>>['owners'][number]} PlannedOwner */
