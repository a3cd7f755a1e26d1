import { agendaOf } from './agendaOf';

test('a pasted agenda is not numbered twice', () => {
  expect(agendaOf('1. Comptes\r\n\n2) Budget\n3 - Travaux\n•\tDivers ')).toEqual([
    'Comptes',
    'Budget',
    'Travaux',
    'Divers',
  ]);
});

test('a figure that is not the item’s rank stays', () => {
  const items = ['1.5 % de frais', '2 devis de toiture', '12. Résolution reportée', '-10 % sur le contrat'];
  expect(agendaOf(items.join('\n'))).toEqual(items);
});
