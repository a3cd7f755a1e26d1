import { onBothPhones } from './projects.js';

export default onBothPhones(['src/**/*.test.js']);
