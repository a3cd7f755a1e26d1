import uniq from 'lodash/uniq.js';
import { LOT_LIMITS } from '#domain/property/buildings.js';
import { BALANCE_ROLES } from '#domain/property/imports.js';
import { finding } from '#server/tables/findings.js';
import { groupOwners } from './grouping.js';
import { namesNobody } from './holders.js';

/**
 * @import { Column } from '#server/features/imports/reader/columns.js'
 * @import { ListedLot } from '#server/features/imports/reader/lotRows.js'
 * @import { Corrections } from '#server/features/imports/reader/reading.js'
 * @import { Notes } from '#server/features/imports/reader/rowReader.js'
 */

/**
 * A name written once over several rows, as in merged cells, is handed down only if staff say so: the lots under it
 * may be someone else's.
 * @param {ListedLot[]} listed
 * @param {Notes} notes
 * @param {Corrections} corrections
 * @returns {ListedLot[]}
 */
function carryNames(listed, { questions }, corrections) {
  /** @type {ListedLot['holders']} */
  let above = [];
  return listed.map((entry) => {
    if (!entry.holders.every(namesNobody)) {
      above = entry.holders;
      return entry;
    }
    above = entry.heading ?? above;
    if (above.length === 0) return entry;
    if (!questions.includes('carryNames')) questions.push('carryNames');
    if (!corrections.carryNames) return entry;
    // The balance beside a name is counted with the first lot that it covers.
    const holders = above.map((holder, place) => ({
      ...holder,
      balanceCents:
        (place === 0 ? entry.holders[0].balanceCents : null) ?? (entry.heading ? holder.balanceCents : null),
    }));
    return { ...entry, holders };
  });
}

/**
 * Says who owns the lots that were read, and who has sold theirs.
 * @param {{ listed: ListedLot[], sellers: ListedLot['holders'] }} rows
 * @param {Column[]} columns
 * @param {Notes} notes
 * @param {Corrections} corrections
 */
export function understandOwners({ listed, sellers }, columns, notes, corrections) {
  const { problems, warnings, questions } = notes;
  const holdings = carryNames(listed, notes, corrections);
  const hasBalances = columns.some(({ role, values }) => BALANCE_ROLES.includes(role) && values.length > 0);
  const isSignKnown = !questions.includes('positiveBalance') || Boolean(corrections.positiveBalance);
  const sold = sellers.map((holder) => ({ row: holder.row, lot: null, holders: [holder] }));
  const owners = groupOwners([...holdings, ...sold], hasBalances && isSignKnown, notes, corrections);
  const ownerOfLot = new Map(owners.flatMap((owner) => owner.lotNumbers.map((number) => [number, owner])));

  const entries = holdings.map(({ row, lot, holders }) => {
    const owner = ownerOfLot.get(lot.number);
    const ownerName = uniq(holders.flatMap(({ names }) => names)).join(' / ') || (owner?.name ?? null);
    const emails = uniq(holders.flatMap((holder) => holder.emails));
    const tooLong = [ownerName, owner?.name].find((name) => name && name.length > LOT_LIMITS.ownerName);
    if (tooLong) problems.push(finding('tooLong', { row, value: tooLong, params: { max: LOT_LIMITS.ownerName } }));
    if (emails.length > LOT_LIMITS.emails)
      problems.push(finding('tooManyEmails', { row, params: { max: LOT_LIMITS.emails } }));
    if (!owner && holders.some(({ balanceCents }) => balanceCents)) problems.push(finding('ownerlessBalance', { row }));
    return { row, lot: { ...lot, ownerName, emails } };
  });

  const unnamed = entries.filter(({ lot }) => lot.ownerName === null).map(({ lot }) => lot.number);
  const isOffered = questions.includes('carryNames') && !corrections.carryNames;
  if (isOffered || (unnamed.length > 0 && unnamed.length < entries.length)) {
    warnings.push(
      finding(isOffered ? 'namesToCarry' : 'unnamedLots', {
        value: unnamed.join(', '),
        params: { total: unnamed.length },
      }),
    );
  }
  return { entries, owners };
}
