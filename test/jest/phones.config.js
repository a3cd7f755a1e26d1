// The app's tests in `npm test`: those in src/, and the acceptance checks that are about the phones.
import { readFileSync } from 'node:fs';
import { findTests } from '#scripts/suites.js';
import { isAboutPhones } from './aboutPhones.js';
import { onBothPhones } from './projects.js';

const acceptance = findTests(['test/acceptance']).filter((file) => isAboutPhones(readFileSync(file, 'utf8')));

export default onBothPhones(['src/**/*.test.js', ...acceptance], { leavesOthersToChromium: true });
