import { createHash, timingSafeEqual } from 'node:crypto';

/** @import { Portal } from '#server/portal.js' */

/** @param {string} text */
const digest = (text) => createHash('sha256').update(text).digest();

/**
 * Rocket.Chat signs nothing: the token in the body is the only proof.
 * @param {Portal} portal
 * @param {unknown} body
 */
export function isFromChat({ settings }, body) {
  const token = /** @type {{ token?: unknown } | null | undefined} */ (body)?.token;
  return (
    typeof token === 'string' && !!settings.chat && timingSafeEqual(digest(token), digest(settings.chat.webhookToken))
  );
}
