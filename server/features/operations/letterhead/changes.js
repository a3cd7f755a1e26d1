import { sql } from 'kysely';
import isMatch from 'lodash/isMatch.js';
import mapValues from 'lodash/mapValues.js';
import { letterheadRules, MAX_LOGO_BYTES } from '#domain/accounting/letterhead.js';
import { assertValid } from '#server/http/errors.js';
import { openUpload } from '#server/http/files.js';
import { preparePhoto } from '#server/http/preparePhoto.js';
import { assertAsSeen } from '#server/http/seen.js';
import { findLetterhead } from '#server/print/letterhead.js';

/** @import { LetterheadChanges } from '#domain/schemas/letterhead.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** About 300 dots an inch where it is printed. */
const LOGO_SIZE = /** @type {const} */ ({ width: 640, height: 220, fit: 'inside', withoutEnlargement: true });

/** @param {Db} db */
export async function getLetterhead(db) {
  const { address, licence, logoFileKey } = await findLetterhead(db);
  return { address, licence, hasLogo: logoFileKey !== null };
}

/**
 * @param {Db} db
 * @param {{ address?: string, licence?: string, logoFileKey?: string | null }} changes
 * @param {LetterheadChanges['seen']} [seen]
 */
const addVersion = (db, changes, seen) =>
  db.transaction().execute(async (trx) => {
    await sql`lock table letterheads in exclusive mode`.execute(trx);
    const latest = await findLetterhead(trx);
    assertAsSeen(latest, seen, { wanted: changes });
    const next = { ...latest, ...changes, version: latest.version + 1 };
    if (!isMatch(latest, changes)) await trx.insertInto('letterheads').values(next).execute();
    return getLetterhead(trx);
  });

/** @param {string} text */
const tidyLines = (text) =>
  text
    .split('\n')
    .flatMap((line) => line.replace(/\s+/g, ' ').trim() || [])
    .join('\n');

/** @param {Db} db @param {LetterheadChanges} changes */
export function changeLetterhead(db, { seen, ...texts }) {
  assertValid(texts, letterheadRules);
  return addVersion(db, mapValues(texts, tidyLines), seen);
}

/** @param {Portal} portal @param {import('fastify').FastifyRequest} request */
export async function setLogo({ db, storage }, request) {
  const { stream } = await openUpload(request, { maxBytes: MAX_LOGO_BYTES });
  const { thumbnail } = await preparePhoto(storage, stream, LOGO_SIZE);
  return addVersion(db, { logoFileKey: (await storage.save(thumbnail)).key });
}

/** Its file stays, for the letters that were sent with it. @param {Db} db */
export const removeLogo = (db) => addVersion(db, { logoFileKey: null });
