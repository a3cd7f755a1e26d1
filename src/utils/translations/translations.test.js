import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { onDemand } from '.';
import common from './common';
import errors from './errors';
import home from './home';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;
/** Answers that only Stripe and Rocket.Chat ever read. */
const WEBHOOK_CODES = /webhook|signature|thin_event/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
const textsIn = (locale, files = [common, errors, home, ...onDemand]) => files.flatMap((file) => flatten(file[locale]));
const keysIn = (locale, files) => new Set(textsIn(locale, files).map(([key]) => key.replace(PLURAL_SUFFIX, '')));

function nodesUnder(node, found = []) {
  found.push(node);
  node.forEachChild((child) => void nodesUnder(child, found));
  return found;
}

const nodesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) =>
      nodesUnder(ts.createSourceFile(file, readFileSync(`${folder}/${file}`, 'utf8'), ts.ScriptTarget.Latest, true)),
    );

/** The strings that an expression can come to. A template gives its fixed start, followed by `*`. */
function stringsOf(node) {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) return [`${node.head.text}*`];
  if (ts.isParenthesizedExpression(node)) return stringsOf(node.expression);
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(stringsOf);
  if (ts.isBinaryExpression(node) && /&&|\|\||\?\?/.test(node.operatorToken.getText())) return stringsOf(node.right);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(({ initializer }) => stringsOf(initializer));
  if (ts.isArrowFunction(node)) return stringsOf(node.body);
  if (ts.isBlock(node))
    return nodesUnder(node)
      .filter(ts.isReturnStatement)
      .flatMap(({ expression }) => stringsOf(expression));
  return [];
}

const argumentsOf = (nodes, callee, position) =>
  nodes
    .filter((node) => (ts.isCallExpression(node) || ts.isNewExpression(node)) && callee.test(node.expression.getText()))
    .flatMap((call) => stringsOf(call.arguments[position]));

function missingFrom(keys, wanted) {
  expect(wanted.length).toBeGreaterThan(0);
  const isKnown = (key) =>
    key.endsWith('*') ? [...keys].some((known) => known.startsWith(key.slice(0, -1))) : keys.has(key);
  return [...new Set(wanted)].filter((key) => !isKnown(key));
}

const french = keysIn('fr');
const appNodes = nodesIn('src');
const serverNodes = nodesIn('server');

test('French and English have the same keys', () => {
  expect(missingFrom(french, [...keysIn('en')])).toEqual([]);
  expect(missingFrom(keysIn('en'), [...french])).toEqual([]);
});

test('both languages fill in the same values', () => {
  const valuesIn = (text) => [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();
  const english = new Map(textsIn('en'));
  const differing = textsIn('fr').filter(
    ([key, text]) => english.has(key) && valuesIn(text) !== valuesIn(english.get(key)),
  );
  expect(differing).toEqual([]);
});

test('no key is defined twice, since one text would silently replace the other', () => {
  const keys = textsIn('fr').map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every key that the app uses has a text', () => {
  expect(missingFrom(french, argumentsOf(appNodes, /^(i18next\.)?t$/, 0))).toEqual([]);
});

test('Sign-in and Home use only the texts that load with them', () => {
  const nodes = ['SignIn', 'NotLinked', 'Home'].flatMap((page) => nodesIn(`src/pages/${page}`));
  expect(missingFrom(keysIn('fr', [common, errors, home]), argumentsOf(nodes, /^(i18next\.)?t$/, 0))).toEqual([]);
});

test('every error code of the server has a text', () => {
  const tabled = serverNodes
    .filter((node) => ts.isVariableDeclaration(node) && /REFUSALS$/.test(node.name.getText()))
    .flatMap(({ initializer }) => initializer.properties.map(({ name }) => name.text));
  const codes = [...argumentsOf(serverNodes, /^ApiError$/, 1), ...tabled].filter((code) => !WEBHOOK_CODES.test(code));
  expect(
    missingFrom(
      french,
      codes.map((code) => `errors.${code}`),
    ),
  ).toEqual([]);
});

test('every field error has a text', () => {
  const nodes = [...serverNodes, ...appNodes, ...nodesIn('domain')];
  const customRules = nodes.filter((node) => ts.isPropertyAssignment(node) && node.name.getText() === 'test');
  const codes = [
    ...customRules.flatMap(({ initializer }) => stringsOf(initializer)),
    ...argumentsOf(nodes, /^invalidFields$/, 0),
    ...argumentsOf(nodes, /^ApiError$/, 3),
    ...argumentsOf(nodes, /^unlessEmpty$/, 1),
  ];
  expect(
    missingFrom(
      french,
      codes.map((code) => `fieldErrors.${code.split(':')[0]}`),
    ),
  ).toEqual([]);
});

test.each(['guide-coproprietaire', 'guide-cabinet'])(
  'every name in bold in %s is a French text of the app',
  (guide) => {
    const plain = (text) => text.replace(/{{.+?}}/g, '…').replace(/\s+/g, ' ');
    // The names of pages in the performance report are not what those pages show.
    const shown = textsIn('fr').filter(([key]) => !key.startsWith('performance.pageNames.'));
    const bold = [...readFileSync(`docs/${guide}.md`, 'utf8').matchAll(/\*\*(.+?)\*\*/gs)].map(([, name]) =>
      plain(name),
    );
    expect(missingFrom(new Set(shown.map(([, text]) => plain(text))), bold)).toEqual([]);
  },
);
