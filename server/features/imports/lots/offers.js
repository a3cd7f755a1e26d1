import { OFFER_KINDS } from '#domain/property/imports.js';

/** @import { ImportOffer } from '#domain/schemas/imports.js' */

/** @typedef {(typeof OFFER_KINDS)[number]} OfferKind */
/** @typedef {ReturnType<typeof createOffers>} Offers */

/**
 * Gathers what an import could also do, and says which of it staff have accepted.
 * @param {string[]} accepted Offers' ids, or kinds.
 */
export function createOffers(accepted) {
  const wanted = new Set(accepted);
  /** @type {Map<string, ImportOffer & { kind: OfferKind }>} */
  const made = new Map();
  return {
    /**
     * @param {OfferKind} kind
     * @param {string} key
     * @param {Partial<ImportOffer> & { subject: string }} details
     */
    isAccepted(kind, key, details) {
      const id = `${kind}:${key}`;
      const isAccepted = wanted.has(kind) || wanted.has(id);
      made.set(id, { instead: null, lotNumbers: [], hasHistory: false, ...details, kind, id, isAccepted });
      return isAccepted;
    },
    list: () =>
      OFFER_KINDS.map((kind) => ({ kind, items: [...made.values()].filter((offer) => offer.kind === kind) })).filter(
        ({ items }) => items.length > 0,
      ),
  };
}
