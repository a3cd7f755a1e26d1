import i18next from 'i18next';
import mapValues from 'lodash/mapValues.js';
import { LOCALES } from '#domain/users.js';
import * as bankFiles from './bankFiles.js';
import * as chasing from './chasing.js';
import * as debits from './debits.js';
import * as entries from './entries.js';
import * as imports from './imports.js';
import * as invitations from './invitations.js';
import * as notices from './notices.js';
import * as notifications from './notifications.js';
import * as ownerList from './ownerList.js';
import * as payments from './payments.js';
import * as print from './print.js';
import * as signIn from './signIn.js';
import * as statements from './statements.js';
import * as tables from './tables.js';

const TEXTS = {
  bankFiles,
  chasing,
  debits,
  entries,
  imports,
  invitations,
  notices,
  notifications,
  ownerList,
  payments,
  print,
  signIn,
  statements,
  tables,
};

const translator = i18next.createInstance();
translator.init({
  resources: Object.fromEntries(
    LOCALES.map((locale) => [locale, { translation: mapValues(TEXTS, (subject) => subject[locale]) }]),
  ),
  initAsync: false,
  // These texts go into plain-text mail, notifications and PDFs, never into HTML.
  interpolation: { escapeValue: false },
});

/**
 * The server's own words in one language. Keys start with their subject: `invitations.subject`.
 * @param {import('#domain/schemas/users.js').Locale} locale
 */
export const textsIn = (locale) => translator.getFixedT(locale);
