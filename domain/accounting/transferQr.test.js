import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { drawTransferQr, transferPayload } from './transferQr.js';

const TRANSFER = { accountHolder: 'SDC Les Érables', iban: 'FR7630006000011234567890189', reference: 'CP10000106' };

test('the fields of a transfer come in the order of EPC069-12, with nothing after the last', () => {
  assert.equal(
    transferPayload({ ...TRANSFER, amountCents: 77_064 }),
    'BCD\n002\n1\nSCT\n\nSDC Les Érables\nFR7630006000011234567890189\nEUR770.64\n\n\nCP10000106',
  );
  assert.equal(transferPayload({ ...TRANSFER, amountCents: 0 }).split('\n')[7], '');
});

test('there is no code without an exact name, or for an account that needs a BIC', () => {
  for (const change of [
    { accountHolder: null },
    { accountHolder: ' ' },
    { accountHolder: 'A'.repeat(71) },
    { iban: null },
    { iban: 'CH9300762011623852957' },
  ]) {
    assert.equal(drawTransferQr({ ...TRANSFER, ...change }), null);
  }
});

test('no name moves the IBAN or the amount, and no code is larger than version 13', () => {
  const names = fc.string({ unit: fc.constantFrom('a', 'é', '王', '😀', '\n', '\r'), maxLength: 70, size: 'max' });
  fc.assert(
    fc.property(names, fc.integer({ min: 1, max: 99_999_999_999 }), (name, amountCents) => {
      const transfer = { ...TRANSFER, accountHolder: `S${name}`, amountCents };
      const fields = transferPayload(transfer)?.split('\n');
      fc.pre(fields !== undefined);
      assert.deepEqual([fields.length, fields[6]], [11, TRANSFER.iban]);
      assert.equal(Number(fields[7].replace(/^EUR(\d+)\.(\d\d)$/, '$1$2')), amountCents);
      assert.ok(drawTransferQr(transfer).side <= 69 + 8);
    }),
    { seed: 14, numRuns: 60 },
  );
});
