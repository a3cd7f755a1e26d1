import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { after, afterEach, before, test } from 'node:test';
import fc from 'fast-check';
import { startPushStandIn } from '#demo/standIns/push/index.js';
import { findViolation } from '#demo/standIns/push/messageRules.js';
import { createPush } from './push.js';

const data = { notificationId: randomUUID(), targetType: 'incident', targetId: randomUUID() };
const message = { title: 'Incident urgent', body: 'Fuite d’eau', data };
let standIn, push, token;

const connect = (changes) =>
  createPush({
    apiUrl: standIn.env.FCM_API_URL,
    serviceAccount: { ...JSON.parse(standIn.env.FCM_SERVICE_ACCOUNT), ...changes },
  });

before(async () => {
  standIn = await startPushStandIn({ portalUrl: 'http://127.0.0.1' });
  push = connect();
  token = standIn.registerDevice();
});
afterEach(() => standIn.faults.clear());
after(() => standIn.stop());

test('a push carries its target where Android and iOS each look for it', async () => {
  await push.send(token, message);
  const sent = standIn.messages.at(-1);
  assert.deepEqual(sent.notification, { title: message.title, body: message.body });
  assert.deepEqual(sent.data, data);
  assert.deepEqual(sent.apns.payload.body, data);
  assert.deepEqual(sent.android.notification, { channel_id: 'notices', tag: data.notificationId });
});

test('any text is cut to fit, between characters', async () => {
  const longText = fc.tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.integer({ min: 1, max: 5000 }));
  const texts = longText.map(([piece, times]) => piece.repeat(times));
  const property = fc.asyncProperty(texts, async (text) => {
    await push.send(token, { title: text, body: text, data });
    assert.ok(standIn.messages.at(-1).notification.body.isWellFormed());
  });
  const examples = ['"', '\u0001', '👨‍👩‍👧'].map((piece) => [piece.repeat(5000)]);
  await fc.assert(property, { seed: 4, numRuns: 30, examples });
});

test('the access token is reused, and renewed once Google stops taking it', async () => {
  standIn.faults.fail(500, { path: '/token' });
  await push.send(token, message);
  standIn.faults.clear();
  standIn.revokeAccessTokens();
  await assert.rejects(push.send(token, message), { reason: 'unavailable' });
  await push.send(token, message);
});

test('only an error that blames the device calls its token dead', async () => {
  const device = standIn.registerDevice();
  const reasons = {
    UNREGISTERED: 'deadToken',
    INVALID_ARGUMENT: 'refused',
    SENDER_ID_MISMATCH: 'refused',
    THIRD_PARTY_AUTH_ERROR: 'refused',
    INTERNAL: 'unavailable',
  };
  for (const [errorCode, reason] of Object.entries(reasons)) {
    standIn.failDevice(device, errorCode);
    await assert.rejects(push.send(device, message), { reason }, errorCode);
  }
  await assert.rejects(push.send('an-apns-token', message), { reason: 'deadToken' });
});

test('an outage says how long to wait', async () => {
  standIn.faults.fail(503, { retryAfterSeconds: 120, times: 1 });
  await assert.rejects(push.send(token, message), { reason: 'unavailable', retryAfterSeconds: 120 });
  standIn.faults.fail(429, { times: 1 });
  await assert.rejects(push.send(token, message), { reason: 'unavailable', retryAfterSeconds: 60 });
  standIn.faults.down();
  await assert.rejects(push.send(token, message), { reason: 'unavailable' });
});

test('check() sends nothing, and names the setting to mend', async () => {
  const sentBefore = standIn.messages.length;
  await push.check();
  assert.equal(standIn.messages.length, sentBefore);

  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const wrongKey = connect({ private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }) });
  await assert.rejects(wrongKey.check(), /FCM_SERVICE_ACCOUNT \(invalid_grant\)/);
  await assert.rejects(connect({ client_email: 'other@example.com' }).check(), /invalid_grant/);
  await assert.rejects(connect({ project_id: 'other' }).check(), /PERMISSION_DENIED/);
});

test('the stand-in refuses the messages that FCM refuses', () => {
  assert.equal(findViolation({ message: { token, data } }), undefined);
  for (const wrong of [
    { data: { count: 1 } },
    { data: { 'google.id': '1' } },
    { notification: { body: 'é'.repeat(2100) } },
    { notification: { sound: 'default' } },
    { android: { priority: 'urgent' } },
    { topic: 'both' },
    { token: undefined },
  ]) {
    assert.ok(findViolation({ message: { token, ...wrong } }), JSON.stringify(wrong));
  }
});
