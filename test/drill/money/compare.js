import countBy from 'lodash/countBy.js';
import { sql } from 'kysely';

/** What is in one list more often than in the other. Items are compared as texts. */
export function findMiscounts(expected, found) {
  const [wanted, got] = [countBy(expected), countBy(found)];
  return Object.keys({ ...wanted, ...got })
    .filter((item) => wanted[item] !== got[item])
    .map((item) => `${item}: ${got[item] ?? 0} for ${wanted[item] ?? 0}`);
}

/** @param centsOf Gives the balance that an owner should have. */
export async function findWrongBalances(staff, owners, centsOf) {
  const problems = [];
  for (const owner of owners) {
    const { id, balanceCents } = await staff.get(`/owner-accounts/${owner.lot.ownerAccountId}`);
    if (balanceCents !== centsOf(owner)) problems.push(`account ${id} has ${balanceCents} cents for ${centsOf(owner)}`);
  }
  return problems;
}

/** The amount in each of someone's notifications of one kind. */
export async function findAmountsTold(rowsOf, { user }, kind) {
  const rows = await rowsOf(sql`
    select (params ->> 'amountCents')::bigint as cents from notifications where user_id = ${user.id} and kind = ${kind}`);
  return rows.map(({ cents }) => cents);
}
