// `npm test`: every check that needs no service and no browser.
import { installIfMissing, runStep } from './bootstrap.js';

const STEPS = {
  lint: 'Lint and formatting',
  types: 'Types',
  'test:server': 'Domain and server tests',
  'test:app': 'App tests, under the ios and android presets',
  'test:acceptance': 'Acceptance checks, under the ios and android presets',
};

installIfMissing();
for (const [script, title] of Object.entries(STEPS)) runStep(title, 'npm', ['run', '--silent', script]);
console.log('\nAll passed.');
