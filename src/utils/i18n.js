import './device/runtime/pluralRules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './translations/common';
import errors from './translations/errors';
import home from './translations/home';

/**
 * French puts a space before some signs, inside guillemets and between figures, and a line must not break there.
 * @param {object} texts
 */
const withFrenchSpacing = (texts) =>
  JSON.parse(JSON.stringify(texts).replace(/ (?=[:;?!€»])|(?<=«) |(?<=\d) (?=\d)/g, '\u00a0'));

/** @param {{ fr: object, en: object }[]} files */
function addTranslations(files) {
  for (const { fr, en } of files) {
    i18next.addResourceBundle('fr', 'translation', withFrenchSpacing(fr), true);
    i18next.addResourceBundle('en', 'translation', en, true);
  }
}

i18next.use(initReactI18next).init({
  lng: 'fr',
  fallbackLng: 'fr',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});
addTranslations([common, errors, home]);

/** @type {Promise<void> | undefined} */
let loading;

/** Adds the texts that Sign-in and Home do without. Whatever is loaded on demand waits for them. */
export function loadTranslations() {
  loading ??= import('./translations').then(
    ({ onDemand }) => addTranslations(onDemand),
    (error) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}

/** French, unless the device is set to English. */
export const getDeviceLocale = () => (getLocales()[0]?.languageCode === 'en' ? 'en' : 'fr');
