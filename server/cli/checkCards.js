import { createStripe, isKeyRefused } from '#server/gateways/stripe.js';

const PROBLEMS = {
  unknown: 'does not exist, or is not connected to this platform',
  inactive: 'cannot take cards: complete it in Stripe',
  own: 'is the portal’s own account, not a connected one',
};

/**
 * Checks the key, then where each building's card payments go.
 * @param {import('#server/gateways/stripe.js').StripeSettings} settings
 * @param {Promise<import('#server/features/buildings/cardAccounts.js').CardPayees>} payees
 */
export async function checkCards(settings, payees) {
  const stripe = createStripe(settings);
  await stripe.check();
  const faults = [];
  const sharing = [];
  for (const { name, stripeAccountId: id } of await payees) {
    const problem =
      id &&
      (await stripe.findAccountProblem(id).catch((cause) => {
        const refusal = 'STRIPE_SECRET_KEY may not read accounts. Give it that right.';
        throw new Error(isKeyRefused(cause) ? refusal : `Stripe did not answer about ${id}.`, { cause });
      }));
    if (problem) faults.push(`${name}: ${id} ${PROBLEMS[problem]}.`);
    if (!id) sharing.push(name);
  }
  if (sharing.length > 1) {
    const rule = 'Funds must go to each co-ownership’s own account (loi 65-557, article 18)';
    faults.push(`${sharing.length} buildings share the portal’s own account. ${rule}: ${sharing.join(', ')}.`);
  }
  if (!settings.connectWebhookSecret && (await payees).length > sharing.length) {
    faults.push('Buildings have connected accounts. Set STRIPE_CONNECT_WEBHOOK_SECRET (docs/services.md).');
  }
  if (faults.length > 0) throw new Error(faults.join('\n        '));
}
