import { BUILDINGS, sampleId, USERS } from './property.js';

/** @import { ContactFields } from '#domain/schemas/contacts.js' */
/** @import { Seed } from './index.js' */

const tilleuls = BUILDINGS.tilleuls.id;
const belvedere = BUILDINGS.belvedere.id;

/**
 * All made up, except 18 and 112, which are the real emergency numbers.
 * @type {ContactFields[]}
 */
const CONTACTS = [
  {
    category: 'emergency',
    label: 'Astreinte du cabinet',
    phone: '+33199001099',
    hours: 'Soirs, week-ends et jours fériés',
  },
  { category: 'emergency', label: 'Pompiers', phone: '18', hours: '24 h/24' },
  { category: 'emergency', label: 'Numéro d’urgence européen', phone: '112', hours: '24 h/24' },
  {
    category: 'manager',
    label: 'Accueil du cabinet',
    phone: '+33199001000',
    hours: 'En semaine, 9 h – 18 h',
  },
  { category: 'manager', label: 'Comptabilité', phone: '+33199001030', hours: 'Mardi et jeudi matin' },
  {
    category: 'caretaker',
    label: 'Mme Ferreira, gardienne',
    phone: '+33199000112',
    hours: 'Le matin, sauf le dimanche',
    buildingId: tilleuls,
  },
  { category: 'services', label: 'Ascensoriste', phone: '+33199004545', hours: '24 h/24', buildingId: tilleuls },
  {
    category: 'services',
    label: 'Chauffagiste',
    phone: '+33199007820',
    hours: 'En semaine, 8 h – 17 h',
    buildingId: tilleuls,
  },
  { category: 'services', label: 'Portail et interphone', phone: '+33199003316', buildingId: belvedere },
  {
    category: 'emergency',
    label: 'Plombier de garde',
    phone: '+33199000707',
    hours: '24 h/24',
    buildingId: BUILDINGS.artisans.id,
  },
];

/** @type {Seed} */
export async function seed(trx) {
  const rows = CONTACTS.map((contact) => ({
    ...contact,
    id: sampleId(`contact ${contact.label}`),
    createdBy: USERS.manager.id,
  }));
  await trx.insertInto('contacts').values(rows).execute();
}
