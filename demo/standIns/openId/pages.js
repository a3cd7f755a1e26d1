import { SAMPLE_ACCOUNTS } from '#demo/sampleFirm/users.js';
import { demoPage } from '#demo/standIns/demoPage.js';

/** @import { Language } from '#demo/standIns/demoPage.js' */

const TEXTS = {
  fr: {
    title: 'Connexion de démonstration',
    intro: 'Cette page tient lieu de Google, Microsoft ou Apple. Aucun mot de passe n’est demandé.',
    samples: 'Choisissez un compte fictif',
    other: 'Ou une autre adresse',
    email: 'Adresse e-mail',
    invalid: 'Saisissez une adresse e-mail, par exemple prenom@example.com.',
    unverified: 'Faire comme si l’adresse n’était pas vérifiée',
    submit: 'Continuer',
    cancel: 'Annuler',
    failed: 'Cette connexion a expiré ou n’est pas valable. Recommencez depuis le portail.',
    back: 'Retour au portail',
  },
  en: {
    title: 'Demo sign-in',
    intro: 'This page stands in for Google, Microsoft or Apple. It asks for no password.',
    samples: 'Choose a sample account',
    other: 'Or another address',
    email: 'E-mail address',
    invalid: 'Enter an e-mail address, such as name@example.com.',
    unverified: 'Act as if the address were not verified',
    submit: 'Continue',
    cancel: 'Cancel',
    failed: 'This sign-in has expired or is not valid. Start again from the portal.',
    back: 'Back to the portal',
  },
};

/**
 * @param {Language} language
 * @param {{ isEmailInvalid?: boolean }} [problems]
 */
export function signInPage(language, { isEmailInvalid = false } = {}) {
  const texts = TEXTS[language];
  const accounts = Object.values(SAMPLE_ACCOUNTS).map(
    ({ email, name, description }) =>
      `<button class="row" name="email" value="${email}"><b>${name}</b>
        <small>${description[language]}</small> <small>${email}</small></button>`,
  );
  const body = `<p>${texts.intro}</p>
    <h2>${texts.samples}</h2>
    <form method="post">${accounts.join('')}</form>
    <h2>${texts.other}</h2>
    <form method="post">
      <label for="email">${texts.email}</label>
      <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required>
      ${isEmailInvalid ? `<p class="error" role="alert">${texts.invalid}</p>` : ''}
      <label class="check"><input type="checkbox" name="unverified" value="yes">${texts.unverified}</label>
      <button class="primary">${texts.submit}</button>
      <button class="plain" name="cancel" value="yes" formnovalidate>${texts.cancel}</button>
    </form>`;
  return demoPage({ language, title: texts.title, body });
}

/**
 * @param {Language} language
 * @param {string} portalUrl
 */
export function failurePage(language, portalUrl) {
  const { title, failed, back } = TEXTS[language];
  return demoPage({ language, title, body: `<p>${failed}</p><p><a href="${encodeURI(portalUrl)}">${back}</a></p>` });
}
