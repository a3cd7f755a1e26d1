import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'test/**'];
const NODE_CODE = ['server/**', 'demo/**', 'bench/**', 'scripts/**', 'test/**', '*.config.js', 'domain/**/*.test.js'];

/** Imports run one way: each folder names the folders that it may not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['src', 'server', 'demo', 'bench', 'test'],
  src: ['server', 'demo', 'bench', 'test'],
  'src/pages': ['src/routes'],
  'src/components': ['src/routes', 'src/pages'],
  'src/redux': ['src/routes', 'src/pages', 'src/components'],
  'src/utils': ['src/routes', 'src/pages', 'src/components', 'src/redux'],
  server: ['src', 'bench', 'test'],
  'server/!(cli)/**': ['demo', 'server/cli'],
  'server/*.js': ['demo', 'server/cli'],
  'server/cli/!(demo).js': ['demo'],
  'server/http': ['server/features'],
  'server/gateways': ['server/features', 'server/http'],
  'server/db': ['server/features', 'server/http'],
  demo: ['src', 'bench', 'test'],
};

export default defineConfig([
  { ignores: ['dist/', 'data/', 'android/', 'ios/', '.expo/', '.cache/', 'screenshots/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-shadow': 'error',
      'prefer-const': 'error',
      // The type checker resolves every import, and knows package exports that this plugin does not.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['src/pages/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Platform', 'Alert'], message: 'Use an adapter or a Sheet.' },
      ],
    },
  },
  { files: NODE_CODE, languageOptions: { globals: globals.node } },
  { files: ['src/**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
