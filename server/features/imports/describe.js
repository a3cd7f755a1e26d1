import { textsIn } from '#server/texts/index.js';

/**
 * Puts findings into words that name the value and the fix.
 * @param {import('./reader/findings.js').Finding[]} findings
 * @param {import('#domain/schemas/users.js').Locale} locale
 */
export function describeFindings(findings, locale) {
  const t = textsIn(locale);
  return findings.map(({ code, row, column, value, params }) => ({
    row,
    column,
    value,
    code,
    message: t(`imports.${code}`, { replace: { ...params, value } }),
  }));
}
