import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPhone, parsePhone } from './phone.js';

test('numbers are read as people type them', () => {
  const typed = {
    '06 12 34 56 78': '+33612345678',
    '06.12.34.56.78': '+33612345678',
    '+33 (0)6 12 34 56 78': '+33612345678',
    '(+33) 6 12 34 56 78': '+33612345678',
    '0033 6 12 34 56 78': '+33612345678',
    '\u202a06\u00a012\u00a034\u00a056\u00a078\u202c': '+33612345678',
    '+44 20 7946 0958': '+442079460958',
    '0590 27 12 34': '+590590271234',
    '0692 12 34 56': '+262692123456',
    '0269 61 12 34': '+262269611234',
    '0806 12 34 56': '+33806123456',
  };
  for (const [text, number] of Object.entries(typed)) assert.equal(parsePhone(text), number, text);
});

test('what is no number is refused', () => {
  for (const text of [
    '',
    '12',
    '06 12 34 56 7',
    'appeler le 06 12 34 56 78',
    '06 12 34 56 78 ext. 2',
    '+999 1234567',
  ]) {
    assert.equal(parsePhone(text), null, text);
  }
});

test('a number shown in a form is saved back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100_000_000, max: 999_999_999 }), (digits) => {
      const number = parsePhone(`0${digits}`);
      fc.pre(number !== null);
      assert.equal(parsePhone(formatPhone(number)), number);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
