import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import axe from 'axe-core';
import { openShowroom } from '#test/harness/showroom.js';
import { VIEWPORTS } from '#test/harness/tab.js';
import { screens } from '#test/screens/index.js';

const AREAS = new URL('../../src/routes/areas/', import.meta.url);
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** A laptop, and the narrowest window that has both sidebar and tables with text at 200%. */
const STAFF_WINDOWS = [VIEWPORTS.desk, { width: 2048, height: 1152 }];
/** Each view in one window and one theme, where a release looks at them all. */
const IS_ONCE_A_VIEW = process.env.AUDIT === 'once';

/** Runs in the page. What axe cannot see: controls that Tab never reaches, and content past its window or its box. */
function findLayoutProblems() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], [inert]'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const controls = shown(
    '[role=button], [role=link], [role=switch], [role=checkbox], [role=combobox], a, button, input',
  );
  const unreachable = controls.filter(
    (control) => control.tabIndex < 0 && !control.matches('[aria-disabled=true], :disabled'),
  );
  const cutOff = [...controls, ...shown('[dir=auto]')].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > window.innerWidth + 1;
  });
  const pen = document.createElement('canvas').getContext('2d');
  const overfull = shown('input[placeholder]').filter((input) => {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = window.getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    return (
      pen.measureText(input.placeholder).width > input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight)
    );
  });
  return [
    ...overfull.map((input) => `placeholder cut short: ${input.placeholder}`),
    ...unreachable.map((element) => `out of the keyboard's reach: ${nameOf(element)}`),
    ...cutOff.map((element) => `past the window's edge: ${nameOf(element)}`),
  ];
}

/** Runs in the page: ordinary words, phone numbers and amounts cut by a line's end, and a page with no room to scroll. */
function findCrampedText() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], [inert]');
  const problems = [];
  const texts = document.createTreeWalker(document.body, window.NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    // An address or a long code has to break somewhere.
    if (!isShown(node.parentElement) || /@|\S{24}/.test(node.data)) continue;
    const phones = /(?:\+\d+|\b0\d)(?:\s\d{1,3}\b){4,}/;
    const amounts = /\d[\d,\u00a0]*(?:\s?€)?/;
    for (const { 0: word, index } of node.data.matchAll(RegExp(`\\p{L}+|${phones.source}|${amounts.source}`, 'gu'))) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && (word.length <= 12 || /\s/.test(word)))
        problems.push(`cut in two: "${word}" in "${node.data}"`);
    }
  }
  for (const label of document.querySelectorAll('[role=tab] [dir=auto]'))
    if (isShown(label) && label.scrollWidth > label.clientWidth) problems.push(`cut short: ${label.textContent}`);
  const scrollers = [...document.querySelectorAll('div, main')].filter(
    (element) => isShown(element) && /auto|scroll/.test(window.getComputedStyle(element).overflowY),
  );
  if (Math.max(...scrollers.map(({ clientHeight }) => clientHeight)) < window.innerHeight / 4)
    problems.push('less than a quarter of the window scrolls');
  return problems;
}

async function findProblems(page) {
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_22_AA,
  );
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  return [...failures, ...(await page.evaluate(findLayoutProblems))];
}

describe('accessibility', { concurrency: 2 }, () => {
  let showroom;
  before(async () => (showroom = await openShowroom()));
  after(() => showroom.close());

  async function audit(screen, { isOnce = false, ...options }) {
    const problems = new Set();
    await showroom.show(screen, { locale: 'fr', ...options }, async ({ page, settle }) => {
      const look = async () => (await findProblems(page)).forEach((problem) => problems.add(problem));
      const lookIn = (colorScheme) => page.emulateMedia({ colorScheme }).then(settle).then(look);
      await page.evaluate(axe.source);
      await look();
      if (isOnce) return;
      await lookIn('dark');
      if (options.width !== 'phone') return;
      await page.setViewportSize(VIEWPORTS.narrow);
      await page.context().setOffline(true);
      await lookIn('light');
    });
    return [...problems].map(
      (problem) => `[${options.width}] ${problem.replace(/ (class|style)=".*?"/g, '').replace(/\s+/g, ' ')}`,
    );
  }

  for (const screen of screens) {
    test(`${screen.subject}: ${screen.name}`, async () => {
      const usualWidth = screen.as === 'manager' ? 'desk' : 'phone';
      const problems = [];
      for (const width of IS_ONCE_A_VIEW ? [usualWidth] : ['phone', 'desk'])
        problems.push(...(await audit(screen, { width, isOnce: IS_ONCE_A_VIEW })));
      if (problems.length > 0) throw new Error(problems.join('\n'));
    });
  }

  const home = screens.find(({ name }) => name === 'home');

  for (const screen of IS_ONCE_A_VIEW ? [home] : screens) {
    test(`at 200% text: ${screen.name}`, () =>
      showroom.show(screen, { locale: 'fr', width: 'phone', hasLargeText: true }, async ({ page, settle }) => {
        const titleSize = await page
          .locator('h1')
          .last()
          .evaluate((title) => window.getComputedStyle(title).fontSize);
        assert.equal(titleSize, '42px');
        const problems = [];
        for (const viewport of [VIEWPORTS.phone, ...(screen.as === 'manager' ? STAFF_WINDOWS : [VIEWPORTS.narrow])]) {
          if (viewport !== VIEWPORTS.phone) await page.setViewportSize(viewport).then(settle);
          const found = [...(await page.evaluate(findLayoutProblems)), ...(await page.evaluate(findCrampedText))];
          problems.push(...found.map((problem) => `[${viewport.width}] ${problem}`));
        }
        assert.deepEqual([...new Set(problems)], []);
      }));
  }

  test('every screen of the app is in test/screens', async () => {
    const paths = await Promise.all(screens.map(async (screen) => (await showroom.locate(screen)).path.split('?')[0]));
    const areaFiles = readdirSync(AREAS).filter((file) => file !== 'index.js' && !file.endsWith('.test.js'));
    const areas = await Promise.all(areaFiles.map(async (file) => (await import(new URL(file, AREAS))).default));
    const isListed = ({ path }) => paths.some((listed) => listed.match(`^${path.replace(/:\w+/g, '[\\w-]{20,}')}$`));
    const missing = areas.flatMap((area) => area.screens).filter((screen) => !isListed(screen));
    assert.deepEqual(
      missing.map(({ name }) => name),
      [],
    );
  });

  test('the staff’s whole sidebar is in view on a laptop, and icon buttons have a tooltip', () =>
    showroom.show(
      screens.find(({ name }) => name === 'building'),
      { locale: 'fr', width: 'desk' },
      async ({ page }) => {
        const { y, height } = await page.getByRole('navigation').boundingBox();
        assert.ok(y + height <= VIEWPORTS.desk.height, `The menu ends at ${y + height}.`);
        assert.equal(await page.getByTitle('Modifier l’immeuble').count(), 1);
      },
    ));

  test('a page whose request failed', async () => {
    assert.deepEqual(await audit(home, { width: 'phone', isFailing: true }), []);
  });

  test('the audit finds a nameless button that is out of reach and out of view', async () => {
    const spoil = (app) =>
      app.page().evaluate(() => {
        const button = document.body.appendChild(Object.assign(document.createElement('button'), { tabIndex: -1 }));
        Object.assign(button.style, { position: 'fixed', top: 0, right: '-20px', width: '44px', height: '44px' });
      });
    const problems = await audit({ ...home, steps: spoil }, { width: 'desk' });
    assert.match(problems.join(), /button-name.*keyboard's reach.*window's edge/s);
  });
});
