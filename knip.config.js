// `npm run unused` finds dead files, exports and dependencies. Named here is only what no import shows.
export default {
  entry: [
    '**/*.test.js',
    // Their folders are read.
    'server/db/migrations/*.js',
    'bench/features/*.js',
    'test/{access,screens}/*.js',
    'test/jest/mocks/**',
    // Named by Jest's configuration and the web build's.
    'test/jest/{*.config.js,*.cjs,check.js,setup.js}',
    'scripts/web/svg.js',
    // Service workers, registered by their address.
    'public/*-worker.js',
    // Run by the benchmark, by the test runner, and by hand.
    'bench/quietServer.js',
    'scripts/runBatch.js',
    'scripts/drawIcons.js',
  ],
  // This plugin would report the packages that jest-expo's preset maps and the app never imports.
  jest: false,
  // Fonts and type definitions that are read by path, and a Babel plugin named by a string.
  ignoreDependencies: [
    'dejavu-fonts-ttf',
    '@expo-google-fonts/noto-sans-sc',
    '@rocket.chat/rest-typings',
    'babel-plugin-dynamic-import-node',
    // What sharp depends on, pinned here because it cannot be bundled.
    '@img/colour',
    'detect-libc',
    'semver',
  ],
  ignoreBinaries: ['glewlwyd', 'sqlite3'],
  ignoreExportsUsedInFile: { interface: true },
  // The privacy feature calls these through a list of namespaces.
  ignoreIssues: { 'server/features/**/personalData.js': ['exports'] },
};
