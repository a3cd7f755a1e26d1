import fc from 'fast-check';
import { agendaOf, textOfAgenda } from './agendaOf';

test('a pasted agenda is not numbered twice', () => {
  expect(agendaOf('1. Comptes\r\n\n2) Budget\n3 - Travaux ')).toEqual(['Comptes', 'Budget', 'Travaux']);
  expect(agendaOf('Ordre du jour :\n•\tComptes\n•\tDivers')).toEqual(['Comptes', 'Divers']);
  expect(agendaOf('1. Comptes\n    2. Budget\nDivers')).toEqual(['Comptes', 'Budget', 'Divers']);
});

test('a figure that is not the item’s rank stays', () => {
  const items = ['1.5 % de frais', '2 devis de toiture', '12. Résolution reportée', '-10 % sur le contrat'];
  expect(agendaOf(items.join('\n'))).toEqual(items);
});

test.each([
  ['1. Comptes\n2. Travaux\n- toiture\n- façade\n3. Budget', '- toiture\n- façade'],
  ['Comptes\nTravaux\n• toiture\nBudget', '- toiture'],
  ['\uf0b7\tComptes\n\uf0b7\tTravaux\no\ttoiture\n\uf0b7\tBudget', '- toiture'],
  ['- Comptes\n- Travaux\n  - toiture\n- Budget', '- toiture'],
  ['1) Comptes\n2) Travaux\na) toiture\n2.2 façade\n3) Budget', 'a) toiture\n2.2 façade'],
  ['1. Comptes\n2. Travaux\n\t1. toit\n\t2. cour\n\t3. cave\n3. Budget', '1. toit\n2. cour\n3. cave'],
  ['1. Comptes\n2. Travaux\nde la toiture\n3. Budget', 'de la toiture'],
])('sub-points stay under their item: %j', (text, subPoints) => {
  expect(agendaOf(text)).toEqual(['Comptes', `Travaux\n${subPoints}`, 'Budget']);
});

test('an agenda that is edited comes back as it was', () => {
  const words = fc.constantFrom('Comptes', 'M. Durand', '2 devis', '12. Résolution');
  const subPoint = fc.tuple(fc.constantFrom('', '- ', 'a) '), words).map((parts) => parts.join(''));
  const item = fc.tuple(words, fc.array(subPoint)).map((lines) => lines.flat().join('\n'));
  fc.assert(
    fc.property(
      fc.array(item, { maxLength: 10 }),
      (agenda) => void expect(agendaOf(textOfAgenda(agenda))).toEqual(agenda),
    ),
    { seed: 1 },
  );
});
