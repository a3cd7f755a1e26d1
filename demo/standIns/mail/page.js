import escapeHtml from 'escape-html';
import { demoPage } from '#demo/standIns/demoPage.js';

/** @import { Language } from '#demo/standIns/demoPage.js' */
/** @import { ReceivedMail } from './index.js' */

const SHOWN_MESSAGES = 100;

const TEXTS = {
  fr: {
    title: 'Boîte aux lettres de démonstration',
    intro: 'Les e-mails envoyés par le portail arrivent ici, le plus récent en premier.',
    empty: 'Aucun message pour l’instant. Invitez un copropriétaire, puis actualisez.',
    refresh: 'Actualiser',
    to: 'À',
  },
  en: {
    title: 'Demo mailbox',
    intro: 'The e-mails that the portal sends arrive here, newest first.',
    empty: 'No message yet. Invite a co-owner, then refresh.',
    refresh: 'Refresh',
    to: 'To',
  },
};

/** Escapes a text and turns its web addresses into links. @param {string} text */
const withLinks = (text) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map(escapeHtml)
    .map((part, index) => (index % 2 === 1 ? `<a href="${part}">${part}</a>` : part))
    .join('');

/**
 * @param {Language} language
 * @param {ReceivedMail[]} messages Oldest first.
 */
export function mailboxPage(language, messages) {
  const texts = TEXTS[language];
  const time = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeStyle: 'short', timeZone: 'Europe/Paris' });
  const articles = messages
    .slice(-SHOWN_MESSAGES)
    .reverse()
    .map(
      ({ to, subject, text, receivedAt }) => `<article class="row">
        <h2>${escapeHtml(subject)}</h2>
        <small>${texts.to} ${escapeHtml(to)} · ${time.format(new Date(receivedAt))}</small>
        <p class="text">${withLinks(text.trim())}</p>
      </article>`,
    );
  const body = `<p>${texts.intro} <a href="/">${texts.refresh}</a></p>${articles.join('') || `<p>${texts.empty}</p>`}`;
  return demoPage({ language, title: texts.title, body });
}
