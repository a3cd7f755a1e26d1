// Installs the package outside the checkout, as a firm would. The git URL holds what is committed, not the working tree.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { signIn } from '#demo/signIn.js';
import { ROOT } from '#scripts/bootstrap.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { VERSION } from '#server/version.js';
import { createClient } from '#test/support/client.js';
import { prepareServices, runCopro, serve, spawnCopro, STAFF_EMAIL } from '#test/support/copro.js';

const npm = (args, cwd) => promisify(execFile)('npm', args, { cwd, maxBuffer: Infinity });

const SOURCES = {
  async 'npm pack'(folder) {
    await npm(['pack', '--pack-destination', folder], ROOT);
    return join(folder, `copro-portal-${VERSION}.tgz`);
  },
  'a git URL': () => `git+file://${ROOT}`,
};

async function assertServesWebApp(url) {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0);
  for (const path of scripts) assert.equal((await fetch(new URL(path, url))).status, 200);
}

for (const [source, locate] of Object.entries(SOURCES)) {
  test(`installed from ${source}`, async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'copro-install-'));
    t.after(() => rm(folder, { recursive: true }));
    await npm(['install', '--prefix', folder, '--prefer-offline', '--no-audit', await locate(folder)], folder);
    const installed = { command: [join(folder, 'node_modules/.bin/copro')], cwd: folder };

    await t.test('it brings neither React Native nor tests', async () => {
      for (const name of ['react-native', 'expo', 'react']) assert.ok(!existsSync(join(folder, 'node_modules', name)));
      const files = await readdir(join(folder, 'node_modules/copro-portal/server'), { recursive: true });
      assert.deepEqual(
        files.filter((file) => file.endsWith('.test.js')),
        [],
      );
    });

    await t.test('it has the web app’s fonts, which Expo files under a folder named node_modules', async () => {
      const files = await readdir(join(folder, 'node_modules/copro-portal/dist/web'), { recursive: true });
      assert.ok(files.some((file) => /\.(ttf|woff2)$/.test(file)));
    });

    await t.test('--version and --help work', async () => {
      assert.equal((await runCopro(['--version'], {}, installed)).stdout, `${VERSION}\n`);
      assert.match((await runCopro(['--help'], {}, installed)).stdout, /Usage: copro/);
    });

    await t.test('copro demo runs, with the web app and PDFs', async (step) => {
      const demo = spawnCopro(['demo'], { PORT: String(await reservePort()) }, installed);
      step.after(() => demo.stop());
      const [, url] = await demo.printed(/running at (\S+)\n/);
      await assertServesWebApp(url);
      const owner = createClient(url, await signIn(url, 'owner@example.com'));
      const payment = (await owner.ok.get('/payments')).items.find(({ status }) => status === 'succeeded');
      assert.match(String(await owner.ok.get(`/payments/${payment.id}/receipt`)), /^%PDF/);
    });

    await t.test('copro serve runs, and the doctor finds nothing to mend', async (step) => {
      const { url, env, standIns } = await prepareServices();
      step.after(standIns.stop);
      const server = await serve(env, installed);
      step.after(() => server.stop());
      await assertServesWebApp(url);
      assert.equal((await signIn(url, STAFF_EMAIL)).user.role, 'staff');
      await runCopro(['setup-chat'], env, installed);
      const { code, stdout } = await runCopro(['doctor'], env, installed);
      assert.equal(code, 0, stdout);
    });
  });
}
