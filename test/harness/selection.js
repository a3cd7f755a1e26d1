// CI runs the core scenarios on every target, and the others on one. CHECKS says which to run here.
import { readFileSync } from 'node:fs';

const CHECKS = process.env.CHECKS ?? 'all';
if (!['all', 'core', 'others'].includes(CHECKS)) throw new Error('CHECKS must be all, core or others.');

const CHECK_CALL = /^\s*check\(/m;
/** Chromium is the only target of these, so none is ever left out. */
const BROWSER_ONLY = /test[\\/]browser[\\/]/;

/** One of the twelve numbered checks, or a scenario that looks at the device it runs on. */
const isCore = (source) => /\bcheck \d+:|\.(platform|device)\b|\bpushDevice\b/.test(source);
const isWanted = (source) => CHECKS === 'all' || isCore(source) === (CHECKS === 'core');

/** Read from the file, because under Jest a function's own text is only Babel's wrapper. */
const scenariosIn = (file) => readFileSync(file, 'utf8').split(CHECK_CALL).slice(1);

/** A scenario with a computed title is not found in its file, and counts by its title alone. */
export const isChosen = (file, title) =>
  BROWSER_ONLY.test(file) || isWanted(scenariosIn(file).find((source) => source.includes(title)) ?? title);

/** Spares a run of the core scenarios from loading a file that has only others. */
export const holdsCore = (file) => {
  const source = readFileSync(file, 'utf8');
  return BROWSER_ONLY.test(file) || isCore(source) || !CHECK_CALL.test(source) || /^\s*(test|describe)\b/m.test(source);
};

export const holdsScenarios = (file) => readFileSync(file, 'utf8').includes('/harness/check.js');
