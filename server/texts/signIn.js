export const fr = {
  code: {
    subject: 'Votre code de connexion – {{firmName}}',
    body: `Bonjour,

Voici votre code pour ouvrir votre espace {{firmName}} :

{{code}}

Il est valable {{minutes}} minutes et ne sert qu’une fois. Ne le donnez à personne : votre syndic ne vous le demandera jamais.

Si vous n’avez pas demandé ce code, ignorez ce message.`,
  },
  useProvider: {
    subject: 'Votre accès gestionnaire – {{firmName}}',
    body: `Bonjour,

Un code de connexion a été demandé pour cette adresse. Un accès gestionnaire ne s’ouvre pas par code : connectez-vous avec {{providers}}.`,
  },
};

export const en = {
  code: {
    subject: 'Your sign-in code – {{firmName}}',
    body: `Hello,

Here is your code for the portal of {{firmName}}:

{{code}}

It lasts {{minutes}} minutes and works once. Give it to nobody: your manager will never ask for it.

If you did not ask for this code, ignore this message.`,
  },
  useProvider: {
    subject: 'Your staff access – {{firmName}}',
    body: `Hello,

A sign-in code was asked for this address. Staff access is not opened by a code: sign in with {{providers}}.`,
  },
};
