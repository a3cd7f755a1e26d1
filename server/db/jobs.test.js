import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { waitFor } from '#scripts/scratch/programs.js';
import { createLog } from '#server/log.js';
import { readDataSettings } from '#server/settings.js';
import { createTestInstallation } from '#test/support/database.js';
import { openDatabase } from './database.js';
import { createJobs } from './jobs.js';

const log = createLog({ logLevel: 'silent' });
const installation = await createTestInstallation();
const database = await openDatabase({ ...readDataSettings(installation.env), log });
const { db } = database;
after(() => database.close().then(installation.remove));

async function startJobs(t, definitions, { work = false } = {}) {
  const jobs = createJobs({ database, log });
  await jobs.start({}, definitions, { work });
  t.after(async () => {
    await jobs.stop();
    await sql`delete from pgboss.job`.execute(db);
  });
  return jobs;
}

const readQueued = async (name) =>
  (
    await sql`select state, extract(epoch from start_after - now()) as wait_seconds from pgboss.job where name = ${name}`.execute(
      db,
    )
  ).rows;

const failWith = (error) => () => Promise.reject(error);

test('a job commits or rolls back with its transaction, and leaves nothing behind', async (t) => {
  const seen = [];
  const jobs = await startJobs(t, [{ name: 'note', run: (_portal, data) => seen.push(data) }]);
  await db.transaction().execute((trx) => jobs.enqueue(trx, 'note', { callId: 'kept' }));
  await assert.rejects(
    db.transaction().execute(async (trx) => {
      await jobs.enqueue(trx, 'note', { callId: 'undone' });
      throw new Error('refused');
    }),
    /refused/,
  );
  await jobs.drain();
  assert.deepEqual(seen, [{ callId: 'kept' }]);
  assert.deepEqual(await readQueued('note'), []);
  await assert.rejects(jobs.enqueue(db, 'misspelt'), /No job is named misspelt/);
});

test('a failing job is listed after three attempts, abandoned at its limit, and can be revived', async (t) => {
  let error = new Error('Mailbox of zoe@example.com is full');
  const jobs = await startJobs(t, [{ name: 'flaky', retryLimit: 3, run: () => error && Promise.reject(error) }]);
  await jobs.enqueue(db, 'flaky');
  const summarise = async () => (await jobs.listFailing()).map(({ since, ...job }) => job);
  const listed = { name: 'flaky', lastError: 'Mailbox of [e-mail] is full' };

  await jobs.drain();
  await jobs.drain();
  assert.deepEqual(await summarise(), []);
  await jobs.drain();
  assert.deepEqual(await summarise(), [{ ...listed, retrying: 1, abandoned: 0 }]);
  await jobs.drain();
  assert.deepEqual(await summarise(), [{ ...listed, retrying: 0, abandoned: 1 }]);
  assert.deepEqual(await jobs.drain(), []);

  error = undefined;
  await jobs.retryNow('flaky');
  await jobs.drain();
  assert.deepEqual(await readQueued('flaky'), []);
});

test('a retry waits as long as the service asked, and otherwise a quarter of an hour at most', async (t) => {
  const limited = Object.assign(new Error('slow down'), { retryAfterSeconds: 7200 });
  const definitions = [
    { name: 'limited', run: failWith(limited) },
    { name: 'down', run: failWith(new Error('down')) },
  ];
  const jobs = await startJobs(t, definitions, { work: true });
  await db.transaction().execute(async (trx) => {
    for (const { name } of definitions) await jobs.enqueue(trx, name);
    await sql`update pgboss.job set retry_count = 50`.execute(trx);
  });
  const isWaiting = async (name, least, most) => {
    const [{ state, waitSeconds }] = await readQueued(name);
    return state === 'retry' && waitSeconds > least && waitSeconds <= most;
  };
  await waitFor('the delay asked for', () => isWaiting('limited', 7000, 7200), 20_000);
  await waitFor('the longest back-off', () => isWaiting('down', 700, 900), 20_000);
});

