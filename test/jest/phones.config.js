// The app's tests in `npm test`: those in src/, and the core acceptance scenarios.
import { findTests } from '#scripts/suites.js';
import { holdsCore } from '#test/harness/selection.js';
import { onBothPhones } from './projects.js';

process.env.CHECKS = 'core';

export default onBothPhones(['src/**/*.test.js', ...findTests(['test/acceptance']).filter(holdsCore)]);
