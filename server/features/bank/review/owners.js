// What the matcher needs to know of a building.
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf, readByIds } from '#server/db/anyOf.js';
import { readInPages } from '#server/features/bank/chunks.js';
import { findUnpaidCalls, selectAccountsWithFigures } from '#server/features/money/index.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

const OWNERS_AT_ONCE = 200;
const ANY_STAFF = /** @type {const} */ ({ id: '', role: 'staff' });

/** @type {RawBuilder<string[]>} */
const PEOPLE_NAMES = sql`array(select name from owner_people where owner_account_id = owner_accounts.id order by position)`;

/**
 * Former owners too, who may still pay.
 * @param {Portal} portal
 * @param {string} buildingId
 */
export async function findOwners(portal, buildingId) {
  const { db } = portal;
  const all = await db
    .selectFrom('ownerAccounts')
    .select('id')
    .where('buildingId', '=', buildingId)
    .orderBy('name')
    .execute();
  return readByIds(
    all.map(({ id }) => id),
    async (ids) => {
      const accounts = await selectAccountsWithFigures(portal, ANY_STAFF)
        .select(PEOPLE_NAMES.as('peopleNames'))
        .where('ownerAccounts.id', '=', anyOf(ids))
        .orderBy('ownerAccounts.name')
        .execute();
      const calls = groupBy(await findUnpaidCalls(db, ids), 'ownerAccountId');
      return accounts.map((account) => ({ ...account, openCalls: calls[account.id] ?? [] }));
    },
  );
}

/**
 * Whom these lines' payers paid for before. It is read from the confirmed lines whose receipts stand, so undoing one, or
 * reversing its receipt, forgets the payer.
 * @param {Db} db
 * @param {string} buildingId
 * @param {{ payerKeys: string[] }[]} lines
 */
export async function findKnownPayers(db, buildingId, lines) {
  const keys = new Set(lines.flatMap(({ payerKeys }) => payerKeys));
  if (keys.size === 0) return [];
  const confirmed = await readInPages(
    db
      .selectFrom('bankLines')
      .select(['id', 'payerKeys'])
      .where('buildingId', '=', buildingId)
      .where('status', '=', 'confirmed'),
    ['date', 'position'],
  );
  const alike = confirmed.filter(({ payerKeys }) => payerKeys.some((key) => keys.has(key)));
  const known = new Map();
  for (const some of chunk(alike, OWNERS_AT_ONCE)) {
    const paid = await db
      .selectFrom('bankLineReceipts')
      .innerJoin('payments', 'payments.groupId', 'bankLineReceipts.groupId')
      .select(['lineId', 'ownerAccountId'])
      .where('lineId', '=', anyOf(some.map(({ id }) => id)))
      .where('payments.status', '=', 'succeeded')
      .execute();
    const paidBy = groupBy(paid, 'lineId');
    for (const { id, payerKeys } of some) {
      for (const ownerAccountId of uniq((paidBy[id] ?? []).map((part) => part.ownerAccountId))) {
        for (const key of payerKeys) known.set(`${key} ${ownerAccountId}`, { key, ownerAccountId });
      }
    }
  }
  return [...known.values()];
}
