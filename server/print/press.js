// The printing thread's side of letter.js, which calls these by name.
import { once } from 'node:events';
import { createLayout } from './layout.js';

/** @typedef {[name: keyof import('./layout.js').Blocks, args: unknown[]]} Step */

/** @type {Map<string, ReturnType<typeof createLayout> & { written: Buffer[] }>} */
const letters = new Map();

/** @param {string} id */
function letterOf(id) {
  const letter = letters.get(id);
  if (!letter) throw new Error('The letter was lost with the thread that printed it.');
  return letter;
}

/** @public @param {string} id @param {Parameters<typeof createLayout>} start */
export function open(id, ...start) {
  const layout = createLayout(...start);
  /** @type {Buffer[]} */
  const written = [];
  layout.pdf.on('data', (bytes) => written.push(bytes));
  letters.set(id, { ...layout, written });
}

/**
 * @public
 * @param {string} id
 * @param {Step[]} steps
 * @returns {Buffer} What the file has gained since the last call.
 */
export function draw(id, steps) {
  const { blocks, written } = letterOf(id);
  for (const [name, args] of steps) Reflect.apply(blocks[name], blocks, args);
  return Buffer.concat(written.splice(0));
}

/** @public @param {string} id @param {Step[]} steps */
export async function finish(id, steps) {
  const { pdf, written } = letterOf(id);
  const drawn = draw(id, steps);
  const ended = once(pdf, 'end');
  pdf.end();
  await ended;
  return Buffer.concat([drawn, ...written]);
}

/** @public @param {string} id */
export const forget = (id) => letters.delete(id);
