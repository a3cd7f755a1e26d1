// The app's unit tests and core scenarios, which `npm test` runs. CHECKS chooses other scenarios.
import { findTests } from '#scripts/suites.js';
import { holdsCore, holdsScenarios } from '#test/harness/selection.js';
import { onBothPhones } from './projects.js';

process.env.CHECKS ??= 'core';
const isNeeded = process.env.CHECKS === 'core' ? holdsCore : holdsScenarios;

export default onBothPhones(findTests(['src', 'test/acceptance']).filter(isNeeded));
