import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatSharesIn, splitByShares, sumShares } from './shares.js';

test('the earlier lot wins a tie, and the largest remainder wins otherwise', () => {
  assert.deepEqual(splitByShares(10000, [1, 1, 1]), [3334, 3333, 3333]);
  assert.deepEqual(splitByShares(2, [0, 1, 1, 1]), [0, 1, 1, 0]);
  assert.deepEqual(splitByShares(100, [1, 2]), [33, 67]);
});

test('what cannot be split is refused', () => {
  for (const [total, shares] of [
    [100, []],
    [100, [0, 0]],
    [1.5, [1]],
    [-1, [1]],
    [100, [2, -1]],
    [100, [0.00005]],
    [100, [NaN]],
  ]) {
    assert.throws(() => splitByShares(total, shares), RangeError);
  }
});

test('parts add up to the total, each is within a cent of exact, and zero shares pay nothing', () => {
  const share = fc.oneof(fc.constant(0), fc.nat(1000), fc.nat(2 ** 31 - 1));
  const lots = fc.array(share, { minLength: 1, maxLength: 3000, size: 'max' }).filter((shares) => shares.some(Boolean));
  fc.assert(
    fc.property(fc.oneof(fc.nat(1000), fc.maxSafeNat()), lots, (total, shares) => {
      const parts = splitByShares(total, shares).map(BigInt);
      const add = (values) => values.reduce((sum, value) => sum + BigInt(value), 0n);
      const totalShares = add(shares);
      assert.equal(add(parts), BigInt(total));
      parts.forEach((part, index) => {
        const gap = part * totalShares - BigInt(total) * BigInt(shares[index]);
        assert.ok(gap > -totalShares && gap < totalShares);
        if (shares[index] === 0) assert.equal(part, 0n);
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('shares with decimals split and add up exactly as the same shares ten thousand times larger', () => {
  const lots = fc
    .array(
      fc.oneof(
        fc.nat(30_000),
        fc.maxSafeNat().map((n) => n % 10 ** 12),
      ),
      { minLength: 1, maxLength: 200 },
    )
    .filter((units) => units.some(Boolean));
  const written = (units) => Number(`${units}e-4`);
  fc.assert(
    fc.property(fc.oneof(fc.nat(1000), fc.maxSafeNat()), lots, (total, units) => {
      const shares = units.map(written);
      assert.deepEqual(splitByShares(total, shares), splitByShares(total, units));
      assert.equal(sumShares(shares), written(units.reduce((sum, unit) => sum + unit)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('shares are shown with the decimals that they have', () => {
  assert.deepEqual(
    [245.5, 12.0625, 760].map((shares) => formatSharesIn(shares, 'fr')),
    ['245,5', '12,0625', '760'],
  );
});
