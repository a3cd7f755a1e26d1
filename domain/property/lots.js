export const LOT_TYPES = /** @type {const} */ (['apartment', 'parking', 'cellar', 'commercial']);

/** Where a building's card payments go: nowhere (transfer only), the firm's Stripe account, or the building's own. */
export const CARD_PAYEES = /** @type {const} */ (['none', 'firm', 'connected']);
