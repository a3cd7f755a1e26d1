import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Option, program } from 'commander';
import { openShowroom } from '#test/harness/showroom.js';
import { VIEWPORTS } from '#test/harness/tab.js';
import { prepareBrowserRun } from '#test/harness/webBuild.js';
import { screens } from './index.js';

const TALLEST = 2600;

const choice = (flag, choices, usual = choices) => new Option(`--${flag} <values...>`).choices(choices).default(usual);

program
  .name('npm run screenshots --')
  .description('Captures every page of the web build on the sample firm.')
  .argument('[names...]', 'only the lists with these names, and the screens whose name contains one')
  .addOption(choice('width', Object.keys(VIEWPORTS), ['phone', 'desk']))
  .addOption(choice('language', ['fr', 'en']))
  .addOption(choice('theme', ['light', 'dark']))
  .addOption(choice('state', ['normal', 'offline', 'error']))
  .option('--quick', 'French, light and normal only')
  .option('--large-text', 'with text at 200%')
  .option('--window', 'capture what fits in the window, and not all that scrolls')
  .option('--no-build', 'use the web build as it is')
  .option('--out <folder>', 'where the pictures go', 'screenshots')
  .parse();

const options = program.opts();
if (options.quick) Object.assign(options, { language: ['fr'], theme: ['light'], state: ['normal'] });
const isWanted = ({ name, subject }) => program.args.some((text) => subject === text || name.includes(text));
const wanted = program.args.length > 0 ? screens.filter(isWanted) : screens;
if (wanted.length === 0) program.error(`No screen matches. There are: ${screens.map(({ name }) => name).join(', ')}.`);

/** Pages scroll inside the window, so showing all of one takes a taller window. */
async function unfold({ page, settle }) {
  const hidden = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div, main')].filter(
      (element) =>
        /auto|scroll/.test(window.getComputedStyle(element).overflowY) && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollers.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
  });
  const { width, height } = page.viewportSize();
  if (hidden === 0 || height === TALLEST) return;
  await page.setViewportSize({ width, height: Math.min(TALLEST, height + hidden) });
  await settle();
}

let count = 0;

async function shoot(view, { screen, locale, width }, state) {
  if (!options.state.includes(state)) return;
  if (!options.window) await unfold(view);
  for (const theme of options.theme) {
    await view.page.emulateMedia({ colorScheme: theme });
    await view.settle();
    const name = [screen.name, ...(state === 'normal' ? [] : [state]), width, locale, theme].join('.');
    await view.page.screenshot({ path: join(options.out, `${name}.png`), animations: 'disabled' });
    count += 1;
  }
}

async function capture(showroom, sitting) {
  const { screen, locale, width } = sitting;
  const setting = { locale, width, hasLargeText: options.largeText };
  await showroom.show(screen, setting, async (view) => {
    await shoot(view, sitting, 'normal');
    await view.page.context().setOffline(true);
    await shoot(view, sitting, 'offline');
  });
  if (screen.steps || !options.state.includes('error')) return;
  await showroom.show(screen, { ...setting, isFailing: true }, (view) => shoot(view, sitting, 'error'));
}

prepareBrowserRun({ build: options.build });
const showroom = await openShowroom();
try {
  for (const locale of options.language) {
    await showroom.setLanguage(locale);
    const queue = wanted.flatMap((screen) => options.width.map((width) => ({ screen, locale, width })));
    async function work() {
      for (let sitting = queue.shift(); sitting; sitting = queue.shift()) {
        await capture(showroom, sitting).catch((error) => {
          console.error(`${sitting.screen.name} (${sitting.width}, ${locale}): ${error.message}`);
          process.exitCode = 1;
        });
      }
    }
    await Promise.all(Array.from({ length: Math.min(4, availableParallelism()) }, work));
  }
} finally {
  await showroom.close();
}
console.log(`${count} pictures in ${options.out}/`);
