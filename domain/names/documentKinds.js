// The app's pages and the server's notices use the same words.
export const DOCUMENT_KIND_NAMES = {
  fr: {
    statement: 'Relevé de compte',
    minutes: 'Procès-verbal d’assemblée',
    rules: 'Règlement de copropriété',
    insurance: 'Attestation d’assurance',
    other: 'Autre document',
  },
  en: {
    statement: 'Account statement',
    minutes: 'Meeting minutes',
    rules: 'Building rules',
    insurance: 'Insurance certificate',
    other: 'Other document',
  },
};
