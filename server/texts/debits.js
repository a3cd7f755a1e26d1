import { MANDATE_WORDING } from '#domain/names/debits.js';

export const fr = {
  unconfirmed: 'Prélèvement confirmé trop tôt',
  notice: {
    total: 'Sera prélevé le {{date}}',
    rest: 'Reste à régler vous-même',
    announced:
      '{{amount}} seront prélevés le {{date}}, ou le jour ouvré suivant, sur votre compte {{maskedIban}}. Vous n’avez rien à faire pour cette somme. Mandat {{reference}}, créancier {{creditorId}}.',
    dropped: 'Le prélèvement de {{amount}} annoncé pour le {{date}} n’aura pas lieu : cet avis le remplace.',
    rejected:
      'Votre banque a rejeté le prélèvement de {{amount}} du {{date}} : {{reason}}. Il ne sera pas présenté de nouveau.',
    restored:
      'Le prélèvement de {{amount}} du {{date}} n’a pas été rejeté : ne tenez pas compte de notre précédent avis.',
  },
  mail: {
    greeting: 'Bonjour,',
    signed: {
      subject: 'Votre mandat de prélèvement',
      body: 'Votre mandat de prélèvement est enregistré. Un avis vous annoncera le montant et la date de chaque prélèvement, au moins 14 jours avant. Une somme déjà en retard, ou qu’aucun avis n’annonce comme prélevée, reste à régler vous-même.',
    },
    changed: {
      subject: 'Votre mandat de prélèvement a changé',
      body: 'Un nouveau mandat remplace le précédent. Les prélèvements à venir, même déjà annoncés, se feront sur le compte ci-dessous.',
    },
    ended: {
      subject: 'Fin de votre mandat de prélèvement',
      body: 'Ce mandat a pris fin : {{ending}}. Il ne servira plus, même pour un prélèvement déjà annoncé. Votre espace et vos avis indiquent ce qui reste à régler.',
    },
    revived: {
      subject: 'Votre mandat de prélèvement est rétabli',
      body: 'Ce mandat avait pris fin par erreur : il est de nouveau en vigueur. Un avis vous annoncera chaque prélèvement, au moins 14 jours avant.',
    },
    needless: {
      subject: 'Prélèvement annulé',
      body: 'Le prélèvement de {{amount}} annoncé pour le {{date}} n’aura pas lieu : ses appels ont été réglés autrement, ou ne vous concernent plus. Votre espace indique s’il reste une somme à régler.',
    },
    rejected: { subject: 'Prélèvement rejeté' },
    restored: { subject: 'Prélèvement rétabli' },
    running:
      'Le prélèvement de {{amount}} du {{date}} est déjà parti à la banque : il aura lieu sur le compte prévu. Ne réglez pas cette somme une seconde fois.',
    facts: 'Créancier : {{creditor}} ({{creditorId}})\nRéférence du mandat : {{reference}}\nCompte : {{maskedIban}}',
    contact:
      'Si cela vous surprend, prévenez votre gestionnaire, {{managerName}}. Votre mandat se trouve dans votre espace, sous Paiements : {{link}}',
  },
  pdf: {
    ...MANDATE_WORDING.fr,
    title: 'Mandat de prélèvement SEPA',
    reference: 'Référence unique (RUM)',
    type: 'Type de paiement',
    recurring: 'Récurrent',
    ended: 'A pris fin le',
    creditor: 'Créancier',
    debtor: 'Débiteur',
    name: 'Nom',
    address: 'Adresse',
    creditorId: 'Identifiant créancier (ICS)',
    owner: 'Pour le compte de',
    signature: 'Signature',
    inPortal:
      'Accepté en ligne le {{date}} à {{time}} (heure de Paris) par {{name}}, depuis son espace copropriétaire.',
    onPaper: 'Signé sur papier le {{date}}. Le syndic conserve l’original, dont ce document reprend les mentions.',
  },
};

export const en = {
  unconfirmed: 'Debit confirmed too soon',
  notice: {
    total: 'To be debited on {{date}}',
    rest: 'Left for you to pay',
    announced:
      '{{amount}} will be debited on {{date}}, or the next working day, from your account {{maskedIban}}. You need do nothing about this sum. Mandate {{reference}}, creditor {{creditorId}}.',
    dropped: 'The debit of {{amount}} announced for {{date}} will not take place: this notice replaces it.',
    rejected: 'Your bank rejected the debit of {{amount}} of {{date}}: {{reason}}. It will not be presented again.',
    restored: 'The debit of {{amount}} of {{date}} was not rejected after all: please disregard our last notice.',
  },
  mail: {
    greeting: 'Hello,',
    signed: {
      subject: 'Your direct debit mandate',
      body: 'Your mandate is recorded. A notice will give you the amount and date of each debit at least 14 days before. A sum that is already late, or that no notice announces as debited, is still for you to pay.',
    },
    changed: {
      subject: 'Your direct debit mandate has changed',
      body: 'A new mandate replaces the last. Coming debits, even those already announced, will be taken from the account below.',
    },
    ended: {
      subject: 'Your direct debit mandate has ended',
      body: 'This mandate has ended: {{ending}}. It will not be used again, even for a debit already announced. Your portal and your notices show what is left to pay.',
    },
    revived: {
      subject: 'Your direct debit mandate is restored',
      body: 'This mandate had ended by mistake, and is in force again. A notice will announce each debit at least 14 days before.',
    },
    needless: {
      subject: 'Debit cancelled',
      body: 'The debit of {{amount}} announced for {{date}} will not take place: its calls were paid another way, or are no longer yours. Your portal shows whether anything is left to pay.',
    },
    rejected: { subject: 'Debit rejected' },
    restored: { subject: 'Debit restored' },
    running:
      'The debit of {{amount}} of {{date}} has already gone to the bank, and will be taken from the account as planned. Do not pay that sum again.',
    facts: 'Creditor: {{creditor}} ({{creditorId}})\nMandate reference: {{reference}}\nAccount: {{maskedIban}}',
    contact:
      'If this surprises you, tell your manager, {{managerName}}. Your mandate is in your portal, under Payments: {{link}}',
  },
  pdf: {
    ...MANDATE_WORDING.en,
    title: 'SEPA Direct Debit Mandate',
    reference: 'Mandate reference',
    type: 'Type of payment',
    recurring: 'Recurrent',
    ended: 'Ended on',
    creditor: 'Creditor',
    debtor: 'Debtor',
    name: 'Name',
    address: 'Address',
    creditorId: 'Creditor identifier',
    owner: 'On behalf of',
    signature: 'Signature',
    inPortal: 'Accepted online on {{date}} at {{time}} (Paris time) by {{name}}, in the co-owner portal.',
    onPaper: 'Signed on paper on {{date}}. The manager keeps the original, whose details this document repeats.',
  },
};
