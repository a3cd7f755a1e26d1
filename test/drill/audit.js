import { sql } from 'kysely';
import mapKeys from 'lodash/mapKeys.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { buildApp } from '#server/app.js';
import { createLog } from '#server/log.js';
import { openPortal } from '#server/portal.js';
import { readSettings } from '#server/settings.js';
import { auditBooks, compareWithStripe } from '#test/support/books.js';

/** Past the time after which an abandoned card sheet is given up. */
const LATER_MS = 35 * 60_000;
const NO_RATE_LIMITS = { windowMs: 1000, perAccount: 1e9, perAddress: 1e9 };

/** Opens the data in this process, a while later, and lets the sweeps and retries run as they would have. */
async function reopenLater({ env, ports, standIns }) {
  const portal = await openPortal(readSettings(env), {
    log: createLog({ logLevel: 'silent' }),
    now: () => new Date(Date.now() + LATER_MS),
    work: false,
  });
  const app = await buildApp(portal, { rateLimits: NO_RATE_LIMITS });
  await app.listen({ host: '127.0.0.1', port: ports[0] });
  ports.splice(1);
  await Promise.all([standIns.stripe.webhooks.settled(), standIns.chat.webhooks.settled()]);
  await sql`update pgboss.job set state = 'retry' where state = 'active'`.execute(portal.db);
  for (const name of ['payments.sweep', 'chat.sweep']) await portal.jobs.run(name);
  const jobFailures = await portal.jobs.drain();
  return { portal, jobFailures, close: () => app.close().then(portal.close) };
}

async function findLostWrites({ staff, ledger }) {
  const lost = [];
  const read = async (path) => (await staff.get(path)).body;
  for (const { id, amountCents } of ledger.calls) {
    const call = await read(`/calls/${id}`);
    if (call.amountCents !== amountCents) lost.push(`call ${id}`);
    if (ledger.cheques.includes(id) && call.status !== 'paid') lost.push(`the cheque for call ${id}`);
  }
  for (const { id, content } of ledger.documents) {
    const file = await read(`/documents/${id}/file`);
    if (!Buffer.isBuffer(file) || !file.equals(content)) lost.push(`document ${id}`);
  }
  for (const { id, photoCount, messages } of ledger.incidents) {
    const { photoUrls } = await read(`/incidents/${id}`);
    if (photoUrls?.length !== photoCount) lost.push(`incident ${id}, or one of its photos`);
    for (const url of photoUrls ?? []) if (!Buffer.isBuffer(await read(url))) lost.push(`photo ${url}`);
    const { items = [] } = await read(`/incidents/${id}/messages?limit=200`);
    lost.push(...messages.filter((text) => items.filter(({ body }) => body === text).length !== 1));
  }
  return lost;
}

/** Each check, with what breaks it. The servers must have been stopped. */
export async function audit(site, world) {
  const { ledger, staff, owners, books } = world;
  const { stripe, push } = site.standIns;
  const { portal, jobFailures, close } = await reopenLater(site);
  const find = async (query) => (await query.execute(portal.db)).rows.map((row) => JSON.stringify(row));
  const logs = site.servers.flatMap(({ runs }) => runs.map(({ stdout, stderr }) => stdout + stderr)).join('');
  const done = {
    calls: ledger.calls.length,
    'card charges': stripe.charges().length,
    cheques: ledger.cheques.length,
    ...mapKeys(books.done, (_count, name) => `bookkeeper’s ${name}`),
    'bookkeeper’s operations': sum(Object.values(books.done)),
    incidents: ledger.incidents.length,
    photos: sumBy(ledger.incidents, 'photoCount'),
    messages: sumBy(ledger.incidents, 'messages.length'),
    documents: ledger.documents.length,
    pushes: push.messages.length,
  };

  try {
    const checks = {
      'there was something of each kind to check': Object.keys(done).filter((kind) => done[kind] === 0),
      'no valid request was refused': ledger.errors,
      'every acknowledged write is there': await findLostWrites(world),
      ...(await auditBooks(portal.db)),
      'each balance is the one kept outside the portal': await books.findDifferences(),
      [`card payments equal Stripe’s ${sumBy(stripe.charges(), 'amount')} cents, less what went back`]:
        await compareWithStripe(portal.db, stripe),
      'no call is stuck in processing': await find(sql`select id from calls where status = 'processing'`),
      'no incident is doubled': await find(sql`select description from incidents group by 1 having count(*) > 1`),
      // One payment may lose the same amount twice, so those notifications are counted against their alerts instead.
      'no notification is doubled': await find(sql`
        select kind, target_id from notifications where kind not in ('paymentFlagged', 'paymentReversed')
        group by user_id, kind, target_id, params having count(*) > 1`),
      'staff heard once of each alert': await find(sql`
        select user_id from notifications where kind = 'paymentFlagged' and params ->> 'reason' <> 'refund'
        group by user_id having count(*) <> (select count(*) from payment_flags where kind <> 'refund')`),
      'every incident has its room, and reached staff': await find(sql`
        select id from incidents
        where not exists (select from notifications where target_id = incidents.id and kind ilike '%incidentReported')
          or not exists (select from chat_rooms where incident_id = incidents.id and room_id is not null)`),
      'every job and notification went through': [
        ...jobFailures.map(({ name, error }) => `${name}: ${error.message}`),
        ...(await find(sql`select id, kind from notifications where not delivered`)),
      ],
      'no server crashed by itself': logs.match(/.*"msg":"crashed".*/g) ?? [],
      'the logs hold no token or e-mail': [staff, ...owners]
        .flatMap(({ token, user }) => [token, user.email])
        .filter((secret) => logs.includes(secret)),
    };
    return { done, checks };
  } finally {
    await close();
  }
}
