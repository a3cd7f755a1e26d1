import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { after, test } from 'node:test';
import { signIn } from '#demo/signIn.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { waitFor } from '#scripts/scratch/programs.js';
import { openDatabase } from '#server/db/database.js';
import { readDataSettings } from '#server/settings.js';
import { VERSION } from '#server/version.js';
import { createClient } from '#test/support/client.js';
import { prepareServices, runCopro, serve, spawnCopro, STAFF_EMAIL } from '#test/support/copro.js';
import { createTestInstallation } from '#test/support/database.js';
import { codesMailedTo } from '#test/support/emailCodes.js';

const services = await prepareServices();
const installation = await createTestInstallation();
after(() => Promise.all([services.standIns.stop(), installation.remove()]));
const { url, standIns } = services;
const env = { ...services.env, ...installation.env };
const without = (prefix) => Object.fromEntries(Object.entries(env).filter(([name]) => !prefix.test(name)));

async function startServer(t, settings = env) {
  const server = await serve(settings);
  t.after(() => server.stop('SIGKILL'));
  return { server, staff: createClient(url, await signIn(url, STAFF_EMAIL)) };
}

test('help and version need no settings', async () => {
  assert.equal((await runCopro(['--version'], {})).stdout, `${VERSION}\n`);
  assert.match((await runCopro(['--help'], {})).stdout, /serve[^]+demo[^]+doctor[^]+backup[^]+restore/);
});

test('serve names every missing setting, with no stack, and reads a settings file', async () => {
  const file = join(installation.env.COPRO_DATA, 'copro.env');
  await writeFile(file, 'STRIPE_SECRET_KEY=sk_test_1\n');
  const { code, stderr } = await runCopro(['--settings', file, 'serve'], {});
  assert.equal(code, 1);
  assert.match(stderr, /PUBLIC_URL[^]+OIDC_PROVIDERS[^]+STRIPE_WEBHOOK_SECRET/);
  assert.doesNotMatch(stderr, /^ +at /m);
});

test('serve refuses a demo’s data', async (t) => {
  const demo = await createTestInstallation();
  t.after(demo.remove);
  await (await openDatabase({ ...readDataSettings(demo.env), isDemo: true, log: console })).close();
  const { code, stderr } = await runCopro(['serve'], { ...services.env, ...demo.env });
  assert.equal(code, 1);
  assert.match(stderr, /This is a demo’s data/);
});

test('with only sign-in configured it runs, loads nothing of the demo, and says what is off', async (t) => {
  const refuseDemo = `export const load = (url, context, next) => url.startsWith('${new URL('../../demo/', import.meta.url)}') ? Promise.reject(new Error(url)) : next(url, context)`;
  const asModule = (source) => `data:text/javascript,${encodeURIComponent(source)}`;
  const hook = `import { register } from 'node:module'; register(${JSON.stringify(asModule(refuseDemo))})`;
  const NODE_OPTIONS = `--import=${asModule(hook)}`;
  assert.match((await runCopro(['demo'], { NODE_OPTIONS })).stderr, /demo\/launch\.js/);

  const { server, staff } = await startServer(t, { ...without(/^(STRIPE|CHAT|FCM|SMTP|MAIL)_/), NODE_OPTIONS });
  assert.deepEqual(await staff.ok.get('/health'), { status: 'ok' });
  assert.deepEqual(Object.values((await staff.ok.get('/staff/status')).services), [false, false, false, false]);
  assert.match(server.stdout, /Stripe is off/);
});

test('with mail alone it runs, and the first staff member signs in by code', async (t) => {
  const fresh = await createTestInstallation();
  const server = await serve({ ...without(/^(OIDC|STRIPE|CHAT|FCM)_/), ...fresh.env });
  t.after(() => server.stop('SIGKILL').then(fresh.remove));
  const nobody = createClient(url);
  const { providers, hasEmailCodes } = await nobody.ok.get('/config');
  assert.deepEqual([providers, hasEmailCodes], [[], true]);

  await nobody.ok.post('/auth/email-codes', { email: STAFF_EMAIL });
  const code = await waitFor('the code', () => codesMailedTo(services.standIns.mail, STAFF_EMAIL)[0]);
  await createClient(url, await nobody.ok.post('/auth/session', { email: STAFF_EMAIL, code })).ok.get('/staff/status');
});

test('on SIGTERM a request under way is finished, and the log is JSON with no token or personal data', async (t) => {
  const { server, staff } = await startServer(t, { ...env, LOG_LEVEL: 'debug' });
  await staff.get('/staff/search?q=Zo%C3%A9+Martin');
  await staff.post('/invitations', { email: 'zoe.martin@example.com', lotIds: ['Martin'] });

  const body = new PassThrough();
  const reply = fetch(`${url}/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${staff.token}`, 'content-type': 'application/json' },
    body: Readable.toWeb(body),
    duplex: 'half',
  });
  body.write('{"displayName": "Zoé');
  await staff.ok.get('/me');
  await staff.ok.get('/me');
  const stopped = server.stop('SIGTERM');
  await waitFor('the port to close', () => staff.get('/health').then(() => false, Boolean));
  body.end(' Martin"}');
  assert.equal((await (await reply).json()).displayName, 'Zoé Martin');

  const { code, stdout } = await stopped;
  assert.equal(code, 0);
  assert.equal(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
      .at(-1).msg,
    'stopped',
  );
  for (const secret of [staff.token, STAFF_EMAIL, 'Martin', 'martin', 'code=', env.STRIPE_SECRET_KEY]) {
    assert.ok(!stdout.includes(secret), secret);
  }
});

test('doctor says what to mend, and passes once it is mended', async () => {
  const wrong = await runCopro(['doctor'], { ...env, STRIPE_SECRET_KEY: 'sk_test_wrong' });
  assert.equal(wrong.code, 1);
  assert.match(wrong.stdout, /^FAILED +Stripe: .*STRIPE_SECRET_KEY/m);
  assert.match(wrong.stdout, /^FAILED +Rocket.Chat: .*copro setup-chat/m);

  assert.equal((await runCopro(['setup-chat'], env)).code, 0);
  const { stdout } = await runCopro(['doctor'], without(/^FCM_/));
  for (const name of ['Database', 'Files', 'Sign-in', 'Mail', 'Stripe', 'Rocket.Chat']) {
    assert.match(stdout, new RegExp(`^ok +${name}$`, 'm'));
  }
  assert.match(stdout, /^off +Push$/m);

  standIns.push.faults.down();
  standIns.mail.faults.fail(554, '5.7.1 Relay access denied');
  assert.match((await runCopro(['doctor'], env)).stdout, /^FAILED +Mail: .*Relay access denied[^]+^FAILED +Push/m);
});

test('the demo prints where and as whom to sign in, and Ctrl-C stops it', async (t) => {
  const data = await createTestInstallation();
  const demo = spawnCopro(['demo'], { ...data.env, PORT: String(await reservePort()) });
  t.after(() => demo.stop('SIGKILL').then(data.remove));
  const [, demoUrl] = await demo.printed(/running at (http:\/\/127\.0\.0\.1:\d+)[^]+owner@example\.com[^]+Ctrl-C/);
  assert.equal((await signIn(demoUrl, 'owner@example.com')).user.role, 'coowner');
  assert.equal((await demo.stop('SIGINT')).code, 0);
});
