import { sql } from 'kysely';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { defaultTermEnd } from '#domain/property/council.js';
import { lastDayOnHome } from '#domain/property/news.js';
import { writeHeadlines } from '#server/features/news/headlines.js';
import { BUILDINGS, sampleId, USERS } from './property.js';

const { tilleuls, belvedere, artisans } = BUILDINGS;

/** Each was elected so many days ago. The sample owner sits nowhere; the sample neighbour chairs. */
const SEATS = [
  { building: tilleuls, user: USERS.neighbour, age: 336, isChair: true },
  { building: tilleuls, user: USERS.mrsRousseau, age: 336 },
  { building: tilleuls, user: USERS.nguyen, age: 336 },
  { building: tilleuls, user: USERS.mrRousseau, age: 1432, isChair: true },
  { building: belvedere, user: USERS.daSilva, age: 210, isChair: true },
];

/** @type {{ name: string, buildings: { id: string }[], age: number, days?: [number, number], title: string, body: string }[]} */
const NEWS = [
  {
    name: 'water',
    buildings: [tilleuls],
    age: 1,
    days: [6, 6],
    title: 'Coupure d’eau de 9 h à 12 h',
    body: 'Le plombier remplace la vanne générale. L’eau froide et l’eau chaude seront coupées dans tout l’immeuble.\n\nPensez à fermer vos robinets et à ne pas lancer de lave-linge ce matin-là.',
  },
  {
    name: 'office',
    buildings: [tilleuls, belvedere, artisans],
    age: 20,
    title: 'Nouveaux horaires du cabinet',
    body: 'Le cabinet vous reçoit désormais du lundi au vendredi, de 9 h à 12 h 30, et l’après-midi sur rendez-vous.',
  },
  {
    name: 'lift',
    buildings: [tilleuls],
    age: 70,
    days: [-62, -60],
    title: 'Ascenseur à l’arrêt pour révision',
    body: 'Les câbles sont remplacés. Si vous avez besoin d’aide pour vos courses, prévenez la loge.',
  },
];

/** The managers, the councils and the news. @type {import('./index.js').Seed} */
export async function seed(trx, portal) {
  const today = parisDateOf(portal.now());
  await trx
    .insertInto('buildingManagers')
    .values([
      { buildingId: tilleuls.id, userId: USERS.manager.id },
      { buildingId: belvedere.id, userId: USERS.manager.id },
      { buildingId: artisans.id, userId: USERS.assistant.id },
    ])
    .execute();
  const holiday = { startsOn: addDays(today, 20), endsOn: addDays(today, 34) };
  await trx
    .insertInto('absences')
    .values({ id: sampleId('holiday'), userId: USERS.assistant.id, standInId: USERS.manager.id, ...holiday })
    .execute();
  for (const { building, user, age, isChair = false } of SEATS) {
    const startsOn = addDays(today, -age);
    const seat = { id: sampleId(`seat ${user.email}`), buildingId: building.id, userId: user.id, isChair };
    await trx
      .insertInto('councilSeats')
      .values({ ...seat, startsOn, endsOn: defaultTermEnd(startsOn) })
      .execute();
  }
  for (const { name, buildings, age, days, title, body } of NEWS) {
    const id = sampleId(`announcement ${name}`);
    const publishedOn = addDays(today, -age);
    const [startsOn, endsOn] = days?.map((day) => addDays(today, day)) ?? [];
    const dates = { startsOn, endsOn, shownUntil: lastDayOnHome({ startsOn, endsOn }, publishedOn) };
    await trx
      .insertInto('announcements')
      .values({ id, title, body, ...dates, publishedAt: parisInstant(publishedOn, '10:00') })
      .execute();
    await writeHeadlines(trx, sql`(select ${id}::uuid, unnest(${buildings.map((building) => building.id)}::uuid[]))`);
  }
}
