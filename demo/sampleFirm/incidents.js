import { Readable } from 'node:stream';
import sharp from 'sharp';
import { inParis } from '#domain/dates.js';
import { preparePhoto } from '#server/http/preparePhoto.js';
import { BUILDINGS, lotOf, NAMED_LOTS, sampleId, USERS } from './property.js';

/** @import { IncidentCategory, IncidentStatus } from '#domain/incidents.js' */
/** @import { Seed } from './index.js' */

/**
 * @typedef {object} SampleIncident
 * @property {string} name
 * @property {(typeof NAMED_LOTS)['ownerFlat']} lot
 * @property {IncidentCategory} category
 * @property {IncidentStatus} status
 * @property {boolean} [isUrgent]
 * @property {string} [sharedIncidentId]
 * @property {number} daysAgo
 * @property {string} description
 * @property {[author: (typeof USERS)['owner'], body: string][]} [thread]
 */

const HOUR_MS = 3600_000;
const { manager, assistant, owner, neighbour } = USERS;

const SHARED_LIFT_ID = sampleId('shared lift');

/** @type {SampleIncident[]} */
const INCIDENTS = [
  {
    name: 'incident leak',
    lot: NAMED_LOTS.ownerFlat,
    category: 'leak',
    status: 'in_progress',
    daysAgo: 2,
    description: 'Une auréole s’agrandit au plafond de la salle de bains, côté cour. Quelques gouttes tombent le soir.',
    thread: [
      [manager, 'Bonjour, merci pour la photo. Je contacte votre voisin du 3e et notre plombier.'],
      [owner, 'Merci. Je suis chez moi tous les matins cette semaine.'],
      [manager, 'Le plombier passera chez vous deux, le matin. Pensez à déclarer le sinistre à votre assureur.'],
    ],
  },
  {
    name: 'incident gate',
    lot: NAMED_LOTS.ownerParking,
    category: 'access',
    status: 'resolved',
    daysAgo: 9,
    description: 'Ma télécommande n’ouvre plus la porte du parking, même avec une pile neuve.',
    thread: [[assistant, 'Le récepteur a été remplacé. Pouvez-vous nous confirmer que tout fonctionne ?']],
  },
  {
    name: 'incident light',
    lot: NAMED_LOTS.ownerStudio,
    category: 'common_areas',
    status: 'closed',
    daysAgo: 74,
    description: 'La minuterie du palier du 1er étage ne s’allume plus.',
    thread: [
      [manager, 'L’électricien est passé ce matin.'],
      [owner, 'Mon locataire me le confirme, merci.'],
    ],
  },
  {
    name: 'incident lift',
    lot: lotOf(BUILDINGS.belvedere, 2),
    category: 'lift',
    status: 'open',
    isUrgent: true,
    daysAgo: 0,
    description:
      'L’ascenseur est arrêté entre deux étages. Personne n’est dedans, mais notre voisine du 4e ne peut plus sortir.',
  },
  {
    name: 'incident socket',
    lot: NAMED_LOTS.neighbourShop,
    category: 'electrical',
    status: 'acknowledged',
    daysAgo: 3,
    description: 'Le coffret électrique de la cour ne ferme plus et prend la pluie.',
    thread: [
      [assistant, 'Bien noté, nous demandons un devis.'],
      [neighbour, 'Je l’ai couvert d’une bâche en attendant.'],
    ],
  },
  {
    name: 'incident lift duplicate',
    lot: NAMED_LOTS.neighbourFlat,
    category: 'lift',
    status: 'in_progress',
    sharedIncidentId: SHARED_LIFT_ID,
    daysAgo: 3,
    description: 'L’ascenseur reste au rez-de-chaussée, portes ouvertes, depuis hier soir.',
  },
];

/** A damp patch on a ceiling, drawn rather than photographed. */
const CEILING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <filter id="damp">
    <feTurbulence type="fractalNoise" baseFrequency="0.008" numOctaves="4" seed="7"/>
    <feDisplacementMap in="SourceGraphic" scale="160" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="3"/>
  </filter>
  <rect width="1200" height="900" fill="#ece9e2"/>
  <g filter="url(#damp)" stroke="#a5793d" stroke-width="9">
    <ellipse cx="620" cy="400" rx="330" ry="230" fill="#dfd0ac"/>
    <ellipse cx="640" cy="430" rx="170" ry="120" fill="#cdb27e"/>
  </g>
  <path d="M0 780 700 700 1200 790V900H0Z" fill="#c9d3d6"/>
  <path d="M700 700V900H1200V790Z" fill="#b4c0c4"/>
