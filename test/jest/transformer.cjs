// Babel for Jest, with one cache for both presets and every configuration. Jest's own would compile each file for each.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir, userInfo } = require('node:os');
const { join } = require('node:path');

const CACHE = join(tmpdir(), `copro-babel-${userInfo().uid}`);
const TOOLS = ['@babel/core', 'babel-jest', 'babel-preset-expo', 'babel-plugin-dynamic-import-node'];
/** Outside production, this is all that Expo's preset compiles differently for iOS and Android. */
const PLATFORM_CONSTANT = 'EXPO_OS';

const hash = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex').slice(0, 32);
const setUp = hash(readFileSync(__filename), ...TOOLS.map((name) => require(`${name}/package.json`).version));

const LONGEST_WAIT_MS = 5000;
const POLL_MS = 10;

/** On a cold cache every worker wants the same files at once. The first to ask compiles, and the others wait for it. */
function waitIfBeingCompiled(file) {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  // This gives the folder's path only to the process that made it.
  while (!existsSync(file) && !mkdirSync(`${file}.lock`, { recursive: true, mode: 0o700 }) && Date.now() < deadline)
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, POLL_MS);
}

exports.createTransformer = ({ caller }) => {
  function getCacheKey(source, path, { instrument }) {
    const platform = source.includes(PLATFORM_CONSTANT) && caller.platform;
    return hash(setUp, process.env.NODE_ENV, instrument, platform, path.replace(/^.*?node_modules/, ''), source);
  }

  let babel;
  function compile(source, path, options) {
    babel ??= require('babel-jest').createTransformer({
      caller,
      presets: ['babel-preset-expo'],
      plugins: ['dynamic-import-node'],
      configFile: false,
    });
    const { code, map } = babel.process(source, path, options);
    // Jest keeps the map beside the code, so the copy inside it would only be read again at every launch.
    return { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ''), map };
  }

  return {
    canInstrument: true,
    getCacheKey,
    process(source, path, options) {
      const file = join(CACHE, getCacheKey(source, path, options));
      waitIfBeingCompiled(file);
      if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
      try {
        const result = compile(source, path, options);
        writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
        renameSync(`${file}.${process.pid}`, file);
        return result;
      } finally {
        rmSync(`${file}.lock`, { recursive: true, force: true });
      }
    },
  };
};
