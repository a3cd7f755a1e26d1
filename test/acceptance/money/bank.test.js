import { addDays, parisDateOf } from '#domain/dates.js';
import { check, expect } from '#test/harness/check.js';
import { csvOf, newBankAccount } from '#test/support/bank.js';

const SURNAMES = 'ARNAUD BOYER COLIN DUMAS FABRE GIRARD HUBERT JOLY KLEIN LEROY MOREAU NOEL OLIVIER PERRIN'.split(' ');
const MORE_SURNAMES = ['ROCHE', 'VIDAL', 'TESSIER', 'WEBER'];
const FIRST_NAMES = ['Paul', 'Anaïs', 'Hugo', 'Sylvie'];
const WORDINGS = [
  ({ surname, first }) => `VIR SEPA M OU MME ${surname} ${first} CHARGES T1`,
  ({ surname, first }) => `VIREMENT DE ${first} ${surname}`,
  ({ surname, reference }) => `VIR INST ${surname} ${reference}`,
];

const fileOf = ({ name, content }) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });

check('a month of 60 transfers is recorded in under 20 actions, and can be undone', async ({ server, openApp }) => {
  const { staff } = server;
  const { iban } = newBankAccount();
  const { id: buildingId } = await server.createBuilding({ iban });
  const people = [
    ...SURNAMES.flatMap((surname) => FIRST_NAMES.map((first) => ({ surname, first }))),
    ...MORE_SURNAMES.map((surname) => ({ surname, first: 'Marc' })),
  ];
  const lots = people.map(({ surname, first }, n) => `${n + 1};Appartement;100;${surname} ${first}`);
  const content = ['Lot;Type;Tantièmes;Copropriétaire', ...lots].join('\n');
  await staff.ok.upload(`/buildings/${buildingId}/import`, { name: 'lots.csv', content });
  const listOwners = async () => (await staff.ok.get(`/owner-accounts?buildingId=${buildingId}&limit=100`)).items;
  const references = new Map((await listOwners()).map(({ name, reference }) => [name, reference]));

  const day = addDays(parisDateOf(server.clock.now()), -1);
  const odd = { ROCHE: 'VIR AGENCE DU CENTRE GERANCE LOT 57', VIDAL: 'VIR MME SOPHIE TEMOIN', TESSIER: 'VIR TESSIER' };
  const rows = people.map((person, n) => {
    const reference = references.get(`${person.surname} ${person.first}`);
    return [day, 20_000 + n * 100, odd[person.surname] ?? WORDINGS[n % 3]({ ...person, reference })];
  });
  const csv = csvOf([...rows, [day, 132_877, 'VIR STRIPE PAYOUT'], [day, -18_640, 'PRLV ASCENSEURS']]);

  const app = await openApp({ as: staff.user.email, path: 'staff/bank' });
  // The sidebar's entry is one action, and picking a file two.
  let actions = 2;
  const act = (step, ...details) => ((actions += 1), app[step](...details));
  await act('pick', 'Importer un relevé', [fileOf({ ...csv, content: `IBAN;${iban}\n${csv.content}` })]);
  await app.see('À décider (4)');
  await act('tap', /^VIR AGENCE DU CENTRE/, { role: 'checkbox' });
  await act('tap', /^VIR TESSIER/, { role: 'checkbox' });
  await act('tap', /^Choisir un copropriétaire/);
  await act('type', 'Nom ou numéro de lot', 'vid');
  await act('tap', /^VIDAL Marc/);
  await act('tap', /^Écarter : VIR STRIPE/);
  await app.see('À décider (3)');
  const { lines } = await staff.ok.get(`/buildings/${buildingId}/bank-lines/review`);
  const overtaken = lines.find(({ text }) => text === 'VIR TESSIER');
  await staff.ok.post(`/bank-lines/${overtaken.id}/set-aside`);
  app.loseReply('POST', `/buildings/${buildingId}/bank-lines/confirm`);
  await act('tap', /^Valider 60 lignes/);
  await app.see('Aucune ligne à vérifier');
  expect(actions).toBeLessThan(20);
  await app.tap('Réessayer');
  await app.see(/1 ligne n’a pas été validée.*Un collègue.*VIR TESSIER · 258,00/);
  await app.tap('Écartées', { role: 'radio' });
  await app.tap(/^Reprendre : VIR TESSIER/);
  await app.tap('À vérifier', { role: 'radio' });
  await app.tap(/^VIR TESSIER/, { role: 'checkbox' });
  await app.tap(/^Valider 1 ligne/);
  await app.see('1 ligne validée');
  const paid = new Map((await listOwners()).map(({ name, balanceCents }) => [name, -balanceCents]));
  expect(people.map(({ surname, first }) => paid.get(`${surname} ${first}`))).toEqual(rows.map(([, cents]) => cents));

  await app.tap('Relevés importés', { role: 'radio' });
  await app.tap('Annuler l’import de releve.csv');
  await app.see('60 lignes sont validées');
  await app.tap('Annuler l’import');
  await app.see('Import annulé');
  expect((await listOwners()).filter(({ balanceCents }) => balanceCents !== 0)).toEqual([]);
});

check('a file’s question is answered, and a cheque deposit is split', async ({ server, openApp }) => {
  const { staff } = server;
  const colin = await server.createLot({ ownerName: 'COLIN Marc' });
  const { buildingId } = colin;
  const nguyen = await server.createLot({ buildingId, ownerName: 'NGUYEN Lan' });
  const cheque = { amountCents: 30_000, method: 'cheque', date: '2025-03-01' };
  await staff.ok.post(`/owner-accounts/${colin.ownerAccountId}/receipts`, cheque);
  for (const number of ['71', '72']) await server.createLot({ buildingId, number, ownerName: 'ROCHE Paul' });
  const content =
    'Date,Description,Amount\n03/04/2025,VIR PAUL ROCHE,9.00\n03/04/2025,REMISE CHEQUES 12,870.00\n03/05/2025,PRLV EDF,-5.00';

  const app = await openApp({ as: staff.user.email, path: `staff/bank/${buildingId}` });
  app.loseReply('POST', `/buildings/${buildingId}/statements`);
  await app.pick('Importer un relevé', [fileOf({ name: 'export.csv', content })]);
  await app.tap('Réessayer');
  await app.tap('Le mois, puis le jour', { role: 'radio' });
  await app.see(/peut-être ROCHE Paul \(Lot 7[12]\), ROCHE Paul \(Lot 7[12]\)/);
  await app.tap(/^Répartir : REMISE/);
  await app.tap(/^COLIN Marc/, { role: 'checkbox' });
  await app.tap(/^Copropriétaire 1/);
  await app.tap(/^NGUYEN Lan/);
  await app.type('Montant 1', '500');
  await app.tap('Retenir cette répartition');
  await app.see('Il reste 70,00 € à répartir');
  await app.type('Montant 1', '570');
  await app.tap('Retenir cette répartition');
  await app.tap(/^Valider 1 ligne/);
  await app.see('1 ligne validée');
  const balanceOf = async (lot) => (await staff.ok.get(`/owner-accounts/${lot.ownerAccountId}`)).balanceCents;
  expect([await balanceOf(colin), await balanceOf(nguyen)]).toEqual([-30_000, -57_000]);

  await app.tap('Validées', { role: 'radio' });
  await app.see(`NGUYEN Lan · Lot ${nguyen.number}`);
  await app.tap(/^Reprendre : REMISE/);
  await app.tap('Remettre à vérifier');
  await app.see('Ligne remise à vérifier');
  expect([await balanceOf(colin), await balanceOf(nguyen)]).toEqual([-30_000, 0]);
});
