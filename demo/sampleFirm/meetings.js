import { addDays, DATE_FORMAT, inParis, parisDateOf, parisInstant } from '#domain/dates.js';
import { addSampleDocument } from './documents.js';
import { BUILDINGS, sampleId, USERS } from './property.js';

/** @import { MeetingKind } from '#domain/schemas/meetings.js' */
/** @import { Seed } from './index.js' */

const TUESDAY = 2;
const HALL = 'Salle Olympe, 4 rue des Tilleuls, 75011 Paris';
const OFFICE = 'Dans les locaux du cabinet, 75011 Paris';
const ANNUAL_AGENDA = [
  'Élection du président de séance et des scrutateurs',
  'Approbation des comptes de l’exercice écoulé',
  'Vote du budget prévisionnel',
  'Cotisation au fonds de travaux',
  'Questions diverses',
];

/**
 * Each is held on a Tuesday evening, so many weeks from now.
 * @type {{ name: string, building: { id: string }, weeks: number, kind?: MeetingKind, location?: string,
 *   videoUrl?: string, agenda?: string[], papers?: string[], isCancelled?: boolean, isPostponed?: boolean }[]}
 */
const MEETINGS = [
  {
    name: 'next',
    building: BUILDINGS.tilleuls,
    weeks: 4,
    location: HALL,
    videoUrl: 'https://visio.example.com/tilleuls',
    agenda: ANNUAL_AGENDA.toSpliced(
      4,
      0,
      'Ravalement de la façade sur cour : choix de l’entreprise\n- examen des trois devis\n- calendrier des appels de fonds',
    ),
    papers: ['Budget prévisionnel', 'Devis de ravalement'],
  },
  {
    name: 'video',
    building: BUILDINGS.belvedere,
    weeks: 7,
    kind: 'extraordinary',
    isPostponed: true,
    videoUrl: 'https://visio.example.com/belvedere',
    agenda: ['Remplacement du portail du parking', 'Installation de bornes de recharge'],
  },
  { name: 'artisans', building: BUILDINGS.artisans, weeks: 9, location: OFFICE },
  { name: 'past', building: BUILDINGS.tilleuls, weeks: -48, location: HALL },
  { name: 'past belvedere', building: BUILDINGS.belvedere, weeks: -30, location: OFFICE },
  { name: 'cancelled', building: BUILDINGS.belvedere, weeks: -33, location: OFFICE, isCancelled: true },
];

/** @type {Seed} */
export async function seed(trx, portal) {
  for (const { name, building, weeks, papers = [], isCancelled, isPostponed, ...fields } of MEETINGS) {
    const date = inParis(portal.now()).add(weeks, 'weeks').isoWeekday(TUESDAY).format(DATE_FORMAT);
    const publishedAt = parisInstant(weeks > 0 ? addDays(parisDateOf(portal.now()), -2) : addDays(date, -30), '10:00');
    const meeting = { id: sampleId(`meeting ${name}`), buildingId: building.id, publishedAt };
    await trx
      .insertInto('meetings')
      .values({
        kind: 'ordinary',
        agenda: ANNUAL_AGENDA,
        ...fields,
        ...meeting,
        startsAt: parisInstant(date, '18:30'),
        formerStartsAt: isPostponed ? parisInstant(addDays(date, -7), '18:30') : null,
        publishedBy: USERS.manager.id,
        cancelledAt: isCancelled ? parisInstant(addDays(date, -10), '10:00') : null,
      })
      .execute();

    const attachment = { buildingId: building.id, meetingId: meeting.id };
    for (const title of papers) {
      await addSampleDocument(trx, portal, {
        ...attachment,
        id: sampleId(`document ${title}`),
        title,
        heading: 'meetingPapers',
        publishedAt,
      });
    }
    if (weeks > 0 || isCancelled) continue;
    await addSampleDocument(trx, portal, {
      ...attachment,
      id: sampleId(`minutes ${name}`),
      title: `Procès-verbal de l’assemblée générale ${date.slice(0, 4)}`,
      heading: 'minutes',
      publishedAt: parisInstant(addDays(date, 12), '10:00'),
    });
  }
}
