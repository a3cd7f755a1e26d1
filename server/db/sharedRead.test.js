import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { startTestPortal } from '#test/support/portal.js';
import { createSharedRead } from './sharedRead.js';

const t = await startTestPortal();
after(() => t.stop());

const readDouble = createSharedRead(t.portal, (key) => sql`select ${key}::int * 2 as double`);

test('reads that arrive while others run each get their own row', async () => {
  const reads = [];
  for (let key = 0; key < 50; key += 1) {
    reads.push(readDouble(String(key)));
    await nextTurn();
  }
  (await Promise.all(reads)).forEach(({ double }, key) => assert.equal(double, key * 2));
});

test('failed reads hold up no later one', async () => {
  for (let count = 0; count < 5; count += 1) await assert.rejects(readDouble('none'), /invalid input/);
  assert.equal((await readDouble('21')).double, 42);
});
