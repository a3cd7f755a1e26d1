import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const rootDir = fileURLToPath(new URL('../..', import.meta.url));
const mocksDir = join(rootDir, 'test/jest/mocks');

/** Packages that ship code which Node cannot run as it is. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  'immer',
  'react-redux',
  '@stripe',
  'lucide-react-native',
];

/** mocks/NAME.js stands for the package NAME, whose native side needs a phone. */
const deviceMocks = readdirSync(mocksDir, { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => [`^${file.slice(0, -3).replaceAll(sep, '/')}$`, join(mocksDir, file)]);

function project(platform, patterns) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [scripts, [, { caller }]] = Object.entries(preset.transform).find(([, use]) => use[0] === 'babel-jest');
  const babel = ['<rootDir>/test/jest/transformer.cjs', { caller }];
  return {
    ...preset,
    rootDir,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: patterns.map((pattern) => `<rootDir>/${pattern}`),
    testEnvironment: '<rootDir>/test/jest/environment.cjs',
    runtime: join(rootDir, 'test/jest/runtime.cjs'),
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    transform: { ...preset.transform, [scripts]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '/harness/check\\.js$': '<rootDir>/test/jest/check.js',
      '^#(.*)$': '<rootDir>/$1',
      ...Object.fromEntries(deviceMocks),
      ...preset.moduleNameMapper,
    },
  };
}

/** Runs the matching tests twice, under jest-expo's ios and android presets. */
export const onBothPhones = (patterns) => ({
  rootDir,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => project(platform, patterns)),
});
