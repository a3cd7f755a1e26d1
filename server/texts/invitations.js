export const fr = {
  coowner: {
    subject: 'Votre espace copropriétaire – {{firmName}}',
    body: `Bonjour,

{{firmName}} vous ouvre votre espace copropriétaire. Vous y trouverez vos lots, vos appels de fonds, vos documents et les assemblées générales.

Pour y accéder, ouvrez ce lien avant le {{expiry}} :
{{link}}

Ce lien est personnel : ne le transmettez pas. Passé cette date, connectez-vous sur {{address}} avec cette adresse e-mail.`,
  },
  staff: {
    subject: 'Votre accès gestionnaire – {{firmName}}',
    body: `Bonjour,

Un accès gestionnaire au portail de {{firmName}} vous attend. Connectez-vous avec cette adresse e-mail :
{{address}}`,
  },
  saleCancelled: {
    subject: 'Votre invitation est retirée – {{firmName}}',
    body: `Bonjour,

{{firmName}} a annulé l’enregistrement de la vente pour laquelle vous avez reçu une invitation. Son lien ne fonctionne plus, et vous n’avez rien à faire.`,
  },
  added: {
    subject: 'Votre espace copropriétaire est à jour – {{firmName}}',
    body: `Bonjour,

{{firmName}} a rattaché un ou plusieurs lots à votre compte. Retrouvez-les sur {{address}}`,
  },
};

export const en = {
  coowner: {
    subject: 'Your co-owner portal – {{firmName}}',
    body: `Hello,

{{firmName}} has opened your co-owner portal, with your lots, calls for funds, documents and general meetings.

To get in, open this link before {{expiry}}:
{{link}}

The link is personal: do not pass it on. After that date, sign in at {{address}} with this e-mail address.`,
  },
  staff: {
    subject: 'Your staff access – {{firmName}}',
    body: `Hello,

Staff access to the portal of {{firmName}} is waiting for you. Sign in with this e-mail address:
{{address}}`,
  },
  saleCancelled: {
    subject: 'Your invitation is withdrawn – {{firmName}}',
    body: `Hello,

{{firmName}} has cancelled its record of the sale for which you were sent an invitation. The link no longer works, and you have nothing to do.`,
  },
  added: {
    subject: 'Your co-owner portal has been updated – {{firmName}}',
    body: `Hello,

{{firmName}} has linked one or more lots to your account. Find them at {{address}}`,
  },
};
