import { CAPACITY_NAMES } from '#domain/names/capacities.js';

export const fr = {
  file: 'Liste des copropriétaires - {{building}}',
  columns: { name: 'Copropriétaire', lots: 'Lots', people: 'Titulaires', address: 'Domicile' },
  capacities: CAPACITY_NAMES.fr,
};

export const en = {
  file: 'List of co-owners - {{building}}',
  columns: { name: 'Co-owner', lots: 'Lots', people: 'Holders', address: 'Address' },
  capacities: CAPACITY_NAMES.en,
};
