import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { doubtfulMarkOf, parseFigure, writeFigure } from './figures.js';

test('"1.000" is neither 1 nor 1000 until something says which', () => {
  for (const text of ['1.000', '1,000', ' 245,125 '])
    assert.deepEqual([parseFigure(text), !!doubtfulMarkOf(text)], [NaN, true]);
  assert.deepEqual([parseFigure('1.000', 'thousands'), parseFigure('1.000', 'decimals')], [1000, 1]);
});

test('other figures read one way, or not at all', () => {
  const read = (texts) => texts.map((text) => parseFigure(text));
  assert.deepEqual(read(['1 000', '1.000,00', '1.000.000', '0,125', '1000.125']), [1000, 1000, 1e6, 0.125, 1000.125]);
  assert.deepEqual(read(['', '12 34', '0x10', '1,2,3', 'Infinity']), Array(5).fill(NaN));
});

test('what a form shows is read back as it was', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(1, 1000, 10_000), fc.constantFrom('fr', 'en'), (units, scale, language) => {
      for (const figure of [units / scale, (units % 1_000_000) / scale])
        assert.equal(parseFigure(writeFigure(figure, language)), figure);
    }),
    { seed: 1 },
  );
});
