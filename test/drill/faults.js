// Each fault leaves every server running again, and throws if the portal did not take it as it should.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { waitFor } from '#scripts/scratch/programs.js';
import { checkBackup } from '#server/backups/read.js';
import { buildingFields } from '#test/support/copro.js';
import { pdfFile } from '#test/support/records.js';

const IMPORTED_LOTS = 500;
const SERVICE_FAULT_MS = 1500;

/** The statements after which a crash does the most harm: half-way through a change, or before its reply. */
const WORST_MOMENTS = [
  '^commit',
  'insert into "card_attempts"',
  'update "card_attempts"',
  'update "payments"',
  'insert into "incidents"',
  'insert into "documents"',
  'INSERT INTO pgboss.job',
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
  await everyServer(site, (each) => each.start());
}

export async function killAtRandom({ site, random, note }) {
  const server = random.pick(site.servers);
  await delay(random.between(300, 1200));
  if (random.between(0, 2) === 0) {
    await server.stop('SIGKILL');
    note.kill('at a random instant');
  } else {
    server.order({ killAfter: random.pick(WORST_MOMENTS) });
    await server.ended('at its worst moment');
    note.kill('in the middle of a write');
  }
  await server.start();
}

export async function killWithGuardBroken({
  site: {
    servers: [server],
  },
  world: { ledger },
  note,
}) {
  await server.stop('SIGTERM');
  await server.start({ isGuardBroken: true });
  const callsBefore = ledger.calls.length;
  await waitFor('a few more calls', () => ledger.calls.length > callsBefore + 5);
  await server.stop('SIGKILL');
  note.kill('with synchronous commits off');
  await server.start();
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
  await restartDead(site, () => note.kill('during an import'));
  assert.equal(await countLots(), 0, 'An interrupted import left lots behind.');
  await upload();
  assert.equal(await countLots(), IMPORTED_LOTS);
}

async function restartDead(site, onDeath) {
  const isDead = ({ runs }) => runs.at(-1).child.signalCode !== null;
  await waitFor('a server to die', () => site.servers.some(isDead));
  await everyServer(site, (server) => server.order({}));
  onDeath();
  await Promise.all(site.servers.filter(isDead).map((server) => server.start()));
}

export async function killDuringBackup({ site, note }) {
  const path = join(site.folder, 'backup.tar.gz');
  const orders = { killAfter: '^close dump' };
  // The embedded database is read by its server, PostgreSQL by the command.
  if (!site.postgres) site.servers[0].order(orders);
  assert.notEqual((await site.command.spawn(['backup', path], orders).ended).code, 0);
  if (site.postgres) note.kill('during a backup');
  else await restartDead(site, () => note.kill('during a backup'));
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