test('a job that hangs holds up no other kind, and stopping waits for it', async (t) => {
  const done = [];
  let finishSlow;
  const slowWork = new Promise((resolve) => (finishSlow = resolve));
  const definitions = [
    { name: 'slow', run: () => slowWork.then(() => done.push('slow')) },
    { name: 'quick', run: (_portal, { n }) => done.push(n) },
  ];
  const jobs = await startJobs(t, definitions, { work: true });
  await jobs.enqueue(db, 'slow');
  await waitFor('the slow job', async () => (await readQueued('slow'))[0].state === 'active');
  const numbers = Array.from({ length: 50 }, (_, n) => ({ n }));
  await jobs.enqueueMany(db, 'quick', numbers);
  await waitFor('the quick jobs', () => done.length === 50);

  const stopping = jobs.stop();
  finishSlow();
  await stopping;
  assert.equal(new Set(done).size, 51);
  assert.deepEqual(await readQueued('slow'), []);
});

test('a job whose process died is run again', async (t) => {
  let runs = 0;
  const definitions = [{ name: 'orphan', run: () => (runs += 1) }];
  const first = await startJobs(t, definitions);
  await first.enqueue(db, 'orphan');
  await sql`update pgboss.job set state = 'active', started_on = now() - interval '1 minute'`.execute(db);

  await startJobs(t, definitions, { work: true });
  await waitFor('the second run', () => runs === 1);
});

test('two workers share the jobs and run each scheduled round once', async (t) => {
  const seen = [];
  let rounds = 0;
  const now = new Date();
  const thisMinute = `${now.getUTCMinutes()},${(now.getUTCMinutes() + 1) % 60} * * * *`;
  const definitions = [
    { name: 'shared', run: (_portal, { n }) => seen.push(n) },
    { name: 'round', cron: thisMinute, run: () => (rounds += 1) },
  ];
  await sql`update pgboss.version set cron_on = null`.execute(db);
  const jobs = await startJobs(t, definitions, { work: true });
  await startJobs(t, definitions, { work: true });
  const numbers = Array.from({ length: 100 }, (_, n) => ({ n }));
  await jobs.enqueueMany(db, 'shared', numbers);

  await waitFor('the jobs and a round', async () => rounds > 0 && (await readQueued('shared')).length === 0);
  assert.equal(seen.length, 100);
  const minutesTouched = Math.floor(Date.now() / 60_000) - Math.floor(now.getTime() / 60_000) + 1;
  assert.ok(rounds <= minutesTouched);
});

test('schedules, queued jobs and retries go on once a clock that ran ahead is put right', async (t) => {
  const seen = new Set();
  const run = (_portal, { id = 'round' }) => seen.add(id);
  const definitions = [
    { name: 'misdated', run },
    { name: 'everyMinute', cron: '* * * * *', run },
  ];
  const before = await startJobs(t, definitions);
  await before.enqueueMany(db, 'misdated', [{ id: 'queued' }, { id: 'retry' }, { id: 'delayed' }]);
  await sql`
    update pgboss.version set cron_on = now() + interval '10 days', maintained_on = now() + interval '10 days';
    update pgboss.job set start_after = now() + interval '10 days';
    update pgboss.job set created_on = start_after where data->>'id' <> 'retry';
    update pgboss.job set started_on = start_after, state = 'retry' where data->>'id' = 'retry';
    update pgboss.job set start_after = start_after + interval '1 hour' where data->>'id' = 'delayed'`.execute(db);

  await startJobs(t, definitions, { work: true });
  await waitFor(
    'the jobs and a round',
    async () => seen.size === 3 && (await readQueued('misdated')).length === 1,
    60_000,
  );
  assert.deepEqual([...seen].sort(), ['queued', 'retry', 'round']);
  const [{ waitSeconds }] = await readQueued('misdated');
  assert.ok(waitSeconds > 3400 && waitSeconds <= 3600);
});
