import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isCalendarDate } from '#domain/dates.js';
import { proposeFiling } from './proposal.js';

// Made-up names, model-labelled: name, heading, date, expiry.
const NAMES = [
  ['Règlement de copropriété.pdf', 'rules'],
  ['REGLEMENT_COPRO_EDD_1974.PDF', 'rules', '1974-01-01'],
  ['Modificatif n°2 du 3 mai 2004.pdf', 'rules', '2004-05-03'],
  ['fiche-synthetique-2026.pdf', 'summarySheet', '2026-01-01'],
  ['CarnetEntretien2026.docx', 'maintenanceLog', '2026-01-01'],
  ['DTA amiante parties communes 12.09.19.pdf', 'surveys', '2019-09-12'],
  ['DPE collectif valable jusqu’au 14-06-2034.pdf', 'surveys', null, '2034-06-14'],
  ['Attestation assurance MRI 2026 échéance mars 2027.pdf', 'insurance', '2026-01-01', '2027-03-31'],
  ['Assurance du 01-04-2026 au 31-03-2027.pdf', 'insurance', '2026-04-01', '2027-03-31'],
  ['Contrat nettoyage 2025-2026.pdf', 'contracts', '2025-01-01'],
  ['Contrat d’entretien ascenseur 1er février 2024.pdf'.normalize('NFD'), 'maintenanceContracts', '2024-02-01'],
  ['PV AG 2026-06-15.pdf', 'minutes', '2026-06-15'],
  ['20250612_AGO_proces-verbal signé.pdf', 'minutes', '2025-06-12'],
  ['Devis toiture voté.pdf', 'minutes'],
  ['Convocation AG du 15062026.pdf', 'meetingPapers', '2026-06-15'],
  ['Contrat de syndic 2026.pdf', 'firmContract', '2026-01-01'],
  ['Balance générale au 31.12.2025.xlsx', 'accounts', '2025-12-31'],
  ['Relevé général des dépenses 2025.pdf', 'accounts', '2025-01-01'],
  ['Relevé bancaire du 01-11-2026 au 30-11-2026.pdf', 'bankStatements', '2026-11-01'],
  ['releves_BNP_2026_03.pdf', 'bankStatements', '2026-03-01'],
  ['Rapprochement déc 2026.pdf', 'bankStatements', '2026-12-01'],
  ['Assignation assurance dommages-ouvrage.pdf', 'lawsuits'],
  ['Liste des copropriétaires.xlsx', 'ownerList'],
  ['Carte professionnelle expire 30-09-2028.pdf', 'firmLicence', null, '2028-09-30'],
  ['Attestation RC Pro 2027.pdf', 'firmInsurance', '2027-01-01'],
  ['Assurance du cabinet.pdf', 'firmInsurance'],
  ['Garantie financière 2027.pdf', 'firmGuarantee', '2027-01-01'],
  ['Appel de fonds T2 2026 lot 12.pdf', 'notices', '2026-04-01'],
  ['Décompte de charges lot 11 2025.pdf', 'charges', '2025-01-01'],
  ['Relevé de compte 2026.pdf', null, '2026-01-01'],
  ['Contrat de travail gardienne.pdf', null],
  ['Attestation assurance Mme Témoin.pdf', null],
  ['Diagnostic lot 4.pdf', null],
  ['Procès-verbal de constat.pdf', null],
  ['RCP.pdf', null],
  ['scan2031.pdf', null],
];

test('headings and dates are proposed from French names, and none from an unclear one', () => {
  for (const [name, heading, datedOn = null, expiresOn = null] of NAMES) {
    const proposed = proposeFiling(name);
    assert.deepEqual([proposed.heading, proposed.datedOn, proposed.expiresOn], [heading, datedOn, expiresOn], name);
  }
});

test("a folder of the council's or of one owner keeps a plain name from everyone", () => {
  const folders = ['/Archives/2026/', '/Contentieux/', '/Les Lilas/Lot 12/', '/Conseil syndical/'];
  assert.deepEqual(
    folders.map((folder) => proposeFiling('Contrat eau.pdf', folder).heading),
    ['contracts', null, null, null],
  );
  assert.equal(proposeFiling('Jugement.pdf', '/Contentieux/').heading, 'lawsuits');
});

test('a title is the name, made readable', () => {
  const names = ['fiche-synthetique-2026.pdf', 'PV_AG_2026-06-15 (1).PDF', 'Procès-verbal d’été.pdf'];
  assert.deepEqual(
    names.map((name) => proposeFiling(name).title),
    ['Fiche synthetique 2026', 'PV AG 2026-06-15', 'Procès-verbal d’été'],
  );
});

test('whatever else a name says, words of the council or of one owner keep it from everyone', () => {
  const restricted = fc.constantFrom(
    'relevé bancaire',
    'Jugement',
    'impayés',
    'appel de fonds',
    'conseil syndical',
    'lot 7',
  );
  const other = fc.constantFrom(...NAMES.map(([name]) => name));
  fc.assert(
    fc.property(other, restricted, other, (...parts) => {
      const { heading, audience } = proposeFiling(parts.join('_'));
      return heading === null || audience !== 'building';
    }),
    { seed: 16, numRuns: 300 },
  );
});

test('any figures give real days or none', () => {
  const part = fc.oneof(
    fc.nat(40),
    fc.integer({ min: 1890, max: 2110 }),
    fc.constantFrom('fin', 'février', 'T4', 'au'),
  );
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const { datedOn, expiresOn } = proposeFiling(`Contrat ${parts.join('-')}.pdf`);
      return [datedOn, expiresOn].every((date) => date === null || isCalendarDate(date));
    }),
    { seed: 16, numRuns: 500 },
  );
});
