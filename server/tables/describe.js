import { textsIn } from '#server/texts/index.js';

/**
 * Puts findings into words that name the value and the fix.
 * @param {import('./findings.js').Finding[]} findings
 * @param {import('#domain/schemas/users.js').Locale} locale
 * @param {string} subject Whose texts hold the codes that are not about tables in general, such as 'imports'.
 */
export function describeFindings(findings, locale, subject) {
  const t = textsIn(locale);
  return findings.map(({ code, row, column, value, params }) => ({
    row,
    column,
    value,
    code,
    message: t([`${subject}.${code}`, `tables.${code}`], { replace: { ...params, value } }),
  }));
}
