import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'rolldown';
import { ROOT } from '#scripts/bootstrap.js';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

/** A module goes, with all that it imports, into the first of these that names it. */
const CHUNKS = [
  { name: 'start', tags: /** @type {['$initial']} */ (['$initial']) },
  { name: 'home', test: /[\\/]src[\\/]routes[\\/]Navigator\.js/ },
  { name: 'words', test: /[\\/]src[\\/]utils[\\/]translations[\\/]/ },
  { name: 'pages', test: /[\\/]src[\\/](routes|pages[\\/](?!staff[\\/]))/ },
  { name: 'staff', test: /[\\/]src[\\/]pages[\\/]/ },
];

/** The app gives the selector and the navigators icons of its own. */
const WITHOUT_STOCK_ICONS = {
  name: 'without-stock-icons',
  load: { filter: { id: /node_modules.+\.png$/ }, handler: () => ({ code: '', moduleType: 'empty' }) },
};

const NAMED_IMPORT = /import \{([^}]+)\} from ['"]react-native(?:-web)?['"]/g;

/** As Expo's Babel preset does. Through the package's index, every component would go into the first chunk. */
const BY_COMPONENT = {
  name: 'react-native-by-component',
  transform: {
    filter: { id: { exclude: /\.tsx?$/ }, code: /['"]react-native/ },
    handler: (/** @type {string} */ code) =>
      code.replace(NAMED_IMPORT, (_statement, /** @type {string} */ names) =>
        [...names.matchAll(/(\w+)(?: as (\w+))?/g)]
          .map(([, name, alias = name]) => `import ${alias} from 'react-native-web/dist/exports/${name}'`)
          .join(';'),
      ),
  },
};

/** Libraries raise these, and they change nothing in a browser. */
const HARMLESS = ['MODULE_LEVEL_DIRECTIVE', 'EVAL'];

/**
 * Bundles the app for browsers, and gives the files that the page must load. Not Metro, which bundles the phones: it
 * keeps the whole of every module that is imported, and the first visit would be a fifth heavier.
 * @param {string} folder
 */
export async function writeBundle(folder) {
  const { output } = await build({
    cwd: ROOT,
    input: 'App.js',
    platform: 'browser',
    tsconfig: join(ROOT, 'tsconfig.json'),
    resolve: {
      alias: { 'react-native': 'react-native-web', 'react-native-svg': join(ROOT, 'scripts/web/svg.js') },
      extensions: ['.web.js', '.web.ts', '.web.tsx', '.js', '.mjs', '.ts', '.tsx', '.json'],
    },
    moduleTypes: { '.js': 'jsx' },
    plugins: [WITHOUT_STOCK_ICONS, BY_COMPONENT],
    // Expo's sources import types as if they were values. An export missing from the project's own files is an error.
    shimMissingExports: true,
    onLog: (level, log, report) => {
      const isLibraryShim = log.code === 'SHIMMED_EXPORT' && log.message.includes('node_modules');
      const isExpected = HARMLESS.includes(log.code ?? '') || isLibraryShim;
      if (!isExpected) report(level === 'warn' ? 'error' : level, log);
    },
    transform: {
      jsx: 'react-jsx',
      target: ['safari15', 'chrome100', 'firefox100'],
      // What Expo's Babel preset would put in.
      define: {
        __DEV__: 'false',
        global: 'globalThis',
        'process.env.NODE_ENV': '"production"',
        'process.env.EXPO_OS': '"web"',
        'process.env.APP_MANIFEST': JSON.stringify({ version }),
        'process.env': '{}',
      },
    },
    output: {
      dir: folder,
      entryFileNames: 'assets/[name]-[hash].js',
      chunkFileNames: 'assets/[name]-[hash].js',
      minify: true,
      comments: false,
      codeSplitting: { groups: CHUNKS.map((chunk, rank) => ({ ...chunk, priority: CHUNKS.length - rank })) },
    },
  });
  const chunks = output.filter((file) => file.type === 'chunk');
  /** @type {(name: string) => string[]} */
  const importsOf = (name) =>
    (chunks.find(({ fileName }) => fileName === name)?.imports ?? []).flatMap((next) => [next, ...importsOf(next)]);
  const [entry] = output;
  return { entry: entry.fileName, imports: [...new Set(importsOf(entry.fileName))] };
}
