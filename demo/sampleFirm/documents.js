import { buffer } from 'node:stream/consumers';
import { addDays, inParis, parisDateOf } from '#domain/dates.js';
import { audienceFor, kindOfHeading } from '#domain/filing/headings.js';
import { createLetter } from '#server/print/letter.js';
import { BUILDINGS, lotOf, NAMED_LOTS, sampleId, USERS } from './property.js';

/** @import { RequestStatus } from '#domain/documents.js' */
/** @import { Heading } from '#domain/filing/headings.js' */
/** @import { DocumentKind } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Seed } from './index.js' */

const { ownerFlat, ownerStudio, neighbourFlat } = NAMED_LOTS;

/**
 * Stores a one-page PDF that says it is a sample.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, title: string, heading: Heading, publishedAt: Date, buildingId?: string, holdingId?: string,
 *   meetingId?: string, expiresOn?: string, isDraft?: boolean }} document
 */
export async function addSampleDocument(trx, portal, document) {
  const letter = await createLetter({ ...portal, db: trx }, { title: document.title, locale: 'fr' });
  letter.addPage(document.title);
  letter.paragraph(
    'Ce document est un exemple. Dans un vrai portail, vous liriez ici le fichier déposé par le cabinet.',
  );
  const { key, sizeBytes } = await portal.storage.save(await buffer(letter.finish()));
  const file = { fileKey: key, fileName: `${document.title}.pdf`, contentType: 'application/pdf', sizeBytes };
  const { heading, holdingId, publishedAt } = document;
  const audience = holdingId ? 'owner' : audienceFor({ heading });
  const filing = { audience, kind: kindOfHeading(heading), datedOn: parisDateOf(publishedAt) };
  await trx
    .insertInto('documents')
    .values({ ...document, ...filing, ...file, publishedBy: USERS.manager.id })
    .execute();
}

/**
 * @typedef {{ name: string, title: string, heading: Heading, age: number, daysLeft?: number, buildingId?: string,
 *   holdingId?: string, isDraft?: boolean }} Sample
 */

/** @param {Heading} heading @param {string} title @param {number} age @param {Partial<Sample>} [more] @returns {Sample} */
const paper = (heading, title, age, more) => ({
  name: title,
  title,
  heading,
  age,
  buildingId: BUILDINGS.tilleuls.id,
  ...more,
});
const OF_THE_FIRM = { buildingId: undefined };

/** Les Tilleuls lacks two headings, and its insurance ends soon. That of Le Belvédère has ended. @type {Sample[]} */
const DOCUMENTS = [
  ...Object.entries(BUILDINGS).map(([key, { id }], index) =>
    paper('rules', 'Règlement de copropriété', 700 - index * 9, { name: `rules ${key}`, buildingId: id }),
  ),
  paper('insurance', 'Attestation d’assurance de l’immeuble', 41, { name: 'insurance', daysLeft: 70 }),
  paper('insurance', 'Assurance multirisque', 380, { buildingId: BUILDINGS.belvedere.id, daysLeft: -15 }),
  paper('maintenanceLog', 'Carnet d’entretien', 130, { buildingId: BUILDINGS.belvedere.id }),
  paper('summarySheet', 'Fiche synthétique', 20),
  paper('summarySheet', 'Projet de fiche synthétique', 2, { buildingId: BUILDINGS.belvedere.id, isDraft: true }),
  paper('surveys', 'Dossier technique amiante', 610),
  paper('maintenanceContracts', 'Contrat d’entretien de l’ascenseur', 420, { daysLeft: 675 }),
  paper('maintenanceContracts', 'Contrat d’entretien de la chaufferie', 95, { daysLeft: 270 }),
  paper('firmContract', 'Contrat de syndic', 200, { daysLeft: 530 }),
  paper('accounts', 'Balance générale', 100),
  paper('bankStatements', 'Relevé bancaire n° 11', 38),
  paper('bankStatements', 'Relevé bancaire n° 12', 8),
  paper('firmLicence', 'Carte professionnelle', 300, { ...OF_THE_FIRM, daysLeft: 795 }),
  paper('firmInsurance', 'Responsabilité civile professionnelle', 60, { ...OF_THE_FIRM, daysLeft: 305 }),
  paper('firmGuarantee', 'Garantie financière', 60, { ...OF_THE_FIRM, daysLeft: 305 }),
  paper('charges', 'Relevé individuel de charges', 12, {
    name: 'statement',
    buildingId: ownerFlat.buildingId,
    holdingId: ownerFlat.holdingId,
  }),
];

/**
 * @type {{ name: string, lot: typeof ownerFlat, type: DocumentKind, status: RequestStatus, age: number, note?: string,
 *   documentId?: string, staffMessage?: string }[]}
 */
const REQUESTS = [
  {
    name: 'delivered',
    lot: ownerFlat,
    type: 'statement',
    status: 'delivered',
    age: 14,
    note: 'Pour ma déclaration de revenus.',
    documentId: sampleId('document statement'),
  },
  {
    name: 'rejected',
    lot: ownerFlat,
    type: 'other',
    status: 'rejected',
    age: 58,
    note: 'Le diagnostic énergétique de mon appartement.',
    staffMessage:
      'Le cabinet ne détient que le diagnostic de l’immeuble. Celui d’un appartement se commande auprès d’un diagnostiqueur certifié.',
  },
  {
    name: 'in progress',
    lot: ownerStudio,
    type: 'insurance',
    status: 'in_progress',
    age: 3,
    note: 'Mon assureur la demande pour le futur locataire.',
  },
  {
    name: 'submitted',
    lot: neighbourFlat,
    type: 'minutes',
    status: 'submitted',
    age: 2,
    note: 'Les trois derniers procès-verbaux, pour mon notaire.',
  },
  { name: 'without note', lot: lotOf(BUILDINGS.belvedere, 2), type: 'statement', status: 'submitted', age: 1 },
];

/** @type {Seed} */
export async function seed(trx, portal) {
  /** @param {number} days */
  const daysAgo = (days) => inParis(portal.now()).subtract(days, 'days').toDate();
  for (const { name, age, daysLeft, ...document } of DOCUMENTS) {
    const expiresOn = daysLeft === undefined ? undefined : addDays(parisDateOf(portal.now()), daysLeft);
    await addSampleDocument(trx, portal, {
      ...document,
      id: sampleId(`document ${name}`),
      publishedAt: daysAgo(age),
      expiresOn,
    });
  }
  const exemption = { buildingId: BUILDINGS.tilleuls.id, heading: 'lawsuits', reason: 'Aucune procédure en cours.' };
  await trx.insertInto('headingExemptions').values(exemption).execute();
  const requests = REQUESTS.map(({ name, lot, age, ...request }) => ({
    ...request,
    id: sampleId(`request ${name}`),
    holdingId: lot.holdingId,
    userId: lot.ownerIds[0],
    createdAt: daysAgo(age),
    updatedAt: daysAgo(request.status === 'submitted' ? age : age - 2),
  }));
  await trx.insertInto('documentRequests').values(requests).execute();
}
