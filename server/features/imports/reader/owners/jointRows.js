import isEqual from 'lodash/isEqual.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { shareAName } from './people.js';

/** @import { Premises } from '#server/features/imports/reader/lotReader.js' */
/** @import { Holder } from './holders.js' */

/**
 * @param {Premises} first
 * @param {Premises} again
 */
function describeOneLot(first, again) {
  const facts = /** @type {const} */ (['type', 'floor', 'surfaceM2']);
  return (
    facts.every((fact) => again[fact] === null || again[fact] === first[fact]) &&
    [0, first.shares].includes(again.shares) &&
    Object.entries(again.keys).every(([name, shares]) => [0, first.keys[name]].includes(shares))
  );
}

/**
 * Whether a row that repeats a lot's number names another of its owners, or is a mistake in the numbering.
 * @param {{ lot: Premises, holders: Holder[] }} first
 * @param {Premises} lot
 * @param {Holder} holder
 * @returns {'joint' | 'likelyJoint' | 'perhapsJoint' | 'repeated'}
 */
export function kindOfRepeat(first, lot, holder) {
  const known = first.holders.flatMap(({ people }) => people);
  const isNew = holder.people.some(({ name }) =>
    known.every((other) => ownerNameKey(other.name) !== ownerNameKey(name)),
  );
  if (!isNew || known.length === 0 || !describeOneLot(first.lot, lot)) return 'repeated';

  const [{ code, address, names }] = first.holders;
  const sharesTheLot = [...known, ...holder.people].some(({ capacity }) => capacity && capacity !== 'owner');
  if (sharesTheLot || (code && code === holder.code)) return 'joint';
  const isOneHousehold =
    shareAName(names.join(' '), holder.names.join(' ')) || (address?.lines.length && isEqual(address, holder.address));
  return isOneHousehold ? 'likelyJoint' : 'perhapsJoint';
}
