// Runs before anything is installed, so it may import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const OWNER_GUIDE = 'docs/guide-coproprietaire.md';

const WEB_INPUTS = ['App.js', OWNER_GUIDE, 'domain', 'package-lock.json', 'public', 'scripts', 'src'];
const WEB_STAMP = join(ROOT, 'dist/web.stamp');

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));

/**
 * Runs a step in the project's folder, and ends this process if it fails.
 * @param {string} title
 * @param {string} command
 * @param {string[]} args
 */
function runStep(title, command, args) {
  // Standard error, because `npm pack` passes a script's standard output off as its own.
  console.error(`\n▸ ${title}`);
  const { status, signal, error } = spawnSync(command, args, { cwd: ROOT, stdio: ['inherit', 2, 2] });
  if (status === 0) return;
  if (!signal) console.error(`\nFailed: ${title}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

function assertNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
  console.error(`This needs Node ${oldest} or later, and you have ${process.versions.node}.`);
  process.exit(1);
}

function isInstalled() {
  // npm writes this file last, so an install that was interrupted lacks it.
  if (!existsSync(join(ROOT, 'node_modules/.package-lock.json'))) return false;
  const installed = readJson('node_modules/.package-lock.json').packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' || (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

export function installIfMissing() {
  assertNodeVersion();
  if (isInstalled()) return;
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'];
  runStep('Installing packages (a minute or two, once)', 'npm', ['ci', ...flags]);
}

function hashWebInputs() {
  const hash = createHash('sha256');
  for (const input of WEB_INPUTS.map((name) => join(ROOT, name)).filter(existsSync)) {
    const names = statSync(input).isFile() ? [''] : readdirSync(input, { recursive: true, encoding: 'utf8' }).sort();
    for (const name of names) {
      const path = join(input, name);
      if (statSync(path).isFile() && !name.endsWith('.test.js')) hash.update(name).update(readFileSync(path));
    }
  }
  return hash.digest('hex');
}

export function buildWebIfStale() {
  const inputs = hashWebInputs();
  const isBuilt = existsSync(join(ROOT, 'dist/web/index.html')) && existsSync(WEB_STAMP);
  if (isBuilt && readFileSync(WEB_STAMP, 'utf8') === inputs) return;
  runStep('Building the web app', process.execPath, ['scripts/buildWeb.js']);
  writeFileSync(WEB_STAMP, inputs);
}
