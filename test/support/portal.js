import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { signIn } from '#demo/signIn.js';
import { startStandIns } from '#demo/standIns/index.js';
import { DEMO_ISSUER, subjectOf } from '#demo/standIns/openId/identity.js';
import { nameOf } from '#demo/standIns/openId/index.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { buildApp } from '#server/app.js';
import { recordKeysOf } from '#server/features/buildings/index.js';
import { setUpWorkspace } from '#server/features/incidents/chat/setup.js';
import { admit as admitIdentity } from '#server/features/users/signIn/admit.js';
import { createSession } from '#server/features/users/signIn/sessions.js';
import { getUser } from '#server/features/users/users.js';
import { openPortal } from '#server/portal.js';
import { readSettings } from '#server/settings.js';
import { createClient } from './client.js';
import { createTestInstallation } from './database.js';

export const STAFF_EMAIL = 'manager@example.com';
const NO_RATE_LIMITS = { windowMs: 1000, perAccount: 1e9, perAddress: 1e9 };

/** Runs at the real pace from wherever it is set. Staff sign in again after a jump of more than 14 days. */
function createClock() {
  let offsetMs = 0;
  let frozenAt;
  return {
    now: () => new Date(frozenAt ?? Date.now() + offsetMs),
    set(instant) {
      frozenAt = undefined;
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    freeze(instant) {
      frozenAt = new Date(instant).getTime();
    },
    advance(ms) {
      if (frozenAt === undefined) offsetMs += ms;
      else frozenAt += ms;
    },
  };
}

/**
 * The real server on a scratch database, with every stand-in and a signed-in staff member. Call `stop()` after.
 * Jobs wait for `drain()` unless `work` is set. `env` overrides settings: `undefined` removes one.
 * TEST_LOG=error (or another level) shows the server's log.
 */
export async function startTestPortal({ env = {}, now, work = false, rateLimits = NO_RATE_LIMITS, log } = {}) {
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const [installation, standIns] = await Promise.all([
    createTestInstallation({ isMigrated: true }),
    startStandIns({ portalUrl: url }),
  ]);

  const clock = createClock();
  if (now) clock.set(now);
  const settings = readSettings(
    {
      PUBLIC_URL: url,
      FIRM_NAME: 'Cabinet Exemple',
      STAFF_EMAILS: STAFF_EMAIL,
      ...installation.env,
      ...standIns.env,
      ...env,
    },
    { isDemo: true },
  );
  const portal = await openPortal(settings, {
    log: log ?? pino({ level: process.env.TEST_LOG ?? 'silent' }),
    now: clock.now,
    work,
  });
  if (portal.chat) await setUpWorkspace(portal.chat, settings);
  const app = await buildApp(portal, { rateLimits });
  await app.listen({ port, host: '127.0.0.1' });

  /** Signs in through the real flow and resolves to a client, which also has `user` and `token`. */
  const as = async (email, options) => createClient(url, await signIn(url, email, options));
  const staff = await as(STAFF_EMAIL);
  let serial = 0;

  /** Like `as`, from where the provider has vouched for the address. It skips the provider's pages, and most of the cost. */
  async function admit(email, { locale } = {}) {
    const { db } = portal;
    const identity = { issuer: DEMO_ISSUER, subject: subjectOf(email), verifiedEmail: email, name: nameOf(email) };
    const { userId, isNewUser } = await db.transaction().execute((trx) => admitIdentity(trx, portal, identity, null));
    if (isNewUser && locale) await db.updateTable('users').set({ locale }).where('id', '=', userId).execute();
    const token = await createSession(db, userId, portal.now());
    return createClient(url, { token, user: await getUser(db, userId) });
  }

  const createBuilding = (values) =>
    portal.db
      .insertInto('buildings')
      .values({
        name: `Résidence Exemple ${(serial += 1)}`,
        address: '12 rue des Exemples, 75011 Paris',
        managerName: 'Claire Exemple',
        managerPhone: '+33199001234',
        iban: 'FR7630006000011234567890189',
        cardPayee: 'connected',
        stripeAccountId: (values?.cardPayee ?? 'connected') === 'connected' ? `acct_1Demo${serial}` : null,
        ...values,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

  /**
   * A lot with no user yet, in a new building unless `buildingId` is given. It has an owner account of its own, or that of
   * the lot `sameOwnerAs`. The result also has `holdingId` and `ownerAccountId`.
   */
  async function createLot({ ownerName = 'M. et Mme Exemple', sameOwnerAs, ...values } = {}) {
    const buildingId = values.buildingId ?? sameOwnerAs?.buildingId ?? (await createBuilding()).id;
    const ownerAccountId = sameOwnerAs?.ownerAccountId ?? randomUUID();
    if (!sameOwnerAs)
      await portal.db.insertInto('ownerAccounts').values({ id: ownerAccountId, buildingId, name: ownerName }).execute();
    if (values.keys) await recordKeysOf(portal.db, buildingId, [values]);
    serial += 1;
    const lot = await portal.db
      .insertInto('lots')
      .values({
        buildingId,
        number: String(serial),
        position: serial,
        type: 'apartment',
        floor: 2,
        surfaceM2: 52.5,
        shares: 100,
        ...values,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const holding = await portal.db
      .insertInto('holdings')
      .values({ lotId: lot.id, ownerAccountId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...lot, holdingId: holding.id, ownerAccountId };
  }

  /** Invites someone to `lots` (a new one by default) and signs them in. The client also has `lots` and `lot`. */
  async function createOwner({ email = `owner${(serial += 1)}@example.com`, lots, locale } = {}) {
    const held = lots ?? [await createLot()];
    await staff.ok.post('/invitations', { email, lotIds: held.map(({ id }) => id) });
    return { ...(await admit(email, { locale })), lots: held, lot: held[0] };
  }

  return {
    url,
    app,
    portal,
    db: portal.db,
    standIns,
    clock,
    nobody: createClient(url),
    staff,
    as,
    admit,
    createBuilding,
    createLot,
    createOwner,
    /** `handle(request, response)` sees each request first. The portal serves those that it leaves unanswered. */
    intercept(handle) {
      const [serve] = app.server.listeners('request');
      app.server.off('request', serve).on('request', async (request, response) => {
        await handle(request, response);
        if (!response.headersSent) serve(request, response);
      });
    },
    drain: () => portal.jobs.drain(),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await portal.close();
      await standIns.stop();
      await installation.remove();
    },
  };
}
