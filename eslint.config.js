import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'test/**'];
const NODE_CODE = ['server/**', 'demo/**', 'bench/**', 'scripts/**', 'test/**', '*.config.js', 'domain/**/*.test.js'];

/** A feature may import the `index.js` of those before it, and nothing else of theirs. So there is no circle. */
const FEATURES = [
  'notifications',
  'operations',
  'buildings',
  'tenants',
  'documents',
  'news',
  'meetings',
  'incidents',
  'users',
  'money',
  'owners',
  'removals',
  'imports',
  'bank',
  'handOver',
  'privacy',
  'reminders',
  'home',
];

const APP_LAYERS = ['utils', 'redux', 'components', 'pages', 'routes'];
const SERVER_BASE = 'domain/|server/(?!cli/|features/)';

/** Imports run one way. For each set of files, what it may import from the root; the last match holds. */
const ALLOWED_IMPORTS = {
  'domain/**': 'domain/',
  ...Object.fromEntries(
    APP_LAYERS.map((layer, rank) => [`src/${layer}/**`, `domain/|src/(${APP_LAYERS.slice(0, rank + 1).join('|')})/`]),
  ),
  'server/**': 'domain/|server/(?!cli/)',
  'server/cli/**': 'domain/|server/',
  'server/cli/demo.js': 'domain/|server/|demo/',
  'server/http/**': SERVER_BASE,
  'server/{db,gateways}/**': 'domain/|server/(?!cli/|features/|http/)',
  'server/features/*/**': SERVER_BASE,
  ...Object.fromEntries(
    FEATURES.map((feature, rank) => [
      `server/features/${feature}/**`,
      `${SERVER_BASE}|server/features/(${feature}/|(${FEATURES.slice(0, rank).join('|')})/index\\.js)`,
    ]),
  ),
  'demo/**': 'domain/|server/|demo/',
};

const NO_CLIMBING = {
  regex: '^\\.\\./(?!.*(node_modules/|App\\.js))',
  message: 'Import from the root, as in #domain/money.js.',
};
const NOT_IN_PAGES = [
  { name: 'react-native', importNames: ['Platform', 'Alert'], message: 'Use an adapter or a Sheet.' },
];

const importRules = Object.entries(ALLOWED_IMPORTS).map(([files, allowed]) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: files === 'src/pages/**' ? NOT_IN_PAGES : [],
        patterns: [
          NO_CLIMBING,
          { regex: `^#(?!${allowed})`, message: 'Imports run one way: see docs/architecture.md.' },
        ],
      },
    ],
  },
}));

/** These sit beside folders that they may not import, which `./` would reach unseen. */
const besideTheCommand = {
  files: ['server/*.js'],
  rules: { 'no-restricted-syntax': ['error', 'ImportDeclaration[source.value=/^\\.\\Wcli/]'] },
};

/** There is no React in these, and its rules took a quarter of their time. */
const withoutReact = {
  files: ['{bench,demo,domain,server}/**'],
  rules: Object.fromEntries(
    expo
      .flatMap(({ rules = {} }) => Object.keys(rules))
      .filter((name) => name.startsWith('react'))
      .map((name) => [name, 'off']),
  ),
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
      'no-restricted-imports': ['error', { patterns: [NO_CLIMBING] }],
      // The type checker resolves every import, and knows package exports that this plugin does not.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...importRules,
  besideTheCommand,
  withoutReact,
  { files: NODE_CODE, languageOptions: { globals: globals.node } },
  { files: ['src/**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
