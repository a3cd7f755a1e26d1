// Each fault leaves every server running again, and throws if the portal did not take it as it should.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { waitFor } from '#scripts/scratch/programs.js';
import { checkBackup } from '#server/backups/read.js';
import { buildingFields } from '#test/support/copro.js';
import { pdfFile } from '#test/support/records.js';
import { PATIENCE_MS } from './requests.js';

const IMPORTED_LOTS = 500;
const SERVICE_FAULT_MS = 1500;

/** The statements after which a crash does the most harm: half-way through a change, or before its reply. */
const WORST_MOMENTS = {
  'a new card attempt': 'insert into "card_attempts"',
  'a card’s outcome': 'update "card_attempts"',
  'a payment’s change': 'update "payments"',
  'a refund’s alert': 'insert into "payment_flags"',
  'an incident': 'insert into "incidents"',
  'a document': 'insert into "documents"',
  'a new job': 'INSERT INTO pgboss.job',
  'a statement’s import': 'insert into bank_lines',
  'a statement’s confirmation': 'insert into bank_untold',
  'a statement’s undoing': 'delete from "bank_line_receipts"',
  'the news of a statement': 'delete from "bank_untold" where "act_id"',
  'a budget': 'insert into "budgets"',
  'an instalment': 'update "instalments" set "problem"',
  'a notice': 'insert into notices',
  'a mandate': 'insert into "mandates"',
  'a debit run': 'insert into "debit_runs"',
  'a run’s confirmation': `update debits set status = 'collected'`,
  'a debit’s rejection': 'update "debits" set "status" = \\$1, "reason"',
};
/** These have no transaction to wait for. */
const LONE_MOMENTS = { 'a commit': '^commit', 'a notice’s e-mail': 'update "notice_mails"' };
export const MOMENTS = [
  ...Object.keys(LONE_MOMENTS).map((name) => ({ name })),
  ...Object.keys(WORST_MOMENTS).flatMap((name) => [{ name }, { name, isAtCommit: true }]),
];

const everyServer = ({ servers }, act) => Promise.all(servers.map(act));

export async function killDuringFirstStart({ site, note }) {
  const [server] = site.servers;
  if (!site.postgres) {
    server.spawn(['serve']);
    await waitFor('the first files', () => existsSync(join(site.env.COPRO_DATA, 'database.unfinished/base')));
    await server.stop('SIGKILL');
    note.kill('while the database was being created');
  }
  for (const [killAfter, moment] of [
    ['create table calls', 'during migration'],
    ['create_queue\\(\\$1', 'while the job queue was being set up'],
  ]) {
    server.spawn(['serve'], { killAfter });
    await server.ended(moment);
    note.kill(moment);
  }
}

export async function killAtRandom({ site, random, note }) {
  const server = random.pick(site.servers);
  await delay(random.between(300, 1200));
  await server.stop('SIGKILL');
  note.kill('at a random instant');
  await server.start();
}

/** Kills the first server to reach the moment, there and then or once it has committed. */
export async function killAt({ site, note }, { name, isAtCommit }) {
  const killAfter = WORST_MOMENTS[name] ?? LONE_MOMENTS[name];
  const warrant = join(site.folder, randomUUID());
  writeFileSync(warrant, '');
  await everyServer(site, (server) => server.order({ killAfter, isAtCommit, warrant }));
  await restartDead(site, note, `${isAtCommit ? 'just after' : 'in the middle of'} ${name}`);
}

export async function killDuringImport({ site, world: { colleague }, note }) {
  const { id } = await colleague.ok.post('/buildings', buildingFields({ name: 'Résidence Importée' }));
  const rows = Array.from({ length: IMPORTED_LOTS }, (_, index) => `${index + 1};Cave;10`);
  const upload = () =>
    colleague.ok.upload(`/buildings/${id}/import`, {
      name: 'lots.csv',
      content: ['Lot;Type;Tantièmes', ...rows].join('\n'),
    });
  const countLots = async () => (await colleague.ok.get(`/buildings/${id}`)).lotCount;

  await everyServer(site, (server) => server.order({ killAfter: 'insert into "?lots' }));
  await delay(200);
  await assert.rejects(upload());
  await restartDead(site, note, 'during an import');
  assert.equal(await countLots(), 0, 'An interrupted import left lots behind.');
  await upload();
  assert.equal(await countLots(), IMPORTED_LOTS);
}

async function restartDead(site, note, moment) {
  const isDead = ({ runs }) => runs.at(-1).child.signalCode !== null;
  await waitFor(`a server to die ${moment}`, () => site.servers.some(isDead), PATIENCE_MS);
  await everyServer(site, (server) => server.order({}));
  note.kill(moment);
  await Promise.all(site.servers.filter(isDead).map((server) => server.start()));
}

export async function killDuringBackup({ site, note }) {
  const path = join(site.folder, 'backup.tar.gz');
  const orders = { killAfter: '^close dump' };
  // The embedded database is read by its server, PostgreSQL by the command.
  if (!site.postgres) site.servers[0].order(orders);
  assert.notEqual((await site.command.spawn(['backup', path], orders).ended).code, 0);
  if (site.postgres) note.kill('during a backup');
  else await restartDead(site, note, 'during a backup');
  assert.ok(!existsSync(path), 'An interrupted backup left a file that looks whole.');

  const { code, stderr } = await site.command.spawn(['backup', path]).ended;
  assert.equal(code, 0, stderr);
  assert.deepEqual((await checkBackup(path)).summary.missingFiles, []);
  note.fault('a backup taken under load');
}

export async function crashPostgres({ site, world, note }) {
  await site.postgres.restart(() => delay(1000));
  await waitFor('the portal’s health', () => world.colleague.ok.get('/health'));
  note.fault('PostgreSQL crashed and restarted');
}

export async function fillStorage({ site, world: { colleague, owners }, note }) {
  await everyServer(site, (server) => server.order({ isStorageFull: true }));
  await delay(SERVICE_FAULT_MS);
  const { status, body } = await colleague.upload(`/documents?lotId=${owners[0].lot.id}`, pdfFile());
  assert.deepEqual([status, body.code], [507, 'storage_full']);
  await colleague.ok.patch('/me', { locale: 'fr' });
  await everyServer(site, (server) => server.order({}));
  note.fault('file storage full');
}

export async function fillDatabaseDisk({ site: { servers }, note }) {
  servers[0].order({ isDiskFull: true });
  await servers[0].ended('on a full disk');
  await servers[0].start();
  note.fault('the database’s disk full');
}

const SERVICE_FAULTS = {
  hang: ({ faults }) => faults.hang(),
  'answer 500': ({ faults }) => faults.fail(500),
  'answer 429': ({ faults }) => faults.fail(429, { retryAfterSeconds: 1 }),
  'lose their replies': ({ faults }) => faults.loseReply(),
  'drop webhooks': ({ webhooks }) => webhooks?.drop(),
  'repeat webhooks': ({ webhooks }) => webhooks?.repeat(3),
  'reorder webhooks': ({ webhooks }) => webhooks?.hold(),
};
export const SERVICE_FAULT_NAMES = Object.keys(SERVICE_FAULTS);

/** Makes Stripe, chat and FCM misbehave together. */
export async function upsetServices({ site: { standIns }, note }, name, durationMs = SERVICE_FAULT_MS) {
  const services = [standIns.stripe, standIns.chat, standIns.push];
  services.forEach(SERVICE_FAULTS[name]);
  await delay(durationMs);
  for (const { faults, webhooks } of services) {
    faults.clear();
    void webhooks?.reorder();
    void webhooks?.clear();
  }
  note.fault(`services ${name}`);
}
