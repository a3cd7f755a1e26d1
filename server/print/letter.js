// A letter is noted down here, block by block, and drawn in a thread of its own as its file is read.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { keepWorker } from '#server/worker.js';
import { loadLetterhead } from './letterhead.js';

/** @import { Blocks, Options } from './layout.js' */
/** @import { Letterhead } from './letterhead.js' */
/** @import { Step } from './press.js' */

/** @type {(keyof Blocks)[]} */
const BLOCK_NAMES = [
  'addPage',
  'plate',
  'poster',
  'section',
  'paragraph',
  'smallPrint',
  'facts',
  'howToPay',
  'table',
  'totals',
];
/** Letters take turns, so that a receipt does not wait for a pile of notices. */
const STEPS_PER_TURN = 20;

const press = keepWorker(import.meta.resolve('./press.js'));

/**
 * Starts an A4 PDF on the firm's letterhead. Add pages and blocks to it, then `finish()` it into a stream.
 * @param {Parameters<typeof loadLetterhead>[0]} portal
 * @param {Options} options
 */
export const createLetter = async (portal, options) => createLetterOn(await loadLetterhead(portal), options);

/**
 * @param {Letterhead} letterhead
 * @param {Options} options
 */
export function createLetterOn(letterhead, options) {
  const id = randomUUID();
  /** @type {Step[]} */
  const steps = [];
  const note =
    (/** @type {keyof Blocks} */ name) =>
    (/** @type {unknown[]} */ ...args) =>
      void steps.push([name, args]);

  async function* drawFullTurns() {
    while (steps.length >= STEPS_PER_TURN) yield press.call('draw', id, steps.splice(0, STEPS_PER_TURN));
  }

  /** @type {<Item>(items: AsyncIterable<Item> | Item[], write?: (item: Item) => unknown) => AsyncGenerator<Uint8Array>} */
  async function* draw(items, write) {
    const release = press.hold();
    try {
      await press.call('open', id, letterhead, options);
      yield* drawFullTurns();
      for await (const item of items) {
        await write?.(item);
        yield* drawFullTurns();
      }
      yield press.call('finish', id, steps);
    } finally {
      await press.call('forget', id).finally(release);
    }
  }

  return {
    .../** @type {Blocks} */ (
      /** @type {unknown} */ (Object.fromEntries(BLOCK_NAMES.map((name) => [name, note(name)])))
    ),

    /**
     * A long run of pages is written only as fast as the file is taken, and stops if its reader leaves.
     * @template Item
     * @param {AsyncIterable<Item> | Item[]} [items]
     * @param {(item: Item) => unknown} [write] Adds an item's blocks.
     */
    finish: (items = [], write = undefined) => Readable.from(draw(items, write), { objectMode: false }),
  };
}

/** @typedef {ReturnType<typeof createLetterOn>} Letter */
