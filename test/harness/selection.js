// CI runs the core acceptance scenarios on all three targets, and the others on one. CHECKS says which to run here.
import { readFileSync } from 'node:fs';

const ACCEPTANCE = /test[\\/]acceptance[\\/]/;
const CHECKS = process.env.CHECKS ?? 'all';
if (!['all', 'core', 'others'].includes(CHECKS)) throw new Error('CHECKS must be all, core or others.');

/** One of the twelve numbered checks, or a scenario that asks which device it runs on. */
const isCore = (source) => /\bcheck \d+:|\.(platform|device)\b/.test(source);

/** Read from the file, because under Jest the function's own text is only Babel's wrapper. */
const sourceOf = (file, title) =>
  readFileSync(file, 'utf8')
    .split(/^\s*check\(/m)
    .find((part) => part.includes(title)) ?? title;

/** A check outside test/acceptance has only one place to run, so it is never left out. */
export const isChosen = (file, title) =>
  CHECKS === 'all' || !ACCEPTANCE.test(file) || isCore(sourceOf(file, title)) === (CHECKS === 'core');

/** Spares a run of the core scenarios from loading a file that has none. */
export const holdsCore = (file) => !ACCEPTANCE.test(file) || isCore(readFileSync(file, 'utf8'));
