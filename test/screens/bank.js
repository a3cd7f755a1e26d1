import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { BUILDINGS } from '#demo/sampleFirm/property.js';

const path = `staff/bank/${BUILDINGS.tilleuls.id}`;
const IMPORT = /Importer un relevé|Import a statement/;

/** Sent again, a statement adds nothing. */
const afterAnImport =
  (to = path) =>
  async (api, { statementPath }) => {
    await api.upload('/statements', { name: basename(statementPath), content: await readFile(statementPath) });
    return to;
  };

const pick = (content, shown) => async (app) => {
  await app.pick(IMPORT, [{ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }]);
  await app.see(shown);
};

async function undo(app) {
  await app.tap(/Relevés importés|Imported statements/, { role: 'radio' });
  await app.tap(/Annuler l’import de|Undo the import of/);
}

export default [
  { name: 'bank', path: afterAnImport('staff/bank') },
  { name: 'bank-review', path: afterAnImport() },
  { name: 'bank-choose', path: afterAnImport(), steps: (app) => app.tap(/^Indivision Garnier/) },
  { name: 'bank-split', path: afterAnImport(), steps: (app) => app.tap(/^(Répartir|Split).*REMISE/) },
  { name: 'bank-out', path: afterAnImport(), steps: (app) => app.tap(/Sorties|Money out/, { role: 'radio' }) },
  { name: 'bank-undo', path: afterAnImport(), steps: undo },
  { name: 'bank-empty', path: `staff/bank/${BUILDINGS.artisans.id}` },
  {
    name: 'bank-question',
    path: `staff/bank/${BUILDINGS.artisans.id}`,
    steps: pick(
      'Date,Description,Amount\n03/04/2025,FAURE,870.00\n03/05/2025,PRLV EDF,-5.00',
      /Le mois, puis|Month, then/,
    ),
  },
  {
    name: 'bank-other-account',
    path: `staff/bank/${BUILDINGS.artisans.id}`,
    steps: pick(`IBAN;${BUILDINGS.belvedere.iban}\nDate;Libellé;Débit;Crédit\n20/03/2025;COLIN;;10,00`, /Le Belvédère/),
  },
].map((screen) => ({ as: 'manager', ...screen }));
