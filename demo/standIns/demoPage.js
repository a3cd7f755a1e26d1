import escapeHtml from 'escape-html';

/** @import { IncomingHttpHeaders } from 'node:http' */

/** @typedef {'fr' | 'en'} Language */

export const HTML = 'text/html; charset=utf-8';

const BANNER = {
  fr: 'Démonstration : personnes fictives, rien n’est envoyé à l’extérieur.',
  en: 'Demo: made-up people, and nothing is sent outside.',
};

const STYLE = `
:root { color-scheme: light dark; --ground: #fff; --quiet: #f2f4f8; --line: #d8dde6; --border: #6f7b90; --text: #111b2e;
  --soft: #4c586d; --plate: #12336e; --action: #17469e; --notice: #7a4b00; --tint: #fff1d3; --danger: #a8201a }
@media (prefers-color-scheme: dark) { :root { --ground: #0c1320; --quiet: #172134; --line: #2b3750; --border: #7e8ba3;
  --text: #eef2f9; --soft: #aab5c8; --plate: #1b3f85; --action: #9dbeff; --notice: #f3c56b; --tint: #382a0b; --danger: #ff9f97 } }
* { box-sizing: border-box }
body { margin: 0; background: var(--ground); color: var(--text); font: 1.0625rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
header { padding: 8px 20px; background: var(--tint); color: var(--notice); text-align: center; font-size: .9375rem }
main { max-width: 560px; margin: 0 auto; padding: 24px 20px 48px }
h1 { margin: 0 0 24px; padding: 32px 24px; border-radius: 10px; background: var(--plate); color: #fff; font-size: 1.625rem;
  line-height: 1.2; text-align: center; outline: 1.5px solid #fff; outline-offset: -8px }
h2 { margin: 24px 0 8px; font-size: 1.125rem }
a { color: var(--action) }
small { display: block; color: var(--soft); font-size: .9375rem }
button, input { width: 100%; min-height: 52px; font: inherit; color: inherit }
button { cursor: pointer }
input { margin: 4px 0 12px; padding: 0 12px; border: 1px solid var(--border); border-radius: 6px; background: var(--quiet) }
.row { display: block; padding: 12px 4px; border: 0; border-bottom: 1px solid var(--line); background: none; text-align: left }
button.row:hover, button.row:active { background: var(--quiet) }
button.row b { color: var(--action) }
.primary { border: 0; border-radius: 6px; background: var(--action); color: var(--ground); font-weight: 600 }
.plain { border: 0; background: none; color: var(--action) }
.check { display: flex; gap: 12px; align-items: center; min-height: 44px; margin-bottom: 12px; color: var(--soft) }
.check input { flex: none; width: 24px; min-height: 24px; margin: 0 }
.error { color: var(--danger) }
.text { white-space: pre-wrap }
article h2 { margin-top: 8px }`;

/**
 * @param {IncomingHttpHeaders} headers
 * @returns {Language}
 */
export const languageOf = (headers) => (headers['accept-language']?.startsWith('en') ? 'en' : 'fr');

/**
 * The frame of the pages that stand-ins show to people.
 * @param {{ language: Language, title: string, body: string }} page `body` is HTML.
 */
export const demoPage = ({ language, title, body }) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<header>${BANNER[language]}</header>
<main><h1>${escapeHtml(title)}</h1>${body}</main>
</html>`;
