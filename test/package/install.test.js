// Installs the package outside the checkout, as a firm would. The git URL holds what is committed, not the working tree.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { signIn } from '#demo/signIn.js';
import { ROOT } from '#scripts/bootstrap.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { VERSION } from '#server/version.js';
import { createClient } from '#test/support/client.js';
import { prepareServices, runCopro, serve, SHORT_LIFE_FLAG, spawnCopro, STAFF_EMAIL } from '#test/support/copro.js';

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
  const scripts = [...page.matchAll(/<script type="module" src="([^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0);
  const fonts = [...page.matchAll(/url\(([^)]+woff2)\)/g)].map(([, path]) => path);
  assert.ok(fonts.length > 0);
  for (const path of [...scripts, ...fonts]) assert.equal((await fetch(new URL(path, url))).status, 200);
}

/** A digest of every installed file, but for npm's own record of where the package came from. */
function fingerprintOf(folder) {
  const paths = readdirSync(join(folder, 'node_modules'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== '.package-lock.json')
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
  const hash = createHash('sha1');
  for (const path of paths.sort()) hash.update(path).update(readFileSync(join(folder, path)));
  return hash.digest('hex');
}

const fingerprintsRun = new Set();

async function installAndRun(t, locate) {
  const folder = await mkdtemp(join(tmpdir(), 'copro-install-'));
  t.after(() => rm(folder, { recursive: true }));
  await npm(
    ['install', '--prefix', folder, '--prefer-offline', '--no-audit', '--no-fund', await locate(folder)],
    folder,
  );
  const installed = { command: [join(folder, 'node_modules/.bin/copro')], cwd: folder };

  await t.test('it brings neither React Native nor tests', async () => {
    for (const modules of ['node_modules', 'node_modules/copro-portal/node_modules'])
      for (const name of ['react-native', 'expo', 'react']) assert.ok(!existsSync(join(folder, modules, name)));
    const files = await readdir(join(folder, 'node_modules/copro-portal/server'), { recursive: true });
    assert.deepEqual(
      files.filter((file) => file.endsWith('.test.js')),
      [],
    );
  });

  await t.test('every package that it brings is the lock file’s version, and could be no other', async () => {
    const readPackages = async (root) => JSON.parse(await readFile(join(root, 'package-lock.json'))).packages;
    const nameOf = (path) => path.split('node_modules/').at(-1);
    const locked = await readPackages(ROOT);
    const versions = Object.entries(locked).map(([path, { version }]) => `${nameOf(path)}@${version}`);
    const pinned = locked[''].dependencies;
    const brought = Object.entries(await readPackages(folder)).filter(([path]) => !/^$|copro-portal$/.test(path));
    assert.ok(brought.length > 100);
    // sharp names its binaries by their exact versions. Those of other machines are listed too.
    for (const [path, { version, inBundle, optional }] of brought) {
      assert.ok(inBundle || optional || pinned[nameOf(path)] === version, `${path} is neither bundled nor pinned`);
      if (!optional) assert.ok(versions.includes(`${nameOf(path)}@${version}`), path);
    }
  });

  await t.test('--version and --help work', async () => {
    assert.equal((await runCopro(['--version'], {}, installed)).stdout, `${VERSION}\n`);
    assert.match((await runCopro(['--help'], {}, installed)).stdout, /Usage: copro/);
  });

  // Starting it is what takes time, and the very same files would only do the same again.
  const fingerprint = fingerprintOf(folder);
  if (fingerprintsRun.has(fingerprint)) return t.diagnostic('Its files are those of the other install, which is run.');
  fingerprintsRun.add(fingerprint);
  installed.command.unshift(process.execPath, SHORT_LIFE_FLAG);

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
}

// Side by side, since npm does most of an install on one core.
describe('the package', { concurrency: true }, () => {
  for (const [source, locate] of Object.entries(SOURCES))
    test(`installed from ${source}`, { concurrency: 1 }, (t) => installAndRun(t, locate));
});
