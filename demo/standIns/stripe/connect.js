import { Refusal } from './errors.js';

/** @typedef {'active' | 'inactive' | 'pending' | 'disconnected'} Standing The `card_payments` capability, or no access at all. */

export const PLATFORM_ID = 'acct_1Platform';
/** Any account with such an id is connected and takes cards, until it is told otherwise. No other exists. */
const CONNECTED = /^acct_1Demo\w*$/;

/** The platform's connected accounts. @param {Record<string, Standing>} standings */
export function createConnect(standings) {
  /** @param {string} id */
  const standingOf = (id) => (CONNECTED.test(id) ? (standings[id] ?? 'active') : 'disconnected');

  /** @param {string} id */
  function find(id) {
    const standing = id === PLATFORM_ID ? 'active' : standingOf(id);
    if (standing === 'disconnected') {
      const message = `The provided key does not have access to account '${id}' (or that account does not exist).`;
      throw new Refusal(403, message, { code: 'account_invalid' });
    }
    return { id, object: 'account', charges_enabled: standing === 'active', capabilities: { card_payments: standing } };
  }

  return {
    find,
    /** @param {string} id */
    isConnected: (id) => standingOf(id) !== 'disconnected',
    /** @param {string | undefined} id */
    expectCards(id) {
      if (id && !find(id).charges_enabled) throw new Refusal(400, 'This account cannot currently make charges.');
    },
  };
}
