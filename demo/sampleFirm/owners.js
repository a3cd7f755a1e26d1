import uniqBy from 'lodash/uniqBy.js';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { wordsOf } from '#domain/words.js';
import { BUILDINGS, LOTS, NAMED_LOTS, USERS } from './property.js';

/** @import { OwnerFields } from '#domain/schemas/owners/ownerRecord.js' */
/** @import { OwnerPerson, PostalAddress } from '#domain/schemas/owners/owners.js' */

/**
 * @param {string} text As in "12 rue des Tilleuls, 75011 Paris".
 * @returns {PostalAddress}
 */
function addressOf(text) {
  const lines = text.split(', ');
  const town = String(lines.pop());
  return { lines, postcode: town.slice(0, 5), city: town.slice(6), country: null };
}

/**
 * @param {OwnerPerson['capacity']} capacity
 * @param {(string | { name: string, email: string, phone: string | null })[]} people
 * @returns {OwnerPerson[]}
 */
const each = (capacity, ...people) =>
  people.map((person) =>
    typeof person === 'string'
      ? { name: person, capacity, email: null, phone: null }
      : { name: person.name, capacity, email: person.email, phone: person.phone },
  );

const atTilleuls = { address: addressOf(BUILDINGS.tilleuls.address) };

/**
 * By the account's name. Whoever has no address here lives in the building.
 * @type {Record<string, Partial<OwnerFields>>}
 */
const RECORDS = {
  [USERS.owner.name]: atTilleuls,
  [USERS.neighbour.name]: atTilleuls,
  'Anne Rousseau et Paul Rousseau': { people: each('owner', USERS.mrsRousseau, USERS.mrRousseau) },
  'Bernard et Odile Chevalier': { people: each('owner', 'Bernard Chevalier', 'Odile Chevalier') },
  'Philippe et Agnès Renard': { people: each('owner', 'Philippe Renard', 'Agnès Renard') },
  'SCI du Fournil': {
    people: each('representative', { name: 'Damien Roux', email: 'damien.roux@example.com', phone: '+33199004120' }),
    address: addressOf('Zone des Moulins, 7 rue des Meuniers, 93500 Pantin'),
    email: 'sci.fournil@example.com',
  },
  'Indivision Garnier': {
    people: each('joint', 'Lucie Garnier', 'Étienne Garnier', 'Mathilde Garnier'),
    addressee: 'Lucie Garnier, pour l’indivision',
    address: addressOf('18 quai des Tanneurs, 69002 Lyon'),
    email: 'lucie.garnier@example.com',
    phone: '+33465710042',
  },
  'Yvette Colin': {
    people: [
      ...each('usufructuary', 'Yvette Colin'),
      ...each('bareOwner', { name: 'Thierry Colin', email: 'thierry.colin@example.com', phone: '+33261910077' }),
    ],
    email: null,
    phone: '+33199003310',
    delivery: 'post',
    notes: 'Les charges courantes sont réglées par Mme Colin, les gros travaux par son fils.',
  },
  'Jean-Baptiste Morel': { email: null, phone: '+33199007781', delivery: 'post', notes: 'Règle par chèque.' },
  'Succession Picard': {
    addressee: 'Maître Vidal, notaire',
    address: addressOf('2 place des Greffes, 93100 Montreuil'),
    email: 'etude.vidal@example.com',
  },
};

/**
 * The owners' records: couples, a company, an indivision, a usufruct, and two owners who get post.
 * @type {import('./index.js').Seed}
 */
export async function seed(trx, portal) {
  for (const [index, lot] of uniqBy(LOTS, 'ownerAccountId').entries()) {
    const { ownerAccountId, ownerName } = lot;
    const user = Object.values(USERS).find(({ id }) => id === lot.ownerIds[0]);
    const [building] = Object.values(BUILDINGS).filter(({ id }) => id === lot.buildingId);
    const { people = [], ...record } = {
      code: `450${String(index + 1).padStart(3, '0')}`,
      address: addressOf(building.address),
      email: user?.email ?? `${wordsOf(ownerName).join('.')}@example.com`,
      phone: user?.phone,
      ...RECORDS[ownerName],
    };
    await trx.updateTable('ownerAccounts').set(record).where('id', '=', ownerAccountId).execute();
    const rows = people.map((person, position) => ({ ...person, ownerAccountId, position }));
    if (rows.length > 0) await trx.insertInto('ownerPeople').values(rows).execute();
  }

  await trx
    .insertInto('ownerChanges')
    .values({
      ownerAccountId: NAMED_LOTS.ownerFlat.ownerAccountId,
      changedAt: parisInstant(addDays(parisDateOf(portal.now()), -40), '19:05'),
      changedBy: USERS.owner.id,
      isByStaff: false,
      before: { address: addressOf(BUILDINGS.belvedere.address) },
      after: atTilleuls,
    })
    .execute();
}
