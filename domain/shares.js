/** The key of `lot.shares`. The others (lift, heating) are named by the firm, in `lot.keys`. */
export const GENERAL_KEY = 'general';

export const SHARE_DECIMALS = 4;
const UNITS_PER_SHARE = 10 ** SHARE_DECIMALS;

/** @param {number} shares */
export const hasTooManyDecimals = (shares) => Number(shares.toFixed(SHARE_DECIMALS)) !== shares;

/**
 * Shares as a whole number of their smallest part, in which sums and products are exact.
 * @param {number} shares
 */
function toUnits(shares) {
  if (!(shares >= 0 && shares <= Number.MAX_SAFE_INTEGER) || (shares % 1 > 0 && hasTooManyDecimals(shares))) {
    throw new RangeError(`Shares must be zero or more, with at most ${SHARE_DECIMALS} decimals.`);
  }
  return BigInt(Math.trunc(shares)) * BigInt(UNITS_PER_SHARE) + BigInt(Math.round((shares % 1) * UNITS_PER_SHARE));
}

const add = (/** @type {bigint[]} */ units) => units.reduce((sum, unit) => sum + unit, 0n);

/**
 * 0.1 and 0.2 make 0.3.
 * @param {number[]} shares
 */
export const sumShares = (shares) => Number(add(shares.map(toUnits))) / UNITS_PER_SHARE;

/**
 * With all their decimals, and no zero after the last: 245,5.
 * @param {number} shares
 * @param {string} locale
 */
export const formatSharesIn = (shares, locale) =>
  shares.toLocaleString(locale, { maximumFractionDigits: SHARE_DECIMALS });

/**
 * Splits an amount by tantièmes with the largest remainders, the earlier lot winning a tie, so that the parts add up
 * to the total.
 * @param {number} totalCents
 * @param {number[]} shares
 * @returns {number[]} Cents, in the order of `shares`.
 */
export function splitByShares(totalCents, shares) {
  if (!Number.isSafeInteger(totalCents) || totalCents < 0) {
    throw new RangeError('The amount must be a whole number, zero or more.');
  }
  const units = shares.map(toUnits);
  const totalShares = add(units);
  if (totalShares === 0n) throw new RangeError('An amount cannot be split when no lot has shares.');

  const parts = units.map((share) => {
    const product = BigInt(totalCents) * share;
    return { cents: Number(product / totalShares), remainder: product % totalShares };
  });
  const centsLeft = parts.reduce((left, part) => left - part.cents, totalCents);
  const byRemainder = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of byRemainder.slice(0, centsLeft)) part.cents += 1;
  return parts.map((part) => part.cents);
}
