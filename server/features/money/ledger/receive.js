import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { postReceipts } from './post.js';
import { settleAccounts } from './settle.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * A transfer, a cheque or a credit note.
 * @typedef {object} Arrival
 * @property {string} [id] Becomes that of its first part.
 * @property {string | null} [reference] The owner reads it on their statement.
 * @property {string | null} [note] For staff alone.
 * @property {{ ownerAccountId: string, amountCents: number, callId?: string }[]} parts With the call that each is meant for.
 */

/** PostgreSQL takes 65,535 values in a statement. */
const ROWS_PER_INSERT = 2000;

/**
 * Records money or credit for what it is, then settles what it can. The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {object} receipts
 * @param {string} receipts.buildingId
 * @param {Exclude<import('#domain/accounting/payments.js').PaymentMethod, 'card'>} receipts.method
 * @param {string} receipts.date
 * @param {string | null} receipts.recordedBy
 * @param {string} [receipts.batchId] The adjustment that gives this credit.
 * @param {Arrival[]} receipts.arrivals
 * @param {string[]} [receipts.namedIds] Further calls to settle first.
 */
export async function receive(trx, portal, { arrivals, namedIds, ...facts }) {
  const shared = { ...facts, status: /** @type {const} */ ('succeeded'), createdAt: portal.now() };
  const parts = arrivals.flatMap(({ id = randomUUID(), reference, note, parts: given }) => {
    const group = { groupId: randomUUID(), reference: reference?.trim() || null, note: note?.trim() || null };
    return given.map((part, index) => ({
      callId: null,
      ...part,
      ...group,
      id: index ? randomUUID() : id.toLowerCase(),
    }));
  });
  for (const rows of chunk(parts, ROWS_PER_INSERT)) {
    await trx
      .insertInto('payments')
      .values(rows.map((part) => ({ ...part, ...shared, callId: null })))
      .execute();
  }
  await postReceipts(trx, sql`id = any(${parts.map(({ id }) => id)}::uuid[])`);
  const accountIds = uniq(parts.map(({ ownerAccountId }) => ownerAccountId));
  await settleAccounts(trx, portal, accountIds, { arrived: parts, namedIds, date: facts.date });
}
