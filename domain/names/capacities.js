// The app's pages and the server's files use the same words.
export const CAPACITY_NAMES = {
  fr: {
    owner: 'Propriétaire',
    joint: 'Indivisaire',
    usufructuary: 'Usufruit',
    bareOwner: 'Nue-propriété',
    representative: 'Représentant',
  },
  en: {
    owner: 'Owner',
    joint: 'Joint owner',
    usufructuary: 'Usufructuary',
    bareOwner: 'Bare owner',
    representative: 'Representative',
  },
};
