import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const LEAST = {
  PUBLIC_URL: 'https://portal.example.com/',
  OIDC_PROVIDERS: 'google',
  OIDC_GOOGLE_ISSUER: 'https://accounts.google.com',
  OIDC_GOOGLE_CLIENT_ID: 'id',
  OIDC_GOOGLE_CLIENT_SECRET: 'secret',
};
const STRIPE = {
  STRIPE_SECRET_KEY: 'sk_live_1',
  STRIPE_PUBLISHABLE_KEY: 'pk_live_1',
  STRIPE_WEBHOOK_SECRET: 'whsec_1',
};
const CHAT = { CHAT_URL: 'https://chat.example.com/', CHAT_USER_ID: 'u', CHAT_TOKEN: 't', CHAT_TOKEN_SECRET: 's' };

function namesRefused(env) {
  try {
    readSettings(env);
    return [];
  } catch ({ message }) {
    return message.match(/(?<=^ {2})\w+/gm);
  }
}

test('a public address and a provider are enough, and the defaults are closed', () => {
  const { publicUrl, host, trustProxy, isDemo, stripe, chat, push, mail, s3 } = readSettings({
    ...LEAST,
    SMTP_URL: ' ',
  });
  assert.deepEqual([publicUrl, host, trustProxy, isDemo], ['https://portal.example.com', '127.0.0.1', false, false]);
  assert.deepEqual([stripe, chat, push, mail, s3], [null, null, null, null, null]);
});

test('one error names every mistake', () => {
  assert.deepEqual(namesRefused({ PORT: '80a', LOG_LEVEL: 'loud', MAIL_FROM: 'a@example.com' }).sort(), [
    'LOG_LEVEL',
    'OIDC_PROVIDERS',
    'PORT',
    'PUBLIC_URL',
    'SMTP_URL',
  ]);
});

for (const [name, env] of [
  ['PUBLIC_URL', { PUBLIC_URL: 'portal.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://portal.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.com/portal' }],
  ['OIDC_PROVIDERS', { OIDC_PROVIDERS: 'my-provider' }],
  ['OIDC_GOOGLE_CLIENT_SECRET', { OIDC_GOOGLE_CLIENT_SECRET: '' }],
  ['STAFF_EMAILS', { STAFF_EMAILS: 'claire@example.com, claire' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['TRUST_PROXY', { TRUST_PROXY: '0.0.0.0/0' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://db/copro' }],
  ['STRIPE_WEBHOOK_SECRET', { ...STRIPE, STRIPE_WEBHOOK_SECRET: undefined }],
  ['STRIPE_PUBLISHABLE_KEY', { ...STRIPE, STRIPE_PUBLISHABLE_KEY: 'sk_live_1' }],
  ['STRIPE_PUBLISHABLE_KEY', { ...STRIPE, STRIPE_PUBLISHABLE_KEY: 'pk_test_1' }],
  ['CHAT_WEBHOOK_TOKEN', CHAT],
  ['CHAT_WEBHOOK_TOKEN', { ...CHAT, CHAT_WEBHOOK_TOKEN: 'short' }],
  ['FCM_SERVICE_ACCOUNT', { FCM_SERVICE_ACCOUNT: '{"project_id": "p"}' }],
  ['FCM_SERVICE_ACCOUNT', { FCM_SERVICE_ACCOUNT: '/no/such/file.json' }],
  ['S3_REGION', { S3_BUCKET: 'b', S3_ACCESS_KEY_ID: 'k', S3_SECRET_ACCESS_KEY: 's' }],
]) {
  test(`${name} is refused when it is ${env[name] || 'missing'}`, () => {
    assert.deepEqual(namesRefused({ ...LEAST, ...env }), [name]);
  });
}

test('a mistaken value is never repeated, since it may be a secret', () => {
  const env = {
    ...LEAST,
    ...STRIPE,
    STRIPE_WEBHOOK_SECRET: 'hunter2',
    DATABASE_URL: 'hunter2',
    FCM_SERVICE_ACCOUNT: 'hunter2',
  };
  assert.throws(
    () => readSettings(env),
    ({ message }) => !message.includes('hunter2'),
  );
});

test('Apple takes a key in place of a secret, even written on one line', () => {
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const { openId } = readSettings({
    ...LEAST,
    OIDC_PROVIDERS: 'google, apple',
    OIDC_APPLE_ISSUER: 'https://appleid.apple.com',
    OIDC_APPLE_CLIENT_ID: 'com.example.portal',
    OIDC_APPLE_TEAM_ID: 'TEAM',
    OIDC_APPLE_KEY_ID: 'KEY',
    OIDC_APPLE_PRIVATE_KEY: key.replaceAll('\n', '\\n'),
  });
  assert.deepEqual(
    openId.map(({ label }) => label),
    ['Google', 'Apple'],
  );
  assert.deepEqual(openId[1].apple, { teamId: 'TEAM', keyId: 'KEY', privateKey: key });
});

test('every variable that is read is in the manual', () => {
  const read = new Set();
  const values = { ...LEAST, ...STRIPE, ...CHAT, S3_BUCKET: 'b', SMTP_URL: 'smtp://x', FCM_SERVICE_ACCOUNT: '{}' };
  namesRefused(new Proxy(values, { get: (target, name) => read.add(name) && target[name] }));
  const manual = readFileSync(new URL('../docs/settings.md', import.meta.url), 'utf8');
  assert.ok(read.size > 25);
  assert.deepEqual(
    [...read].filter((name) => !manual.includes(`\`${name.replace('GOOGLE', '<ID>')}\``)),
    [],
  );
});
