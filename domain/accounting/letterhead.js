export const MAX_LOGO_BYTES = 10 * 1024 * 1024;

/** @param {number} maximum */
const atMostLines = (maximum) => ({
  test: (/** @type {string | undefined} */ text) =>
    (text?.trim().split(/\n\s*/).length ?? 0) > maximum && `too_many_lines:${maximum}`,
});

/** The lengths keep both clear of the envelope's window. @type {import('#domain/validation.js').Rules} */
export const letterheadRules = {
  address: { length: { maximum: 200 }, custom: atMostLines(5) },
  licence: { length: { maximum: 400 }, custom: atMostLines(3) },
};
