// `npm start`: from a fresh clone to a running demo. Arguments go to `copro demo`.
import { buildWebIfStale, installIfMissing } from './bootstrap.js';

installIfMissing();
buildWebIfStale();

// In this same process, so that stopping it stops everything.
process.argv.splice(2, 0, 'demo');
await import('#server/cli/copro.js');
