// What a hand-over holds. It is in French whoever asks for it, since another French firm reads it.
import { extname } from 'node:path';
import { Readable } from 'node:stream';
import { formatDay, formatTime } from '#domain/dateFormats.js';
import { parisDateOf } from '#domain/dates.js';
import { HEADING_NAMES } from '#domain/names/headings.js';
import { INCIDENT_CATEGORY_NAMES } from '#domain/names/incidentCategories.js';
import { INCIDENT_STATUS_NAMES } from '#domain/names/incidentStatuses.js';
import { MEETING_KIND_NAMES } from '#domain/names/meetingKinds.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { selectFilesOfBuilding } from '#server/features/documents/index.js';
import { readIncidentsOfBuilding } from '#server/features/incidents/index.js';
import { selectMeetings } from '#server/features/meetings/index.js';
import { dateCell, readAll, streamSpreadsheet } from '#server/features/money/index.js';
import { MissingFileError } from '#server/gateways/storage/errors.js';
import { entryRows, listRows, readBooks } from './books.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { ZippedFile } from './zip.js' */
/** @typedef {{ path: string[], fileKey: string }} StoredFile */

const AUDIENCE_FOLDERS = { building: 'Immeuble', council: 'Conseil syndical', owner: 'Lots' };

const dayCell = (/** @type {Date | string} */ instant) => dateCell(parisDateOf(instant));

/** @type {(name: string, rows: Parameters<typeof streamSpreadsheet>[0]) => ZippedFile} */
const spreadsheet = (name, rows) => ({ path: [`${name}.csv`], content: streamSpreadsheet(rows), isText: true });

/** @type {(db: Db, staff: Viewer, buildingId: string) => AsyncGenerator<unknown[]>} */
async function* meetingRows(db, staff, buildingId) {
  yield ['Date', 'Heure', 'Assemblée', 'Lieu', 'Visioconférence', 'Ordre du jour', 'Documents', 'Annulée le'];
  const meetings = selectMeetings(db, staff).where('meetings.buildingId', '=', buildingId);
  for await (const meeting of readAll(meetings, ['meetings.startsAt', 'meetings.id'])) {
    const { startsAt, kind, location, videoUrl, agenda, documents, cancelledAt } = meeting;
    yield [
      ...[dayCell(startsAt), formatTime(startsAt, 'fr'), MEETING_KIND_NAMES.fr[kind], location, videoUrl],
      agenda.map((item, index) => `${index + 1}. ${item}`).join('\n'),
      documents.map(({ title }) => title).join('\n'),
      cancelledAt && dayCell(cancelledAt),
    ];
  }
}

/**
 * A row for each incident, update and message, since a whole thread would overflow a cell.
 * @param {Db} db
 * @param {string} buildingId
 * @param {StoredFile[]} photos Gains those of each incident.
 */
async function* incidentRows(db, buildingId, photos) {
  yield ['N°', 'Objet', 'Lot', 'Urgent', 'État', 'Date', 'Auteur', 'Texte'];
  let number = 0;
  for await (const incident of readIncidentsOfBuilding(db, buildingId)) {
    number += 1;
    const { kind, title, category, lotNumber, urgency, status, createdAt, description } = incident;
    const subject = title ?? INCIDENT_CATEGORY_NAMES.fr[kind === 'question' ? kind : category];
    const about = [
      number,
      subject,
      lotNumber ?? 'Parties communes',
      urgency === 'urgent' ? 'Oui' : null,
      INCIDENT_STATUS_NAMES.fr[status],
    ];
    yield [...about, dayCell(createdAt), incident.reportedBy ?? incident.reporterName, description];
    for (const update of incident.updates.toReversed())
      yield [...about, dayCell(update.createdAt), 'Syndic', update.body];
    for (const { sentAt, authorName, body } of incident.messages) yield [...about, dayCell(sentAt), authorName, body];
    photos.push(
      ...incident.photoKeys.map((fileKey) => ({ path: ['Photos des demandes', `Demande ${number}.jpg`], fileKey })),
    );
  }
}

/** @type {(db: Db, buildingId: string) => AsyncGenerator<StoredFile>} */
async function* listDocuments(db, buildingId) {
  for await (const document of readAll(selectFilesOfBuilding(db, buildingId), [
    'documents.publishedAt',
    'documents.id',
  ])) {
    const { audience, heading, lotNumber, isDraft, datedOn, title, fileName, fileKey } = document;
    const folder = audience === 'owner' ? `Lot ${lotNumber}` : HEADING_NAMES.fr[heading];
    const name = `${datedOn} ${isDraft ? '(brouillon) ' : ''}${title}${extname(fileName)}`;
    yield { path: ['Documents', AUDIENCE_FOLDERS[audience], folder, name], fileKey };
  }
}

/** @param {{ name: string, address: string, iban: string | null }} building @param {string} today @param {string[]} missing */
const explain = ({ name, address, iban }, today, missing) => [
  `${name}, ${address}`,
  `Dossier arrêté le ${formatDay(today, 'fr')}. Il contient des données personnelles.`,
  ...(iban ? [`Compte de la copropriété : ${iban}`] : []),
  '',
  'Copropriétaires.csv : les lots, leurs clés, leurs titulaires et les soldes à cette date, avec les vendeurs dont le compte n’est pas soldé. Le solde d’un compte est répété sur chacune de ses lignes.',
  'Écritures.csv : tous les mouvements de chaque compte. Les appels déjà émis pour une échéance ultérieure sont marqués « À venir » : ils ne sont pas dans les soldes, et restent à reprendre.',
  'Assemblées.csv, Demandes.csv : les assemblées générales, puis les incidents et les questions avec leurs échanges.',
  'Documents : classés par destinataires, puis par rubrique ou par lot. Ceux des lots peuvent concerner un ancien propriétaire.',
  ...(missing.length > 0 ? ['', 'FICHIERS INTROUVABLES, absents de ce dossier :', ...missing] : []),
];

/**
 * The files are made or opened one by one, as they are asked for.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} buildingId
 */
export async function openHandOver({ db, storage, now }, staff, buildingId) {
  const building = await requireBuilding(db, buildingId);
  const today = parisDateOf(now());
  const books = await readBooks(db, buildingId, today);

  /** @returns {AsyncGenerator<ZippedFile>} */
  async function* listFiles() {
    /** @type {StoredFile[]} */
    const photos = [];
    yield spreadsheet('Copropriétaires', listRows(books));
    yield spreadsheet('Écritures', entryRows(db, books));
    yield spreadsheet('Assemblées', meetingRows(db, staff, buildingId));
    yield spreadsheet('Demandes', incidentRows(db, buildingId, photos));

    const missing = [];
    for (const stored of [listDocuments(db, buildingId), photos]) {
      for await (const { path, fileKey } of stored) {
        // One lost file must not keep the rest from the next firm.
        const content = await storage.read(fileKey).catch((error) => {
          if (!(error instanceof MissingFileError)) throw error;
        });
        if (content) yield { path, content };
        else missing.push(path.join('/'));
      }
    }
    const readMe = Buffer.from(`\ufeff${explain(building, today, missing).join('\r\n')}\r\n`);
    yield { path: ['Lisez-moi.txt'], content: Readable.from([readMe]), isText: true };
  }
  return { name: `${building.name} - ${today}`, files: listFiles() };
}
