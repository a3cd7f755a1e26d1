import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pino from 'pino';
import { connectDatabase } from '#server/db/database.js';
import { migrate } from '#server/db/migrate.js';
import { createSession } from '#server/features/users/signIn/sessions.js';
import { readDataSettings } from '#server/settings.js';
import { createClient } from './client.js';
import { createTestInstallation } from './database.js';
import { startTestPortal } from './portal.js';

const LAST_MIGRATION = '017-deleted-sessions';

/** Writes rows as release 1.0.0 stored them, in one building. */
async function writerFor(db) {
  const insert = (table, values) => db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
  const { id: buildingId } = await insert('buildings', {
    name: 'Résidence Exemple',
    address: '12 rue des Exemples, 75011 Paris',
    managerName: 'Claire Exemple',
    managerPhone: '+33199001234',
    cardPayee: 'firm',
  });
  let position = 0;

  const user = (email) =>
    insert('users', { issuer: 'test', subject: randomUUID(), email, displayName: email, role: 'coowner' });

  async function invite(email, status, { holdingId }) {
    const { id } = await insert('invitations', { email, status, role: 'coowner', createdAt: new Date() });
    await insert('invitationHoldings', { invitationId: id, holdingId });
  }

  /** A holding, of a new lot unless `lotId` is given. */
  async function holding(ownerName, users = [], { lotId, ...dates } = {}) {
    position += 1;
    lotId ??= (await insert('lots', { buildingId, number: `${position}`, position, type: 'cellar', shares: 10 })).id;
    const { id: holdingId } = await insert('holdings', { lotId, ownerName, ...dates });
    for (const { id: userId, email } of users) {
      await invite(email, 'accepted', { holdingId });
      if (!dates.endedOn) await insert('holdingOwners', { holdingId, userId });
    }
    return { lotId, holdingId, buildingId };
  }

  const call = ({ holdingId }, values) =>
    insert('calls', {
      holdingId,
      buildingId,
      label: 'Charges',
      dueDate: '2026-10-01',
      createdAt: new Date(),
      ...values,
    });

  return { db, buildingId, insert, user, invite, holding, call };
}

/**
 * A test portal opened on data that `write` stored under release 1.0.0's schema. It also has `written`, what `write`
 * returned, and `clientOf(user)`.
 */
export async function startFromFirstRelease(test, write) {
  const { env, remove } = await createTestInstallation();
  const { db, close } = await connectDatabase({ ...readDataSettings(env), log: pino({ level: 'silent' }) });
  let written;
  try {
    await sql`drop schema public cascade; create schema public`.execute(db);
    await migrate(db, { target: LAST_MIGRATION });
    await db.insertInto('installation').values({ isDemo: true }).execute();
    written = await write(await writerFor(db));
    await migrate(db);
  } catch (error) {
    test.after(remove);
    throw error;
  } finally {
    await close();
  }
  const server = await startTestPortal({ env });
  test.after(() => server.stop().finally(remove));
  const clientOf = async (user) =>
    createClient(server.url, { token: await createSession(server.db, user.id, server.clock.now()), user });
  return { ...server, written, clientOf };
}
