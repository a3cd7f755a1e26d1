/**
 * @param {import('#server/settings.js').Settings} settings
 * @returns {import('#domain/schemas/users.js').PortalFacts}
 */
export const portalFactsOf = ({ firmName, isDemo, stripe, chat, push }) => ({
  firmName,
  isDemo,
  // Stripe's own card sheet cannot be pointed at another address.
  cardPayments: stripe && { publishableKey: stripe.publishableKey, testSheetUrl: stripe.apiUrl },
  hasChat: chat !== null,
  hasPush: push !== null,
});
