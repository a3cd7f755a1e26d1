// Each launch of the app runs every module afresh. Jest would also find and compile each one again.
const Runtime = require('jest-runtime').default;
const memoize = require('lodash/memoize');

const scripts = new Map();

module.exports = class RememberingRuntime extends Runtime {
  constructor(config, environment, resolver, ...rest) {
    // A worker keeps one resolver for all the test files of a preset.
    if (!resolver.resolveStubModuleName.cache)
      resolver.resolveStubModuleName = memoize(resolver.resolveStubModuleName, (from, name) => `${from}\0${name}`);
    super(config, environment, resolver, ...rest);
  }

  createScriptFromCode(source, filename) {
    const known = scripts.get(filename);
    if (known?.source === source) return known.script;
    const script = super.createScriptFromCode(source, filename);
    scripts.set(filename, { source, script });
    return script;
  }
};
