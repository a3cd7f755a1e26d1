import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const pathOf = (name) => fileURLToPath(new URL(name, import.meta.url));
const fixture = (name) => pathOf(`../features/imports/fixtures/${name}`);
const check = (name) =>
  spawnSync(process.execPath, [pathOf('copro.js'), 'import', '--check', fixture(name)], { encoding: 'utf8', env: {} });

test('a good file prints its lots as JSON, with no setting and no database', () => {
  const { status, stdout, stderr } = check('accounting-export.csv');
  const lots = JSON.parse(readFileSync(fixture('accounting-export.expected.json')));
  const { owners, ...printed } = JSON.parse(stdout);
  assert.deepEqual([status, printed], [0, { lots, problems: [] }]);
  assert.deepEqual(owners.map(({ code }) => code).slice(0, 5), ['53', '46', '18', '39', '60']);
  assert.match(stderr, /Ignored columns: Escalier, N° plan/);
});

test('problems name their row, their value and the fix, and the exit status is 1', () => {
  const { status, stdout } = check('mistakes.csv');
  const { problems } = JSON.parse(stdout);
  assert.deepEqual([status, problems.map(({ row }) => row)], [1, [3, 4, 5, 6]]);
  assert.equal(problems[1].message, '“beaucoup” is not a number of shares. Write 760 or 760/10000, for example.');
});

test('a missing file is named, with no stack trace', () => {
  const { status, stderr } = check('absent.csv');
  assert.equal(status, 1);
  assert.match(stderr, /absent\.csv/);
  assert.doesNotMatch(stderr, /\n\s+at /);
});
