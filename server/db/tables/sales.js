/**
 * @typedef {object} SalesTable
 * @property {string} id
 * @property {string} sellerId
 * @property {string} buyerId
 * @property {boolean} isNewBuyer
 * @property {string} saleDate
 * @property {string} tenantsDigest
 * @property {Date} recordedAt
 * @property {Date | null} cancelledAt
 */

/**
 * @typedef {object} Tables
 * @property {SalesTable} sales
 * @property {{ saleId: string, soldId: string, boughtId: string | null }} saleHoldings
 * @property {{ saleId: string, side: 'seller' | 'buyer', userId: string }} saleMembers
 * @property {{ holdingId: string, userId: string }} ownersSetAside
 * @property {{ setId: string, ownerAccountId: string }} distinctOwners
 */

export {};
