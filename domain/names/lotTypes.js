// The app's pages and the server's files use the same words.
export const LOT_TYPE_NAMES = {
  fr: { apartment: 'Appartement', parking: 'Parking', cellar: 'Cave', commercial: 'Local commercial' },
  en: { apartment: 'Apartment', parking: 'Parking space', cellar: 'Cellar', commercial: 'Commercial unit' },
};
