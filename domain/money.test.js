import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, MAX_AMOUNT_CENTS, parseAmount } from './money.js';

test('amounts are read as people type them', () => {
  const typed = {
    '1 234,56': 123456,
    '1234.56 €': 123456,
    '1\u202f234,56\u00a0€': 123456,
    '1.234,56': 123456,
    '€1,234.56': 123456,
    ' 450 ': 45000,
    '450 euros': 45000,
    '450,5 EUR': 45050,
    '0,07': 7,
    19.99: 1999,
  };
  for (const [text, cents] of Object.entries(typed)) assert.equal(parseAmount(text), cents, text);
});

test('what is ambiguous or no amount is refused', () => {
  for (const text of ['1.234', '1,234', '12 34', '', '€', '-5', '1e3', '4,5,6', '10 $', '9'.repeat(30)]) {
    assert.equal(parseAmount(text), null, text);
  }
});

test('any amount shown in either language reads back to the cent', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), fc.constantFrom('fr', 'en'), (cents, locale) => {
      assert.equal(parseAmount(formatMoney(cents, locale)), cents);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
