import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepWorker, runInWorker } from './worker.js';

const task = (body, ...args) => ({
  module: `data:text/javascript,${encodeURIComponent(`export async function work(input) { ${body} }`)}`,
  name: 'work',
  args,
});

test('the result, or the error, comes back', async () => {
  assert.equal(await runInWorker(task('return input * 2', 21)), 42);
  await assert.rejects(runInWorker(task('throw new RangeError("no")')), { name: 'RangeError', message: 'no' });
});

test('endless or greedy work is stopped', async () => {
  await assert.rejects(runInWorker(task('for (;;);'), { seconds: 0.2 }), { limit: 'time' });
  const greedy = task('const kept = []; for (;;) kept.push(new Array(1000).fill({}));');
  await assert.rejects(runInWorker(greedy, { heapMb: 16 }), { limit: 'memory' });
});

test('two run at once, twenty wait and the next is refused', async () => {
  const running = new Int32Array(new SharedArrayBuffer(4));
  const counted = task(
    `const others = Atomics.add(input, 0, 1);
    await new Promise((resolve) => setTimeout(resolve, 20));
    Atomics.sub(input, 0, 1);
    return others;`,
    running,
  );
  const results = await Promise.allSettled(Array.from({ length: 23 }, () => runInWorker(counted)));
  assert.equal(results.pop().reason.limit, 'busy');
  assert.ok(results.every(({ value }) => value < 2));
});

test('long lists cross whole and in order, wherever they lie', async () => {
  const list = Array.from({ length: 1234 }, (_, n) => ({ n, at: new Date(n), none: undefined }));
  const input = { list, accounts: [{ lines: list }, null], bytes: new Uint8Array([1, 2]) };
  assert.deepEqual(await runInWorker(task('return input', input)), input);
});

test('a kept worker outlives an error, and is replaced if it ends', async () => {
  const kept = keepWorker(task('globalThis.calls ??= 0; eval(input); return ++globalThis.calls;').module);
  const release = kept.hold();
  assert.equal(await kept.call('work'), 1);
  await assert.rejects(kept.call('work', 'throw new RangeError("no")'), { name: 'RangeError' });
  assert.equal(await kept.call('work'), 2);
  await assert.rejects(kept.call('work', 'process.exit()'), /ended with no result/);
  assert.equal(await kept.call('work'), 1);
  release();
});
