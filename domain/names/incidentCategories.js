// The app's pages and the server's notices use the same words.
export const INCIDENT_CATEGORY_NAMES = {
  fr: {
    leak: 'Fuite d’eau',
    electrical: 'Électricité',
    lift: 'Ascenseur',
    access: 'Accès et serrures',
    common_areas: 'Parties communes',
    other: 'Autre incident',
  },
  en: {
    leak: 'Water leak',
    electrical: 'Electrical',
    lift: 'Lift',
    access: 'Access and locks',
    common_areas: 'Common areas',
    other: 'Other incident',
  },
};
