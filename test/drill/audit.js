import { sql } from 'kysely';
import mapKeys from 'lodash/mapKeys.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { buildApp } from '#server/app.js';
import { createLog } from '#server/log.js';
import { openPortal } from '#server/portal.js';
import { readSettings } from '#server/settings.js';
import { auditBooks, compareWithStripe } from '#test/support/books.js';
import { DEBTOR_IBAN } from '#test/support/debits.js';

/** Past the time after which an abandoned card sheet is given up. */
const LATER_MS = 35 * 60_000;
/** Servers that are down half the time leave many e-mails to send, and each mostly waits for the mail server. */
const DRAINS_AT_ONCE = 8;
const NO_RATE_LIMITS = { windowMs: 1000, perAccount: 1e9, perAddress: 1e9 };

/** Opens the data in this process, a while later, and lets the sweeps and retries run as they would have. */
export async function reopenLater({ env, ports, standIns }) {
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
  const jobFailures = (await Promise.all(times(DRAINS_AT_ONCE, portal.jobs.drain))).flat();
  await portal.jobs.run('notices.sweep');
  return { portal, jobFailures, close: () => app.close().then(portal.close) };
}

export async function findLostWrites({ staff, ledger }) {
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

export const LOST_WRITES = 'every acknowledged write is there';

/** How much work of each kind has been acknowledged. */
export function countWork({ ledger, books, desks, mailbox, standIns: { stripe, push } }) {
  return {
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
    ...Object.assign({}, ...desks.map(({ done }) => done)),
    'e-mails sent again': mailbox.countRepeats(),
  };
}

export const findMissingWork = (world) =>
  Object.entries(countWork(world)).flatMap(([kind, count]) => (count === 0 ? kind : []));

/** Each check, with what breaks it. The servers must have been stopped. */
export async function audit(site, world) {
  const { ledger, signedIn, books, desks, mailbox } = world;
  const { stripe } = site.standIns;
  mailbox.stopFailing();
  const { portal, jobFailures, close } = await reopenLater(site);
  const rowsOf = async (query) => (await query.execute(portal.db)).rows;
  const find = async (query) => (await rowsOf(query)).map((row) => JSON.stringify(row));
  const logs = site.servers.flatMap(({ runs }) => runs.map(({ stdout, stderr }) => stdout + stderr)).join('');

  try {
    const checks = {
      'there was something of each kind to check': findMissingWork(world),
      'no valid request was refused': ledger.errors,
      [LOST_WRITES]: await findLostWrites(world),
      ...(await auditBooks(portal.db)),
      'each balance is the one kept outside the portal': await books.findDifferences(),
      [`card payments equal Stripe’s ${sumBy(stripe.charges(), 'amount')} cents, less what went back`]:
        await compareWithStripe(portal.db, stripe),
      ...Object.assign({}, ...(await Promise.all(desks.map((desk) => desk.audit({ rowsOf, find }))))),
      'an e-mail is repeated only under its own Message-ID': mailbox.findDoubles(),
      'no call is stuck in processing': await find(sql`select id from calls where status = 'processing'`),
      'no incident is doubled': await find(sql`select description from incidents group by 1 having count(*) > 1`),
      // The same sum may come or go twice, so those notifications are counted by the desks that know how often it did.
      'no notification is doubled': await find(sql`
        select kind, target_id from notifications
        where kind not in ('paymentFlagged', 'paymentReversed', 'debitRejected', 'lotsGained')
          and (kind, target_type) <> ('paymentReceived', 'balance')
        group by user_id, kind, target_id, params having count(*) > 1`),
      // Someone who sells a lot gains it again if their account is merged with the buyer's.
      'nobody heard twice of gaining a lot from one owner': await find(sql`
        select user_id, params from notifications where kind = 'lotsGained' group by user_id, target_id, params
        having count(*) > (
          select count(*) from holdings join lots on lots.id = lot_id
          where lots.building_id = target_id and number = split_part(params ->> 'lotNumber', ', ', 1))`),
      'staff heard once of each alert': await find(sql`
        select user_id from notifications where kind = 'paymentFlagged' and params ->> 'reason' <> 'refund'
        group by user_id having count(*) <> (select count(*) from payment_flags where kind <> 'refund')`),
      'every incident has its room, and reached staff': await find(sql`
        select id from incidents
        where not exists (select from notifications where target_id = incidents.id and kind ilike '%incidentReported')
          or not exists (select from chat_rooms where incident_id = incidents.id and room_id is not null)`),
      'every job and notification went through': [
        ...jobFailures.map(({ name, error }) => `${name}: ${error.message}`),
        // That of a call withdrawn meanwhile is rightly never sent.
        ...(await find(sql`
          select id, kind, params from notifications
          where not delivered and not (read and params @> '{"status": "withdrawn"}')`)),
      ],
      'no server crashed by itself': logs.match(/.*"msg":"crashed".*/g) ?? [],
      'the logs hold no token, e-mail or IBAN': signedIn
        .flatMap(({ token, user }) => [token, user.email])
        .concat(DEBTOR_IBAN)
        .filter((secret) => logs.includes(secret)),
    };
    return checks;
  } finally {
    await close();
  }
}
