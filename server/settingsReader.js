import { readFileSync } from 'node:fs';
import { OperatorError } from './operatorError.js';

/**
 * @typedef {Record<string, string | undefined>} Environment
 * @typedef {ReturnType<typeof createSettingsReader>} SettingsReader
 */

/** @param {string} hostname */
export const isLoopback = (hostname) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(hostname);

/**
 * Reads variables and gathers what is wrong with them, so that one run names every mistake. It never repeats a value,
 * which may be a secret.
 * @param {Environment} env
 * @param {{ allowsHttp?: boolean }} [options]
 */
export function createSettingsReader(env, { allowsHttp = false } = {}) {
  /** @type {Map<string, string>} */
  const problems = new Map();

  /**
   * @param {string} name
   * @param {unknown} isRight
   * @param {string} problem
   */
  function check(name, isRight, problem) {
    if (!isRight && !problems.has(name)) problems.set(name, problem);
  }

  const optional = (/** @type {string} */ name) => env[name]?.trim() || null;

  /**
   * @param {string} name
   * @param {string} meaning
   */
  function required(name, meaning) {
    check(name, optional(name), `is missing: ${meaning}.`);
    return optional(name) ?? '';
  }

  /**
   * @param {string} name
   * @param {string[]} protocols
   */
  function url(name, protocols) {
    const value = optional(name);
    if (!value) return null;
    const isRight = URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1));
    check(name, isRight, `must be an address starting with ${protocols.map((each) => `${each}://`).join(' or ')}.`);
    return isRight ? value : null;
  }

  /**
   * An address that secrets are sent to.
   * @param {string} name
   */
  function secureUrl(name) {
    const value = url(name, ['https', 'http']);
    if (!value) return null;
    const { protocol, hostname } = new URL(value);
    check(name, protocol === 'https:' || allowsHttp || isLoopback(hostname), 'must use https, except on localhost.');
    return value;
  }

  return {
    check,
    optional,
    required,
    url,
    secureUrl,

    hasAny: (/** @type {string[]} */ ...names) => names.some(optional),
    list: (/** @type {string} */ name) => optional(name)?.match(/[^\s,;]+/g) ?? [],

    /**
     * @param {string} name
     * @param {string} meaning
     */
    requiredSecureUrl(name, meaning) {
      required(name, meaning);
      return secureUrl(name) ?? '';
    },

    /**
     * A secret given either as its text or as the path of its file.
     * @param {string} name
     * @param {string} opening what the text starts with
     * @param {string} meaning
     */
    textOrFile(name, opening, meaning) {
      const value = required(name, meaning);
      if (!value || value.startsWith(opening)) return value;
      try {
        return readFileSync(value, 'utf8');
      } catch {
        check(name, false, `is neither ${meaning} nor the path of a readable file.`);
        return '';
      }
    },

    throwProblems() {
      if (problems.size === 0) return;
      const lines = [...problems].map(([name, problem]) => `  ${name} ${problem}`);
      throw new OperatorError(['These settings need mending (see docs/settings.md):', ...lines].join('\n'));
    },
  };
}
