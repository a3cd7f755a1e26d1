// npm runs this before packing and when installing from a git URL, so that the package holds the web app.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildWebIfStale, installIfMissing, ROOT } from './bootstrap.js';

if (process.env.npm_command === 'pack') installIfMissing();
// A checkout installed with --omit=dev has nothing to build with.
if (existsSync(join(ROOT, 'node_modules/expo'))) buildWebIfStale();
