/** The key of `lot.shares`. The others (lift, heating) are named by the firm, in `lot.keys`. */
export const GENERAL_KEY = 'general';

/**
 * Splits an amount by tantièmes with the largest remainders, the earlier lot winning a tie, so that the parts add up
 * to the total.
 * @param {number} totalCents
 * @param {number[]} shares
 * @returns {number[]} Cents, in the order of `shares`.
 */
export function splitByShares(totalCents, shares) {
  if (![totalCents, ...shares].every((value) => Number.isSafeInteger(value) && value >= 0)) {
    throw new RangeError('The amount and the shares must be whole numbers, zero or more.');
  }
  // An amount times a share can pass 2^53.
  const totalShares = shares.reduce((sum, share) => sum + BigInt(share), 0n);
  if (totalShares === 0n) throw new RangeError('An amount cannot be split when no lot has shares.');

  const parts = shares.map((share) => {
    const product = BigInt(totalCents) * BigInt(share);
    return { cents: Number(product / totalShares), remainder: product % totalShares };
  });
  const centsLeft = parts.reduce((left, part) => left - part.cents, totalCents);
  const byRemainder = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of byRemainder.slice(0, centsLeft)) part.cents += 1;
  return parts.map((part) => part.cents);
}
