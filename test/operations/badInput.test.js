// Seeded bad input to every route of the OpenAPI document, starting from its valid request in test/access/.
// For a deeper search: BAD_INPUT_SEED=7 BAD_INPUT_PER_PLACE=100 node --test test/operations/badInput.test.js
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import pino from 'pino';
import { cases, send } from '#test/support/accessCases.js';
import { startTestPortal } from '#test/support/portal.js';
import { generateSpoilers } from './badInput.js';

const DEPTH = { seed: Number(process.env.BAD_INPUT_SEED ?? 1), perPlace: Number(process.env.BAD_INPUT_PER_PLACE ?? 5) };
const HANG_MS = 120_000;

let lastError;
const log = pino({ level: 'error' }, { write: (line) => (lastError = JSON.parse(line).err?.message) });
const t = await startTestPortal({ log });
after(() => t.stop());
const { paths } = await t.nobody.ok.get('/openapi.json');

async function prepare({ allow, request }) {
  const owner = await t.createOwner();
  const caller = { staff: t.staff, public: t.nobody, proof: t.nobody }[allow] ?? owner;
  return { caller, valid: await request({ ...t, owner, lot: owner.lot, caller }) };
}

for (const [template, operations] of Object.entries(paths)) {
  for (const [verb, operation] of Object.entries(operations)) {
    const method = verb.toUpperCase();
    const route = `${method} ${template}`;

    test(`bad input: ${route}`, { timeout: HANG_MS }, async () => {
      assert.ok(cases[route], `Add a case for ${route} in test/access/.`);
      let { caller, valid } = await prepare(cases[route]);
      const failures = [];
      for (const spoil of generateSpoilers({ method, template, operation, valid }, DEPTH)) {
        const request = spoil(valid);
        const { status } = await send(caller, method, request);
        if (status >= 500) {
          failures.push(
            `${status} ${lastError}: ${inspect(request, { depth: 4, maxStringLength: 200, maxArrayLength: 3 })}`,
          );
        }
        // An earlier success may have used the record up, and a refusal for that would test nothing.
        const isUsedUp = method !== 'GET' && (status === 409 || (status < 300 && method === 'DELETE'));
        if (isUsedUp) ({ caller, valid } = await prepare(cases[route]));
      }
      assert.ok(failures.length === 0, failures.slice(0, 3).join('\n'));
    });
  }
}

test('what was accepted breaks no job', { timeout: HANG_MS }, async () => {
  const failures = await t.drain();
  assert.deepEqual([...new Set(failures.map(({ name, error }) => `${name}: ${error.message}`))], []);
});
