// The app's pages and the server's notices use the same words. A question has no category, and goes by this name.
export const INCIDENT_CATEGORY_NAMES = {
  fr: {
    leak: 'Fuite d’eau',
    electrical: 'Électricité',
    lift: 'Ascenseur',
    access: 'Accès et serrures',
    common_areas: 'Parties communes',
    other: 'Autre incident',
    question: 'Question',
  },
  en: {
    leak: 'Water leak',
    electrical: 'Electrical',
    lift: 'Lift',
    access: 'Access and locks',
    common_areas: 'Common areas',
    other: 'Other incident',
    question: 'Question',
  },
};
