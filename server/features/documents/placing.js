import { audienceFor, filingRules, isFirmHeading } from '#domain/filing/headings.js';
import { requireBuilding, requireHolding } from '#server/features/buildings/index.js';
import { ApiError, assertValid, invalidFields } from '#server/http/errors.js';

/** @import { Audience, Heading } from '#domain/filing/headings.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/** @typedef {{ audience: Audience, buildingId: string | null, holdingId: string | null }} Place Decides who reads a document. */

/**
 * Where a document goes. What a move leaves unsaid stays as it was.
 * @param {Db} db
 * @param {Viewer} user
 * @param {{ heading?: Heading, audience?: Audience, buildingId?: string | null, lotId?: string | null }} asked
 * @param {Place & { lotId: string | null }} [current]
 * @returns {Promise<Place>}
 */
export async function findPlace(db, user, asked, current) {
  const audience = audienceFor(asked, current?.audience);
  const { heading = 'other' } = asked;
  if (asked.lotId && audience !== 'owner') throw invalidFields({ lotId: 'invalid' });
  const buildingId = asked.buildingId?.toLowerCase() ?? current?.buildingId ?? null;
  const lotId = asked.lotId?.toLowerCase() ?? (buildingId === current?.buildingId ? current.lotId : null);
  if (!current && !buildingId && !lotId && !isFirmHeading(heading))
    throw new ApiError(400, 'invalid', 'Give a buildingId or a lotId in the query string.', { buildingId: 'required' });
  assertValid({ heading, audience, buildingId, lotId }, filingRules);

  if (audience === 'owner' && lotId) {
    // A seller's document must not pass to the buyer because its heading was corrected.
    const held = lotId === current?.lotId ? current : await requireHolding(db, user, lotId);
    return { audience, buildingId: held.buildingId, holdingId: held.holdingId };
  }
  if (!buildingId || isFirmHeading(heading)) return { audience, buildingId: null, holdingId: null };
  await requireBuilding(db, buildingId);
  return { audience, buildingId, holdingId: null };
}
