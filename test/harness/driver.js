import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { pauseBeforeStep } from './pace.js';

const PATIENCE_MS = Number(process.env.CHECK_PATIENCE_MS ?? 30_000);
const POLL_MS = 50;
/** With a cold cache, Jest stops everything to compile a page. That is not time that the app was given. */
const LONGEST_COUNTED_PAUSE_MS = 2500;
/** The app writes to the device a few timer ticks after it draws. A timer of its own this long always ends later. */
export const SAVE_MS = 200;

/** French amounts hold no-break spaces, which nobody should have to type in a check. */
const tidy = (text) => text.replace(/\s+/g, ' ').trim();

const contains = (text, wanted) =>
  typeof wanted === 'string' ? tidy(text).includes(tidy(wanted)) : wanted.test(tidy(text));

/** Resolves to what `attempt` gives as soon as it no longer throws. */
export async function eventually(attempt) {
  await pauseBeforeStep();
  for (let waitedMs = 0; ;) {
    const startedAt = performance.now();
    try {
      return await attempt();
    } catch (error) {
      if (waitedMs > PATIENCE_MS) throw error;
      await sleep(POLL_MS);
      waitedMs += Math.min(performance.now() - startedAt, LONGEST_COUNTED_PAUSE_MS);
    }
  }
}

/**
 * What a person can do with the app, in the words that they see or hear. Every step waits for the page to be ready.
 * A name is a RegExp or a string; an exact match is preferred to a part, and `nth` chooses among equals.
 *
 * `device` is a phone under Jest or a Chromium tab. It reads the screen as `text()` and as `controls()`, each control
 * being `{ name, role, value, isDisabled, press(), fill(text), setDate(value) }`.
 */
export function createDriver(device) {
  async function fail(problem) {
    const names = (await device.controls()).map(
      ({ name, isDisabled }) => tidy(name) + (isDisabled ? ' (disabled)' : ''),
    );
    throw new Error(`${problem}\nOn screen: ${tidy(await device.text())}\nControls: ${names.join(' | ')}`);
  }

  async function find(name, { nth = 0, role } = {}) {
    const controls = (await device.controls()).filter((control) => !role || control.role === role);
    const exact = controls.filter((control) => typeof name === 'string' && tidy(control.name) === tidy(name));
    const matches = exact.length > 0 ? exact : controls.filter((control) => contains(control.name, name));
    return matches.at(nth) ?? fail(`There is no ${role ?? 'control'} named "${name}".`);
  }

  async function findAs(isDisabled, name, options) {
    const control = await find(name, options);
    if (control.isDisabled !== isDisabled) await fail(`"${name}" is ${isDisabled ? 'enabled' : 'disabled'}.`);
    return control;
  }

  /** Finding is tried again and again, but the action only once: a second tap could undo the first. */
  async function act(name, options, action) {
    const reachable = await eventually(async () => {
      const control = await findAs(false, name, options);
      await control.reach?.();
      return control;
    });
    await action(reachable);
  }
  const tap = (name, options) => act(name, options, (control) => control.press());

  return {
    ...device.actions,
    tap,
    /** Replaces a field's text, then leaves the field. */
    type: (label, text) => act(label, { role: 'textbox' }, (control) => control.fill(text)),
    /** 'YYYY-MM-DD', or 'YYYY-MM-DDTHH:mm' for a field that has a time. */
    setDate: (label, value) => act(label, {}, (control) => control.setDate(value)),
    async choose(label, option) {
      await tap(label, { role: 'combobox' });
      await tap(option, { role: 'option' });
    },
    see: (text) => eventually(async () => contains(await device.text(), text) || fail(`"${text}" is not shown.`)),
    /** Passes at once on a page still loading, so `see` something first. */
    notSee: (text) => eventually(async () => contains(await device.text(), text) && fail(`"${text}" is shown.`)),
    seeEnabled: (name, options) => eventually(() => findAs(false, name, options)),
    seeDisabled: (name, options) => eventually(() => findAs(true, name, options)),
    valueOf: (label) => eventually(async () => (await find(label, { role: 'textbox' })).value),
    text: async () => tidy(await device.text()),

    /** Taps the provider's button and answers the provider's page. */
    signIn: (email, options) => device.answerProvider({ email, ...options }, () => tap('Démo')),
    /** Taps a control that opens a file or photo picker, and picks `{ name, mimeType, buffer }` files in it. */
    pick: (name, files) => device.answerPicker(files, () => tap(name)),
    /** The next such request reaches the server, but its answer never comes back. */
    loseReply: (method, path) => cut('loseReply', method, path),
    /** The next such request never leaves the device, and never ends. */
    hangRequest: (method, path) => cut('hang', method, path),
  };

  function cut(kind, method, path) {
    const rule = { kind, isSpent: false };
    rule.matches = (request) => !rule.isSpent && request.method === method && contains(request.path, path);
    device.addCut(rule);
    return { happened: () => eventually(() => rule.hasHappened || fail(`The app sent no ${method} ${path}.`)) };
  }
}
