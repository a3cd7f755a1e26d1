import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { understandLots } from './understand.js';

const NAMES = `Hélène Lefèvre, François Müller, Zoé Garçon, Émile Noël, Jérôme Benoît, Anaïs Châtelet, André Dupont,
  SCI du Marché, Gaëlle Martin, José Muñoz, Loïc Côté, João Gonçalves, Irène Moreau, Michèle Roy, Côme Petit,
  Paul Martin, Marie Roux, Indivision Leroy`.split(/,\s+/);
const HEADERS = ['Lot;Tantièmes;Copropriétaire', 'N° lot;Tantiemes;Nom', 'Lot;Shares;Owner'];
/** The same bytes are "IRÈNE" in DOS and "IRÔNE" in Windows: with no other accent, nothing tells them apart. */
const readsBothWays = (text, encoding) => encoding === 'cp850' && /^[\0-\x7f°È]*$/.test(text) && text.includes('È');

/** The owners that a file gives, or the codes of its problems. */
async function read(header, names, encoding) {
  const text = [header, ...names.map((name, index) => `${index + 1};100;${name}`)].join('\r\n');
  const { entries, problems } = await understandLots(iconv.encode(text, encoding));
  return { owners: entries.map(({ lot }) => lot.ownerName), codes: problems.map(({ code }) => code) };
}

const files = (names) =>
  fc
    .tuple(fc.constantFrom(...HEADERS), names, fc.boolean())
    .map(([header, owners, isInCapitals]) =>
      isInCapitals ? [header.toUpperCase(), owners.map((name) => name.toUpperCase())] : [header, owners],
    );
const tinyFiles = files(fc.shuffledSubarray(NAMES, { minLength: 1, maxLength: 3 }));
const buildings = files(fc.shuffledSubarray(NAMES, { minLength: 12 }));
const forAll = (arbitrary, check) => fc.assert(fc.asyncProperty(arbitrary, check), { seed: 1, numRuns: 150 });

for (const encoding of ['utf-8', 'windows-1252', 'cp850']) {
  test(`a building saved in ${encoding} keeps its names, in capitals too`, () =>
    forAll(buildings, async ([header, names]) => {
      assert.deepEqual(await read(header, names, encoding), { owners: names, codes: [] });
    }));

  test(`a tiny file in ${encoding} keeps its names, or is refused for its accents`, () =>
    forAll(tinyFiles, async ([header, names]) => {
      fc.pre(!readsBothWays(header + names, encoding));
      const { owners, codes } = await read(header, names, encoding);
      if (codes.length === 0) assert.deepEqual(owners, names);
      else assert.ok(encoding !== 'utf-8' && codes.every((code) => code === 'garbled'), codes.join());
    }));
}

test('a building saved in Mac Roman is refused', () =>
  forAll(buildings, async ([header, names]) => {
    assert.notDeepEqual((await read(header, names, 'macroman')).codes, []);
  }));

test('one accent is enough in a Windows file', async () => {
  assert.deepEqual((await read('Lot;Shares;Owner', ['ANDRÉ DUPONT'], 'windows-1252')).owners, ['ANDRÉ DUPONT']);
});

test('unusual names are not taken for garbled ones', async () => {
  const names = `ANDRé DUPONT | d’Éon | D‘Arc | SCI « L’Étoile » – n°3 | Cœur-Lætitia | Šimon Žižek | STRAUß | Łukasz Wałęsa
    | Nguyễn Văn Đức | Çağla Öztürk | McDonald | Succession Roy† | Иван Петров | 王伟 | JOÃO CONCEIÇÃO | Mª García`;
  const list = names.split(/\s*\|\s*/);
  assert.deepEqual(await read('Lot;Tantièmes‰;NomDuPropriétaire', list, 'utf-8'), { owners: list, codes: [] });
});

test('signs typed in headings are not taken for garbled ones', async () => {
  const expected = { owners: ['Zoé Garçon'], codes: [] };
  assert.deepEqual(await read('Lot;Tantièmes;Nom;N˚ de porte;Occupant·e·s', ['Zoé Garçon'], 'utf-8'), expected);
});

test('a lot number that holds an invisible character is refused', async () => {
  const { problems } = await understandLots(Buffer.from('Lot;Tantièmes\n11;100\n12\u0085;100'));
  assert.deepEqual(
    problems.map(({ code }) => code),
    ['garbled'],
  );
});

test('terminal colour codes are dropped whole', async () => {
  const names = ['\x1b[31mHélène Roy\x1b[0m', '"Paul \x1b[1;4mMar\x1b[mtin\x1b[K"'];
  assert.deepEqual(await read(HEADERS[0], names, 'utf-8'), { owners: ['Hélène Roy', 'Paul Martin'], codes: [] });
});

test('no control character stays in a name: it becomes a space, or the row is refused', async () => {
  const controls = Array.from({ length: 0xa0 }, (_, code) => String.fromCharCode(code)).filter((c) =>
    /\p{Cc}/u.test(c),
  );
  for (const control of controls) {
    const { owners, codes } = await read(HEADERS[0], [`"Hélène${control}Roy"`, 'Zoé Garçon'], 'utf-8');
    if (codes.length === 0) assert.deepEqual(owners, ['Hélène Roy', 'Zoé Garçon']);
    else assert.doesNotMatch(owners.join(), /\p{Cc}/u);
  }
});
