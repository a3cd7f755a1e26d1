import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from './log.js';

function logged(...args) {
  let line = '';
  createLog({ logLevel: 'info' }, { write: (text) => (line += text) }).error(...args);
  return line;
}

for (const [message, secret] of [
  ['550 <zoe.martin@example.com> is unknown', 'zoe.martin'],
  ['No answer from smtps://portal:hunter2@mail.example.com', 'hunter2'],
  ['GET https://id.example.com/token?code=abc123 failed', 'abc123'],
  ['Invalid API Key provided: sk_live_51HxyzABCDEFGHIJKLMNOPQRSTUV', 'sk_live'],
  ['Cannot text 06 12 34 56 78', '34 56'],
  ['invalid input syntax for type date: "Zoé Martin"', 'Martin'],
]) {
  test(`the log drops ${secret} from "${message}"`, () => {
    const err = new Error('outer', { cause: new Error(message) });
    for (const line of [logged({ err }, 'failed'), logged(err.cause), logged(message)]) {
      assert.ok(!line.includes(secret), line);
    }
  });
}

test('an error keeps its kind, code, place and ids, and loses the row that came with it', () => {
  const id = '0b5c2a52-6f0e-4d57-9a35-0123456789ab';
  const err = Object.assign(new TypeError(`Call ${id} exists`), { code: '23505', detail: 'Key (name)=(Zoé)' });
  const entry = JSON.parse(logged({ err }, 'failed'));
  const { stack, ...rest } = entry.err;
  assert.deepEqual(rest, { type: 'TypeError', message: `Call ${id} exists`, code: '23505' });
  assert.match(stack, /log\.test\.js/);
  assert.equal(entry.level, 'error');
});
