import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { callReference, findReferences, statusesLeadingTo } from './calls.js';

test('references lead back to their calls however the bank rewrites them', () => {
  const rewrite = fc.constantFrom(
    (text) => text,
    (text) => text.toLowerCase(),
    (text) => text.replace(/[- ]/g, ''),
  );
  const property = fc.property(fc.array(fc.uuid(), { minLength: 1, maxLength: 10 }), rewrite, (ids, asPrinted) => {
    const reference = ids.map(callReference).join(' ');
    assert.deepEqual(
      findReferences(`VIR SEPA ${asPrinted(reference)}`),
      ids.map((id) => id.slice(-8)),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a decline never undoes a payment, and a withdrawn call stays withdrawn', () => {
  assert.deepEqual(statusesLeadingTo('failed'), ['processing', 'failed']);
  for (const status of ['open', 'processing', 'paid']) assert.ok(!statusesLeadingTo(status).includes('cancelled'));
});
