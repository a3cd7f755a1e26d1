export const LOT_TYPES = /** @type {const} */ (['apartment', 'parking', 'cellar', 'commercial']);

/** Where a building's card payments go: nowhere (transfer only), the portal's own Stripe account, or a connected one. */
export const CARD_PAYEES = /** @type {const} */ (['none', 'firm', 'connected']);
