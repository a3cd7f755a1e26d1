import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { wordsOf } from '#domain/words.js';
import { finding } from '#server/tables/findings.js';
import { balanceOf } from './balances.js';
import { courtesiesOf, shareAName } from './people.js';

/**
 * @import { Notes } from '#server/features/imports/reader/rowReader.js'
 * @import { Corrections, ImportedOwner, Person } from '#server/features/imports/reader/reading.js'
 * @import { Holder } from './holders.js'
 */

/** @typedef {{ row: number, lot: { number: string } | null, holders: Holder[] }} Holding A lot, or none for a seller, and its rows about owners. */
/** @typedef {ReturnType<typeof identityOf>} Identity */

/** @type {Record<string, string>} */
const STREET_WORDS = {
  av: 'avenue',
  ave: 'avenue',
  bd: 'boulevard',
  bld: 'boulevard',
  r: 'rue',
  pl: 'place',
  st: 'saint',
};
/** What makes two spellings one code: spreadsheets drop leading zeros. */
export const codeKey = (/** @type {string} */ code) =>
  wordsOf(code)
    .join('')
    .replace(/^0+(?=.)/, '');
const placeKey = (/** @type {string} */ text) =>
  wordsOf(text)
    .map((word) => STREET_WORDS[word] ?? word)
    .join('');
/** A usufruct is not the same owner as the same two people in joint ownership. */
const personKey = (/** @type {Person} */ { name, capacity }) =>
  ownerNameKey(name) + (capacity === 'usufructuary' || capacity === 'bareOwner' ? `:${capacity}` : '');

/** @param {Holding} holding */
function identityOf(holding) {
  const { holders } = holding;
  const people = holders.flatMap((holder) => holder.people);
  const emails = holders.flatMap((holder) => holder.emails);
  const addresses = holders.flatMap(({ address }) => address ?? []);
  const courtesies = courtesiesOf(people.length === 1 ? people[0].name : '');
  return {
    holding,
    code: uniq(holders.flatMap(({ code }) => (code ? codeKey(code) : [])))
      .sort()
      .join('+'),
    // "M. et Mme Paul Témoin" are not Paul Témoin.
    name:
      (uniq(people.map(personKey)).sort().join('+') || ownerNameKey(holders[0].accountName ?? '') || emails[0] || '') +
      (courtesies.length > 1 ? '+spouse' : ''),
    /** Two lots conflict when both give one of these and have no value of it in common. */
    facts: [
      emails,
      addresses.map(({ lines }) => placeKey(lines.join(' '))).filter(Boolean),
      addresses.flatMap(({ postcode }) => postcode ?? []),
      addresses.flatMap(({ postcode, city }) => (!postcode && city ? placeKey(city) : [])),
      courtesies,
    ],
  };
}

/** @typedef {{ members: Identity[], facts: Set<string>[] }} Group */

const agrees = (/** @type {Group} */ group, /** @type {Identity} */ { facts }) =>
  facts.every(
    (values, kind) =>
      values.length === 0 || group.facts[kind].size === 0 || values.some((value) => group.facts[kind].has(value)),
  );

/**
 * The same code, or else the same name with no conflicting address or e-mail, is one owner.
 * @param {Holding[]} holdings
 * @param {Notes} notes
 * @returns {Holding[][]}
 */
function groupHoldings(holdings, { warnings }) {
  /** @type {Group[]} */
  const groups = [];
  /** @type {Map<string, Group>} */
  const byCode = new Map();
  /** @type {Map<string, Set<Group>>} */
  const byName = new Map();
  // The lots that say most go first, so that a bare name meets all of its namesakes whatever the file's order.
  const identities = sortBy(
    holdings.map(identityOf).filter(({ code, name }) => code || name),
    [({ code }) => !code, ({ facts }) => -facts.filter((values) => values.length > 0).length],
  );

  for (const identity of identities) {
    const { code, name, facts, holding } = identity;
    const namesakes = byName.get(name) ?? new Set();
    const matches = code ? [byCode.get(code)] : [...namesakes].filter((other) => agrees(other, identity));
    let group = matches.length === 1 ? matches[0] : undefined;
    const value = holding.holders.flatMap(({ names }) => names).join(' / ');
    if (!group) {
      if (!code && namesakes.size > 0) warnings.push(finding('namesakes', { row: holding.row, value }));
      group = { members: [], facts: facts.map(() => new Set()) };
      groups.push(group);
    } else if (code) {
      const [{ row, names }] = group.members[0].holding.holders;
      if (value && names.length > 0 && !namesakes.has(group) && !shareAName(value, names.join(' '))) {
        warnings.push(finding('codeShared', { row: holding.row, value, params: { firstRow: row } }));
      }
    }
    group.members.push(identity);
    for (const [kind, values] of facts.entries()) for (const fact of values) group.facts[kind].add(fact);
    if (code) byCode.set(code, group);
    if (name) byName.set(name, namesakes.add(group));
  }
  const inOrder = groups.map(({ members }) =>
    sortBy(
      members.map(({ holding }) => holding),
      'row',
    ),
  );
  return sortBy(inOrder, ([{ row }]) => row);
}

/**
 * One entry a person, with what any of their rows says.
 * @param {Holder[]} holders
 */
function peopleOf(holders) {
  /** @type {Map<string, Person>} */
  const people = new Map();
  for (const person of holders.flatMap((holder) => holder.people)) {
    const key = ownerNameKey(person.name);
    const known = people.get(key) ?? { ...person };
    known.capacity ??= person.capacity;
    known.email ??= person.email;
    known.phone ??= person.phone;
    people.set(key, known);
  }
  return [...people.values()];
}

/**
 * @param {Holding[]} holdings
 * @param {boolean} hasBalances Whether the file has a column of them, where an empty cell is 0.
 * @param {Notes} notes
 * @param {Corrections} corrections
 * @returns {ImportedOwner[]}
 */
export function groupOwners(holdings, hasBalances, notes, corrections) {
  return groupHoldings(holdings, notes).map((owned) => {
    const lots = owned.map((holding) => holding.holders);
    const holders = lots.flat();
    const fullest = sortBy(lots, (rows) => -peopleOf(rows).length)[0];
    const first = /** @type {<T>(pick: (holder: Holder) => T | null | undefined) => T | null} */ (
      (pick) => holders.map(pick).find(Boolean) ?? null
    );
    const name =
      first(({ accountName }) => accountName) ??
      (peopleOf(fullest)
        .map((person) => person.name)
        .join(' / ') ||
        null);
    const lotNumbers = owned.flatMap(({ lot }) => lot?.number ?? []);
    const coded = lots.find((rows) => rows.some(({ code }) => code)) ?? [];
    return {
      code: uniq(coded.flatMap(({ code }) => code ?? [])).join(' / ') || null,
      name,
      people: peopleOf(holders),
      address: first(({ address }) => (address?.lines.length ? address : null)) ?? first(({ address }) => address),
      email: first(({ emails }) => emails[0]),
      phone: first(({ phone }) => phone),
      delivery: first(({ delivery }) => delivery),
      balanceCents: hasBalances ? balanceOf(lots, name ?? lotNumbers[0] ?? '', notes, corrections) : null,
      lotNumbers,
    };
  });
}
