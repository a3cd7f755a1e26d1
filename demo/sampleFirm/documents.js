import { buffer } from 'node:stream/consumers';
import { inParis } from '#domain/dates.js';
import { createLetter } from '#server/print/letter.js';
import { BUILDINGS, lotOf, NAMED_LOTS, sampleId, USERS } from './property.js';

/** @import { RequestStatus } from '#domain/documents.js' */
/** @import { DocumentKind } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Seed } from './index.js' */

const { ownerFlat, ownerStudio, neighbourFlat } = NAMED_LOTS;

/**
 * Stores a one-page PDF that says it is a sample.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, title: string, kind: DocumentKind, publishedAt: Date, buildingId: string, holdingId?: string,
 *   meetingId?: string }} document
 */
export async function addSampleDocument(trx, portal, document) {
  const letter = await createLetter({ ...portal, db: trx }, { title: document.title, locale: 'fr' });
  letter.addPage(document.title);
  letter.paragraph(
    'Ce document est un exemple. Dans un vrai portail, vous liriez ici le fichier déposé par le cabinet.',
  );
  const { key, sizeBytes } = await portal.storage.save(await buffer(letter.finish()));
  const file = { fileKey: key, fileName: `${document.title}.pdf`, contentType: 'application/pdf', sizeBytes };
  await trx
    .insertInto('documents')
    .values({ ...document, ...file, publishedBy: USERS.manager.id })
    .execute();
}

/** @type {{ name: string, title: string, kind: DocumentKind, age: number, buildingId: string, holdingId?: string }[]} */
const DOCUMENTS = [
  ...Object.entries(BUILDINGS).map(([key, { id }], index) => ({
    name: `rules ${key}`,
    title: 'Règlement de copropriété',
    kind: /** @type {const} */ ('rules'),
    age: 700 - index * 9,
    buildingId: id,
  })),
  {
    name: 'insurance',
    title: 'Attestation d’assurance de l’immeuble',
    kind: 'insurance',
    age: 41,
    buildingId: BUILDINGS.tilleuls.id,
  },
  { name: 'logbook', title: 'Carnet d’entretien', kind: 'other', age: 130, buildingId: BUILDINGS.belvedere.id },
  {
    name: 'statement',
    title: 'Relevé individuel de charges',
    kind: 'statement',
    age: 12,
    buildingId: ownerFlat.buildingId,
    holdingId: ownerFlat.holdingId,
  },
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
  for (const { name, age, ...document } of DOCUMENTS) {
    await addSampleDocument(trx, portal, { ...document, id: sampleId(`document ${name}`), publishedAt: daysAgo(age) });
  }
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
