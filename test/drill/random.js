import { createHash } from 'node:crypto';

/** A seeded sequence of its own for each name, so that one actor's choices do not depend on another's pace. */
export function createRandom(seed, name) {
  let draws = 0;
  const next = () =>
    createHash('sha256')
      .update(`${seed} ${name} ${(draws += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  return { between, pick: (choices) => choices[between(0, choices.length - 1)] };
}
