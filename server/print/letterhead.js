import { buffer } from 'node:stream/consumers';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ firmName: string, isDemo: boolean, address: string, licence: string, logo: Uint8Array | null }} Letterhead */

const BLANK = { version: 0, address: '', licence: '', logoFileKey: null };

/**
 * @param {Db} db
 * @param {number} [version] The latest by default.
 */
export async function findLetterhead(db, version) {
  const all = db.selectFrom('letterheads').selectAll().orderBy('version', 'desc').limit(1);
  return (await (version === undefined ? all : all.where('version', '=', version)).executeTakeFirst()) ?? BLANK;
}

/**
 * @param {Pick<Portal, 'db' | 'settings' | 'storage'>} portal
 * @param {number} [version] The latest by default.
 * @returns {Promise<Letterhead>}
 */
export async function loadLetterhead({ db, settings: { firmName, isDemo }, storage }, version) {
  const { address, licence, logoFileKey } = await findLetterhead(db, version);
  const logo = logoFileKey ? await buffer(await storage.read(logoFileKey)) : null;
  return { firmName, isDemo, address, licence, logo };
}
