// The app's pages and the server's calendar files use the same words.
export const MEETING_KIND_NAMES = {
  fr: { ordinary: 'Assemblée générale ordinaire', extraordinary: 'Assemblée générale extraordinaire' },
  en: { ordinary: 'Annual general meeting', extraordinary: 'Extraordinary general meeting' },
};
