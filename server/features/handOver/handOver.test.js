import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import lodash from 'lodash';
import { importFixture, newImportBuilding } from '#test/support/imports.js';
import { createPhoto, fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';
import { streamZip } from './zip.js';

const t = await startTestPortal();
after(() => t.stop());
const { issue, dayFromNow } = moneySteps(t);

const download = async ({ id }) =>
  lodash.mapValues(unzipSync(await t.staff.ok.get(`/buildings/${id}/hand-over`)), (bytes) => Buffer.from(bytes));
const rowsOf = (file) => parse(file, { bom: true, delimiter: ';', columns: true });
const centsOf = (cell) => Number(cell.replace(',', ''));

const LIST =
  `N° lot;Nature;Étage;Surface;Tantièmes;Clé : Ascenseur;Code;Copropriétaire;Qualité;E-mail;Téléphone;Adresse;CP;Ville;Pays;Solde dû
1;Appartement;2;45,5;245,125;700;A1;Ana Témoin;Usufruitière;ana@example.com;06 39 98 00 01;1 rue "Haute"; bât. B;01000;Bourg;;-120,50
1;Appartement;2;45,5;245,125;700;A1;Léo Témoin;Nu-propriétaire;leo@example.com;;;;;;
2;Cave;-1;;4,875;;A1;Ana Témoin;Usufruitière;;;;;;;
3;Parking;0;;250;;B2;Karl Müller;;;+32 470 12 34 56;Rue Neuve 3;1000;Bruxelles;Belgique;340,00
4;Local commercial;RDC;;250;300;B3;Karl Müller;;;;;;;;0
;;;;;;V9;Odile Partie;Vendeur;;;;;;;75,10`
    .replace('1 rue "Haute"; bât. B', '"1 rue ""Haute""; bât. B"')
    .replace('Code;', 'Code copropriétaire;')
    .replaceAll('245,125', '245,1250')
    .replace('4,875', '4,8750');

async function describe(building) {
  const lots = (await building.lots()).map((lot) =>
    lodash.pick(lot, 'number', 'type', 'floor', 'surfaceM2', 'shares', 'ownerName'),
  );
  const keys = (await building.lots()).map((lot) => lodash.pickBy(lot.keys));
  const owners = (await building.owners()).map((owner) => ({
    ...lodash.pick(owner, 'name', 'address', 'phone', 'delivery', 'dueNowCents', 'balanceCents', 'lotNumbers'),
    code: owner.code ?? owner.reference,
    people: owner.people.map(({ name, capacity }) => [name, capacity]),
  }));
  return { lots, keys, owners: lodash.sortBy(owners, 'code') };
}

async function assertImportsAlike(building) {
  const list = (await download(building))['Copropriétaires.csv'];
  const copy = await newImportBuilding(t);
  assert.deepEqual((await copy.run(list)).warnings, []);
  assert.deepEqual(await describe(copy), await describe(building));
  const again = await copy.run(list);
  assert.deepEqual([again.ownersCreated, again.ownersUpdated, again.entries], [0, 0, 0]);
}

test('the list of owners and balances imports into an empty building with the same result', async () => {
  const building = await newImportBuilding(t);
  await building.run(Buffer.from(LIST));
  const { owners } = await describe(building);
  assert.deepEqual(
    owners.map(({ code, balanceCents, lotNumbers }) => [code, balanceCents, lotNumbers]),
    [
      ['A1', -12_050, ['1', '2']],
      ['B2', 34_000, ['3']],
      ['B3', 0, ['4']],
      ['V9', 7510, []],
    ],
  );

  const [, , parking] = await building.lots();
  await t.staff.ok.post(`/owner-accounts/${parking.ownerAccountId}/sales`, {
    lotIds: [parking.id],
    ownerName: 'M. et Mme Nouveau',
    saleDate: dayFromNow(0),
  });
  const { ownerAccountId } = await t.staff.ok.get(`/staff/lots/${(await building.lots())[0].id}`);
  await t.staff.ok.patch(`/owner-accounts/${ownerAccountId}`, { name: 'Succession Témoin', delivery: 'post' });
  for (const number of ['5', '6']) await t.createLot({ buildingId: building.id, number, ownerName: 'M. Homonyme' });
  await assertImportsAlike(building);
});

test('it has the address of a buyer who has not signed in yet, and none that was revoked', async () => {
  const lot = await t.createLot();
  const sale = { lotIds: [lot.id], ownerName: 'Lucie Nouvelle', email: 'lucie@example.com', saleDate: dayFromNow(0) };
  await t.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/sales`, sale);
  const mistake = await t.staff.ok.post('/invitations', { email: 'erreur@example.com', lotIds: [lot.id] });
  await t.staff.ok.post(`/invitations/${mistake.id}/revoke`);
  const rows = rowsOf((await download({ id: lot.buildingId }))['Copropriétaires.csv']);
  assert.deepEqual(
    rows.map((row) => row['E-mail']),
    ['lucie@example.com'],
  );
});

test('the sample lists import with the same result too', async () => {
  for (const name of ['tilleuls.csv', 'accounting-export.csv']) {
    const building = await newImportBuilding(t);
    await building.run(importFixture(name), { defaultType: 'apartment' });
    await assertImportsAlike(building);
  }
});

test('it holds the building’s entries, documents, meetings and incidents, and nothing of another’s', async () => {
  const owner = await t.createOwner({ lots: [await t.createLot({ number: '12' })] });
  const { lot } = owner;
  const building = { id: lot.buildingId };
  const neighbour = await t.createOwner({ lots: [await t.createLot({ ownerName: 'Ailleurs' })] });
  await issue(neighbour.lot, { label: 'Ailleurs' });
  await fileIncident(neighbour, { description: 'Ailleurs, une autre fuite.' });
  await t.staff.ok.upload(`/documents?lotId=${neighbour.lot.id}&title=Ailleurs`, pdfFile());

  await issue(lot, { label: '=Charges T1', amountCents: 77_064, dueDate: dayFromNow(-10) });
  await issue(lot, { label: 'Charges T2', amountCents: 20_000, dueDate: dayFromNow(30) });
  await t.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/receipts`, {
    amountCents: 30_000,
    method: 'cheque',
    date: dayFromNow(0),
  });
  const file = (query, words) => t.staff.ok.upload(`/documents?datedOn=2026-03-01&${query}`, pdfFile('a.pdf', words));
  await file(`buildingId=${building.id}&heading=rules&title=../Règlement`, 'premier');
  await file(`buildingId=${building.id}&heading=rules&title=../RÈGLEMENT`, 'second');
  await file(`buildingId=${building.id}&heading=bankStatements&title=Mars`, 'banque');
  const lost = await file(`lotId=${lot.id}&title=Perdu`, 'perdu');
  const { fileKey } = await t.db
    .selectFrom('documents')
    .select('fileKey')
    .where('id', '=', lost.id)
    .executeTakeFirstOrThrow();
  await t.portal.storage.remove(fileKey);
  await t.staff.ok.post('/meetings', {
    buildingId: building.id,
    kind: 'ordinary',
    startsAt: `${dayFromNow(40)}T17:00:00Z`,
    location: 'Mairie',
    agenda: ['Comptes', 'Budget'],
  });
  const incident = await fileIncident(owner);
  await owner.ok.upload(`/incidents/${incident.id}/photos`, await createPhoto());
  await t.drain();
  await (await joinThread(owner, incident)).say('Ça coule encore');
  await t.standIns.chat.webhooks.settled();
  await t.staff.ok.post(`/incidents/${incident.id}/notes`, { body: 'Entre nous' });

  const files = await download(building);
  assert.deepEqual(Object.keys(files), [
    ...['Copropriétaires.csv', 'Écritures.csv', 'Assemblées.csv', 'Demandes.csv'],
    'Documents/Immeuble/Règlement de copropriété/2026-03-01 ..-Règlement.pdf',
    'Documents/Immeuble/Règlement de copropriété/2026-03-01 ..-RÈGLEMENT (2).pdf',
    'Documents/Conseil syndical/Relevés bancaires/2026-03-01 Mars.pdf',
    'Photos des demandes/Demande 1.jpg',
    'Lisez-moi.txt',
  ]);
  assert.deepEqual(Object.values(files)[5], pdfFile('a.pdf', 'second').content);
  assert.match(String(files['Lisez-moi.txt']), /INTROUVABLES.*\r\nDocuments\/Lots\/Lot 12\/2026-03-01 Perdu\.pdf/);
  assert.doesNotMatch(String(Buffer.concat(Object.values(files))), /Ailleurs|Entre nous/);

  const entries = rowsOf(files['Écritures.csv']);
  assert.deepEqual(
    entries.map((row) => [centsOf(row.Débit) - centsOf(row.Crédit), row['Solde débiteur'], row['À venir']]),
    [
      [77_064, '770,64', ''],
      [-30_000, '470,64', ''],
      [20_000, '670,64', 'Oui'],
    ],
  );
  assert.equal(entries[0].Libellé, "'=Charges T1");
  assert.equal(Object.values(rowsOf(files['Copropriétaires.csv'])[0]).at(-2), '470,64');
  assert.equal(rowsOf(files['Assemblées.csv'])[0]['Ordre du jour'], '1. Comptes\n2. Budget');
  assert.deepEqual(
    rowsOf(files['Demandes.csv']).map((row) => [row.Date, row.Auteur, row.Texte]),
    [incident.description, 'Ça coule encore'].map((text) => [
      dayFromNow(0).split('-').reverse().join('/'),
      owner.user.displayName,
      text,
    ]),
  );
});

test('files are read no faster than the zip is, and not at all once its reader has gone', async () => {
  const block = randomBytes(2 ** 16);
  const opened = [];
  async function* files() {
    for (let count = 0; count < 2000; count += 1) {
      opened.push(Readable.from(Array(64).fill(block), { objectMode: false }));
      yield { path: ['a.pdf'], content: opened.at(-1) };
    }
  }
  const zip = streamZip(files(), new Date());
  await sleep(100);
  zip.destroy();
  await sleep(100);
  assert.deepEqual(
    opened.map(({ destroyed }) => destroyed),
    [true],
  );
});

test('a file that fails midway fails the whole download', async () => {
  async function* failing() {
    yield Buffer.from('start');
    throw new Error('The bucket went away.');
  }
  await assert.rejects(
    buffer(streamZip([{ path: ['a.pdf'], content: Readable.from(failing()) }], new Date())),
    /went away/,
  );
});
