/** The made-up people whom the demo offers to sign in as. */
export const SAMPLE_ACCOUNTS = {
  owner: {
    email: 'owner@example.com',
    name: 'Hélène Marchand',
    description: { fr: 'Copropriétaire : plusieurs lots, deux immeubles', en: 'Co-owner: several lots, two buildings' },
  },
  neighbour: {
    email: 'neighbour@example.com',
    name: 'Karim Benali',
    description: { fr: 'Copropriétaire : d’autres lots', en: 'Co-owner: other lots' },
  },
  manager: {
    email: 'manager@example.com',
    name: 'Claire Fontaine',
    description: { fr: 'Gestionnaire du cabinet', en: 'Manager at the firm' },
  },
};
