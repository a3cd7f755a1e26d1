import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findReferences, statusesLeadingTo, transferReference } from './calls.js';

test('a transfer reference fits a SEPA transfer, and leads back to its calls however the bank rewrites it', () => {
  const rewrite = fc.constantFrom(
    (text) => text,
    (text) => text.toLowerCase(),
    (text) => text.replace(/[- ]/g, ''),
  );
  const property = fc.property(fc.array(fc.uuid(), { minLength: 1, maxLength: 500 }), rewrite, (ids, asPrinted) => {
    const reference = transferReference(ids);
    assert.ok(reference.length <= 140);
    assert.deepEqual(
      findReferences(`VIR SEPA ${asPrinted(reference)}`),
      ids.slice(0, 10).map((id) => id.slice(-8)),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a decline never undoes a payment, and a withdrawn call stays withdrawn', () => {
  assert.deepEqual(statusesLeadingTo('failed'), ['processing', 'failed']);
  for (const status of ['open', 'processing', 'paid']) assert.ok(!statusesLeadingTo(status).includes('cancelled'));
});
