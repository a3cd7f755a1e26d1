import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { lstatSync, mkdirSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { prepareServices, runCopro, serve } from '#test/support/copro.js';
import { createTestInstallation } from '#test/support/database.js';
import { startTestPortal } from '#test/support/portal.js';

const NOBODY = 65_534;

test('a silent scheduler shows in health, status and doctor, until its next round', async (context) => {
  const t = await startTestPortal({ env: { FCM_SERVICE_ACCOUNT: undefined } });
  context.after(() => t.stop());
  // The demo's data is refused by doctor, which is for a real firm.
  await t.db.updateTable('installation').set({ isDemo: false }).execute();
  const { dataDir, databaseUrl } = t.portal.settings;
  const env = { ...t.standIns.env, PUBLIC_URL: t.url, COPRO_DATA: dataDir, DATABASE_URL: databaseUrl ?? undefined };
  await sql`
    insert into pgboss.schedule (name, cron, updated_on)
    values ('payments.sweep', '* * * * *', now() - interval '6 min')`.execute(t.db);

  assert.deepEqual(await t.nobody.ok.get('/health'), { status: 'degraded', problems: ['scheduler_silent'] });
  assert.deepEqual((await t.staff.ok.get('/staff/status')).problems, ['scheduler_silent']);
  assert.match((await runCopro(['doctor'], env)).stdout, /^FAILED +Scheduler: No scheduled job has run/m);

  await t.portal.jobs.enqueue(t.db, 'payments.sweep');
  await t.drain();
  assert.deepEqual(await t.nobody.ok.get('/health'), { status: 'ok' });
  assert.match((await runCopro(['doctor'], env)).stdout, /^ok +Scheduler$/m);
});

test(
  'the log names the data folder, and root’s backup and restore leave it to its owner',
  { skip: process.getuid() !== 0 && 'needs root' },
  async (context) => {
    const [services, installation] = await Promise.all([prepareServices(), createTestInstallation()]);
    context.after(() => Promise.all([services.standIns.stop(), installation.remove()]));
    const env = { ...services.env, ...installation.env };
    const dataDir = env.COPRO_DATA;
    const { stdout } = await (await serve(env)).stop();
    assert.equal(JSON.parse(stdout.split('\n')[0]).dataDir, dataDir);

    mkdirSync(join(dataDir, 'backups'), { recursive: true });
    execFileSync('chown', ['-R', `${NOBODY}:${NOBODY}`, dataDir]);
    const foreign = join(dataDir, 'notes.txt');
    writeFileSync(foreign, 'root’s own');
    symlinkSync(foreign, join(dataDir, 'backups', 'link'));
    const archive = join(dataDir, 'backups', 'copro.tar.gz');
    for (const command of ['backup', 'restore']) {
      assert.equal((await runCopro([command, archive], env)).code, 0);
      const names = readdirSync(dataDir, { recursive: true });
      assert.deepEqual(
        names.filter((name) => lstatSync(join(dataDir, name)).uid !== NOBODY),
        ['notes.txt'],
      );
    }
  },
);