</svg>`;

/** An hour ago for today's, and otherwise in the morning, so that the replies fall in office hours. @param {Date} now @param {number} daysAgo */
const filedAt = (now, daysAgo) =>
  (daysAgo
    ? inParis(now).subtract(daysAgo, 'days').set({ hour: 9, minute: 12 })
    : inParis(now).subtract(1, 'hour')
  ).toDate();

/** The caretaker phoned it in, and staff shared it. @type {Seed} */
async function seedSharedLift(trx, portal) {
  const incidentId = SHARED_LIFT_ID;
  const on = (/** @type {number} */ daysAgo) => filedAt(portal.now(), daysAgo);
  await trx
    .insertInto('incidents')
    .values({
      id: incidentId,
      buildingId: BUILDINGS.tilleuls.id,
      title: 'Ascenseur en panne',
      category: 'lift',
      urgency: 'normal',
      status: 'in_progress',
      description: 'La cabine ne quitte plus le rez-de-chaussée. Une affiche est posée sur la porte.',
      isEnteredByStaff: true,
      enteredBy: assistant.id,
      reportedBy: 'le gardien',
      assigneeId: manager.id,
      createdAt: on(3),
      updatedAt: on(1),
    })
    .execute();
  const updates = [
    { createdAt: on(2), body: 'Le technicien est passé : la carte de commande des portes est à remplacer.' },
    { createdAt: on(1), body: 'La pièce est commandée. Le gardien peut monter vos courses en attendant.' },
  ];
  await trx
    .insertInto('incidentUpdates')
    .values(updates.map((update, index) => ({ ...update, id: sampleId(`shared lift ${index}`), incidentId })))
    .execute();
  await trx
    .insertInto('incidentFollowers')
    .values({ incidentId, userId: USERS.mrsRousseau.id, createdAt: on(2) })
    .execute();
  const note = { id: sampleId('shared lift note'), body: 'Pièce couverte par le contrat d’entretien.' };
  await trx
    .insertInto('incidentNotes')
    .values({ ...note, incidentId, authorId: manager.id, createdAt: on(1) })
    .execute();
}

/** @type {Seed} */
export async function seed(trx, portal) {
  await seedSharedLift(trx, portal);
  for (const { name, lot, isUrgent, daysAgo, thread = [], ...facts } of INCIDENTS) {
    const incidentId = sampleId(name);
    const { holdingId, buildingId } = lot;
    const createdAt = filedAt(portal.now(), daysAgo);
    const hoursLater = (/** @type {number} */ hours) => new Date(createdAt.getTime() + hours * HOUR_MS);
    await trx
      .insertInto('incidents')
      .values({
        ...facts,
        id: incidentId,
        holdingId,
        buildingId,
        userId: lot.ownerIds[0],
        urgency: isUrgent ? 'urgent' : 'normal',
        createdAt,
        updatedAt: hoursLater(thread.length),
      })
      .execute();
    await trx.insertInto('chatRooms').values({ incidentId, holdingId }).execute();
    for (const [index, [author, body]] of thread.entries()) {
      const message = { id: sampleId(`${name} ${index}`), incidentId, body, sentAt: hoursLater(0.7 * (index + 1)) };
      await trx
        .insertInto('messages')
        .values({ ...message, authorId: author.id, authorRole: author.role })
        .execute();
    }
  }

  const { full, thumbnail } = await preparePhoto(
    portal.storage,
    Readable.from(await sharp(Buffer.from(CEILING)).jpeg().toBuffer()),
  );
  await trx
    .insertInto('incidentPhotos')
    .values({
      incidentId: sampleId('incident leak'),
      id: sampleId('incident leak photo'),
      position: 0,
      fileKey: (await portal.storage.save(full)).key,
      thumbnailFileKey: (await portal.storage.save(thumbnail)).key,
    })
    .execute();
}
