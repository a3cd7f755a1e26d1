import chunk from 'lodash/chunk.js';
import { asRefusal } from '#server/http/stripeRefusal.js';

const AT_ONCE = 5;

/**
 * Asks Stripe about a few at a time. A failure spares the others and is thrown at the end, unless Stripe seems down.
 * @template Item
 * @param {import('#server/portal.js').Portal} portal
 * @param {Item[]} items
 * @param {(item: Item) => Promise<unknown>} ask
 */
export async function askInGroups(portal, items, ask) {
  const failures = [];
  for (const group of chunk(items, AT_ONCE)) {
    const results = await Promise.allSettled(group.map(ask));
    const reasons = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
    failures.push(...reasons);
    const isStripeDown = reasons.length === AT_ONCE;
    if (isStripeDown) break;
  }
  if (failures.length > 0) throw asRefusal(portal, failures[0]);
}
