import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '#server/db/migrate.js';
import { startTestPortal } from '#test/support/portal.js';

const [A, B] = [randomUUID(), randomUUID()];
const day = (number) => number && new Date(2026, 0, number);

/** By address: the status, lots, day made and day accepted of each invitation, then what is pending afterwards. */
const STORED = {
  twice: [
    [
      ['pending', [A], 1],
      ['pending', [A], 2],
    ],
    [[2, [A]]],
  ],
  overlap: [
    [
      ['pending', [A, B], 1],
      ['pending', [A], 2],
    ],
    [
      [1, [B]],
      [2, [A]],
    ],
  ],
  revoked: [
    [
      ['pending', [A], 1],
      ['revoked', [A], 2],
    ],
    [],
  ],
  accepted: [
    [
      ['accepted', [A], 1, 3],
      ['pending', [A], 2],
    ],
    [],
  ],
  invitedAgain: [
    [
      ['revoked', [A], 1],
      ['accepted', [A], 2, 3],
      ['pending', [A], 4],
    ],
    [[4, [A]]],
  ],
  apart: [
    [
      ['pending', [A], 1],
      ['pending', [B], 2],
    ],
    [
      [1, [A]],
      [2, [B]],
    ],
  ],
  staff: [
    [
      ['pending', [], 1],
      ['pending', [], 2],
    ],
    [[2, []]],
  ],
};

test('of the invitations that 1.0.0 stored, one an address and lot stays live', async (context) => {
  const { db, stop } = await startTestPortal();
  context.after(stop);
  await sql`drop schema public cascade; create schema public`.execute(db);
  await migrate(db, { target: '017-deleted-sessions' });
  await sql`alter table invitation_holdings drop constraint invitation_holdings_holding_id_fkey`.execute(db);
  for (const [email, [invitations]] of Object.entries(STORED)) {
    for (const [status, holdingIds, made, accepted] of invitations) {
      const [id, role] = [randomUUID(), email === 'staff' ? 'staff' : 'coowner'];
      const dates = { createdAt: day(made), acceptedAt: day(accepted) };
      await db
        .insertInto('invitations')
        .values({ id, email, role, status, ...dates })
        .execute();
      await sql`insert into invitation_holdings select ${id}, unnest(${holdingIds}::uuid[])`.execute(db);
    }
  }

  await migrate(db, { target: '020-live-invitations' });

  const { rows } = await sql`
    select email, created_at, array(select holding_id::text from invitation_holdings where invitation_id = id) as lots
    from invitations where status = 'pending' order by created_at`.execute(db);
  for (const [email, [, expected]] of Object.entries(STORED)) {
    const pending = rows.filter((row) => row.email === email).map((row) => [row.createdAt.getDate(), row.lots]);
    assert.deepEqual(pending, expected, email);
  }
});
