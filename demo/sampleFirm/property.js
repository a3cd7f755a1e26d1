import { createHash } from 'node:crypto';
import { SAMPLE_ACCOUNTS } from './users.js';

/** @import { CardPayee, LotType } from '#domain/schemas/lots.js' */

// Every person, address and account here is made up. The phone numbers are in the ranges kept for fiction.

export const FIRM_NAME = 'Cabinet Fontaine & Associés';

/**
 * The same id at every run, so that tests and screenshots can link to a sample record by its name.
 * @param {string} name
 */
export function sampleId(name) {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/**
 * @param {{ email: string, name: string }} person
 * @param {string | null} phone
 * @param {'coowner' | 'staff'} [role]
 */
const user = ({ email, name }, phone, role = 'coowner') => ({ id: sampleId(email), email, name, phone, role });

export const USERS = {
  manager: user(SAMPLE_ACCOUNTS.manager, '+33199001020', 'staff'),
  assistant: user({ email: 'thomas.leroy@example.com', name: 'Thomas Leroy' }, '+33199001021', 'staff'),
  owner: user(SAMPLE_ACCOUNTS.owner, '+33199001234'),
  neighbour: user(SAMPLE_ACCOUNTS.neighbour, '+33199005678'),
  nguyen: user({ email: 'linh.nguyen@example.com', name: 'Linh Nguyen' }, '+33199002468'),
  mrsRousseau: user({ email: 'anne.rousseau@example.com', name: 'Anne Rousseau' }, null),
  mrRousseau: user({ email: 'paul.rousseau@example.com', name: 'Paul Rousseau' }, '+33199001357'),
  daSilva: user({ email: 'ines.dasilva@example.com', name: 'Inès Da Silva' }, '+33199009753'),
  /** Has an account but no lot, as after a sale. */
  formerOwner: user({ email: 'marc.aubert@example.com', name: 'Marc Aubert' }, null),
};

/**
 * @param {{ name: string, address: string, iban: string, cardPayee: CardPayee, stripeAccountId?: string }} facts
 * @param {{ name: string, phone: string | null }} manager
 */
const building = (facts, manager) => ({
  ...facts,
  id: sampleId(facts.name),
  accountHolder: `SDC ${facts.name}`,
  managerName: manager.name,
  managerPhone: String(manager.phone),
});

export const BUILDINGS = {
  tilleuls: building(
    {
      name: 'Résidence Les Tilleuls',
      address: '12 rue des Tilleuls, 75011 Paris',
      iban: 'FR7699999000010000001001252',
      cardPayee: 'connected',
      stripeAccountId: 'acct_1DemoTilleuls0001',
    },
    USERS.manager,
  ),
  belvedere: building(
    {
      name: 'Le Belvédère',
      address: '48 avenue du Belvédère, 94300 Vincennes',
      iban: 'FR7699999000010000002002486',
      cardPayee: 'firm',
    },
    USERS.manager,
  ),
  artisans: building(
    {
      name: 'Cour des Artisans',
      address: '5 passage des Artisans, 93100 Montreuil',
      iban: 'FR7699999000020000003003608',
      cardPayee: 'none',
    },
    USERS.assistant,
  ),
};

const { owner, neighbour, nguyen, mrsRousseau, mrRousseau, daSilva } = USERS;
const rousseaus = [mrsRousseau, mrRousseau];

/** @typedef {(typeof USERS)['owner']} SampleUser */
/** @typedef {[LotType, floor: number, surfaceM2: number | null, shares: number, owners: string | SampleUser[]]} Row */

/**
 * Lots are numbered from 1 in this order, and each building's shares add up to 10,000.
 * An owner given by name alone has no account.
 * @type {Record<keyof typeof BUILDINGS, Row[]>}
 */
const ROWS = {
  tilleuls: [
    ['commercial', 0, 86, 1180, 'SCI du Fournil'],
    ['apartment', 0, 31.5, 420, 'Geneviève Lambert'],
    ['apartment', 1, 68, 960, rousseaus],
    ['apartment', 1, 44, 620, [nguyen]],
    ['apartment', 2, 68, 980, [owner]],
    ['apartment', 2, 44, 640, 'Jean-Baptiste Morel'],
    ['apartment', 3, 68, 1000, [neighbour]],
    ['apartment', 3, 44, 650, 'Indivision Garnier'],
    ['apartment', 4, 68, 1020, 'Sophie Lefèvre'],
    ['apartment', 4, 44, 660, 'Moussa Diallo'],
    ['apartment', 5, 92.4, 1390, 'Bernard et Odile Chevalier'],
    ['cellar', -1, 6, 40, [owner]],
    ['cellar', -1, 5, 35, [neighbour]],
    ['cellar', -1, 7, 45, rousseaus],
    ['parking', -1, null, 120, [owner]],
    ['parking', -1, null, 120, 'Sophie Lefèvre'],
    ['parking', -1, null, 120, 'Bernard et Odile Chevalier'],
  ],
  belvedere: [
    ['apartment', 0, 52, 940, 'Yvette Colin'],
    ['apartment', 1, 74, 1420, [daSilva]],
    ['apartment', 1, 28.6, 560, [owner]],
    ['apartment', 2, 74, 1450, 'François Perrin'],
    ['apartment', 2, 28.6, 580, 'SCI Horizon'],
    ['apartment', 3, 74, 1480, 'Nathalie Boyer'],
    ['apartment', 3, 28.6, 600, 'Élodie Masson'],
    ['apartment', 4, 118, 2480, 'Philippe et Agnès Renard'],
    ['parking', -1, null, 150, [daSilva]],
    ['parking', -1, null, 150, 'François Perrin'],
    ['parking', -1, null, 150, 'Philippe et Agnès Renard'],
    ['cellar', -1, 4, 40, 'Yvette Colin'],
  ],
  artisans: [
    ['commercial', 0, 64, 1750, 'Atelier Boisseau SARL'],
    ['commercial', 0, 38, 1050, [neighbour]],
    ['apartment', 1, 57, 1600, 'Camille Faure'],
    ['apartment', 1, 41, 1150, 'Luc Barbier'],
    ['apartment', 2, 57, 1650, 'Amina Haddad'],
    ['apartment', 2, 41, 1200, 'Succession Picard'],
    ['apartment', 3, 49, 1500, 'Julien Gaillard'],
    ['cellar', -1, 9, 100, 'Camille Faure'],
  ],
};

/**
 * @param {keyof typeof BUILDINGS} buildingKey
 * @param {Row} row
 * @param {number} position
 */
function lotFrom(buildingKey, [type, floor, surfaceM2, shares, owners], position) {
  const hasLift = buildingKey !== 'artisans' && floor > 0;
  const isHeated = buildingKey === 'tilleuls' && (type === 'apartment' || type === 'commercial');
  /** @type {Record<string, number>} */
  const keys = {};
  if (hasLift) keys.ascenseur = Math.round((shares * (floor + 3)) / 60);
  if (isHeated) keys.chauffage = Math.round(Number(surfaceM2) * 1.5);
  const users = typeof owners === 'string' ? [] : owners;
  const ownerName = typeof owners === 'string' ? owners : users.map(({ name }) => name).join(' et ');
  return {
    id: sampleId(`lot ${buildingKey} ${position}`),
    buildingId: BUILDINGS[buildingKey].id,
    number: String(position),
    position,
    type,
    floor,
    surfaceM2,
    shares,
    keys,
    holdingId: sampleId(`holding ${buildingKey} ${position}`),
    ownerAccountId: sampleId(`owner ${buildingKey} ${ownerName}`),
    ownerName,
    ownerIds: users.map(({ id }) => id),
  };
}

export const LOTS = /** @type {(keyof typeof ROWS)[]} */ (Object.keys(ROWS)).flatMap((buildingKey) =>
  ROWS[buildingKey].map((row, index) => lotFrom(buildingKey, row, index + 1)),
);

/**
 * @param {{ id: string }} inBuilding
 * @param {number} number
 */
export const lotOf = (inBuilding, number) => LOTS.filter((lot) => lot.buildingId === inBuilding.id)[number - 1];

/** The lots of the sample accounts. The owner lives in the flat and lets the studio. */
export const NAMED_LOTS = {
  ownerFlat: lotOf(BUILDINGS.tilleuls, 5),
  ownerCellar: lotOf(BUILDINGS.tilleuls, 12),
  ownerParking: lotOf(BUILDINGS.tilleuls, 15),
  ownerStudio: lotOf(BUILDINGS.belvedere, 3),
  neighbourFlat: lotOf(BUILDINGS.tilleuls, 7),
  neighbourShop: lotOf(BUILDINGS.artisans, 2),
};
