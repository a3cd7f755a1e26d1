export const fr = {
  demo: 'Document de démonstration, sans valeur',
  continued: '{{subject}} (suite)',
  howToPay: 'Pour régler par virement',
  accountHolder: 'Titulaire du compte',
  payee: 'Bénéficiaire',
  unnamedPayee: 'Votre copropriété ({{buildingName}}). Demandez le nom exact du compte à votre gestionnaire.',
  iban: 'IBAN',
  askIban: 'À demander à votre gestionnaire',
  reference: 'Référence à rappeler',
  scan: 'À scanner dans votre appli bancaire',
  poster: {
    heading: 'Avis aux résidents',
    fileName: 'Affiche',
    published: 'Le syndic, le {{date}}',
    corrected: 'Le syndic, le {{date}}. Cet avis remplace le précédent.',
  },
  sample: {
    title: 'Exemple de courrier',
    to: 'Nom du destinataire\nNuméro et voie\nCode postal et ville',
    text: 'Imprimez cette page à 100 % et pliez-la en trois : l’adresse doit paraître dans la fenêtre de l’enveloppe.',
  },
};

export const en = {
  demo: 'Demonstration only: not a valid document',
  continued: '{{subject}} (continued)',
  howToPay: 'To pay by bank transfer',
  accountHolder: 'Account holder',
  payee: 'Payee',
  unnamedPayee: 'Your co-ownership ({{buildingName}}). Ask your manager for the exact name of the account.',
  iban: 'IBAN',
  askIban: 'Ask your manager',
  reference: 'Reference to quote',
  scan: 'Scan with your banking app',
  poster: {
    heading: 'Notice to residents',
    fileName: 'Poster',
    published: 'The management firm, {{date}}',
    corrected: 'The management firm, {{date}}. This notice replaces the previous one.',
  },
  sample: {
    title: 'Sample letter',
    to: 'Addressee’s name\nNumber and street\nPostcode and town',
    text: 'Print this page at 100% and fold it in three: the address should show in the envelope’s window.',
  },
};
