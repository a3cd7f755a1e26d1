import { onBothPhones } from './projects.js';

export default { ...onBothPhones(['test/acceptance/**/*.test.js']), verbose: true };
