/** @import { Seed } from './index.js' */

/** @type {Seed} */
export async function seed() {}
