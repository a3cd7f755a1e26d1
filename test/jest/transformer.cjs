// Babel for Jest, with one cache for both presets and every configuration. Jest's own would compile each file for each.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { tmpdir, userInfo } = require('node:os');
const { join } = require('node:path');

const CACHE = join(tmpdir(), `copro-babel-${userInfo().uid}`);
const TOOLS = ['@babel/core', 'babel-jest', 'babel-preset-expo', 'babel-plugin-dynamic-import-node'];
/** Outside production, this is all that Expo's preset compiles differently for iOS and Android. */
const PLATFORM_CONSTANT = 'EXPO_OS';

const hash = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex').slice(0, 32);
const setUp = hash(readFileSync(__filename), ...TOOLS.map((name) => require(`${name}/package.json`).version));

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
      if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
      const result = compile(source, path, options);
      mkdirSync(CACHE, { recursive: true, mode: 0o700 });
      writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
      renameSync(`${file}.${process.pid}`, file);
      return result;
    },
  };
};
