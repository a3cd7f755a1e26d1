// Sign-in by a code sent to an address. A request does the same work for any address: only the job that writes the
// e-mail, which the caller cannot watch, looks at whether it is known.
import { randomInt, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { normalizeEmail } from '#domain/email.js';
import { CODE_DIGITS, CODE_MINUTES, codeRequestRules, digitsOf } from '#domain/emailCodes.js';
import { findLiveLink } from '#server/features/users/invitations/accept.js';
import { findUsersByEmail } from '#server/features/users/invitations/invite.js';
import { hashEmail } from '#server/features/users/secrets.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { textsIn } from '#server/texts/index.js';
import { waitForTurn } from '#server/waitForTurn.js';
import { admitByCode, staffMayUseCodes } from './admit.js';

/** @import { CodeRequest } from '#domain/schemas/users.js' */
/** @import { Portal } from '#server/portal.js' */

export const CODE_MAIL_JOB = 'signInCodes.mail';

export const TRIES = 5;
export const SENDS_AN_HOUR = 5;
export const SENDS_A_DAY = 10;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** @type {(portal: Portal, minutes: number) => Date} */
const minutesAgo = ({ now }, minutes) => new Date(now().getTime() - minutes * 60_000);

/**
 * Slow on purpose: a quick hash of so few digits would hide nothing.
 * @param {string} code
 * @param {string} emailHash
 */
const hashCode = async (code, emailHash) =>
  /** @type {Buffer} */ (await promisify(scrypt)(code, emailHash, 32)).toString('base64url');

/**
 * @param {Portal} portal
 * @param {CodeRequest} request
 */
export async function requestCode(portal, request) {
  if (!portal.mail) throw new ApiError(409, 'mail_off', 'This portal sends no e-mail.');
  assertValid(request, codeRequestRules);
  const email = normalizeEmail(request.email);
  const emailHash = hashEmail(email);
  const link = request.invitation ? await findLiveLink(portal, request.invitation) : undefined;

  await portal.db.transaction().execute(async (trx) => {
    await waitForTurn(trx, emailHash);
    const today = await trx
      .selectFrom('emailCodes')
      .select('createdAt')
      .where('emailHash', '=', emailHash)
      .where('createdAt', '>', minutesAgo(portal, DAY_MINUTES))
      .execute();
    if (today.length >= SENDS_A_DAY) {
      throw new ApiError(429, 'too_many_codes_today', 'Too many codes for this address. Try again tomorrow.');
    }
    if (today.filter(({ createdAt }) => createdAt > minutesAgo(portal, HOUR_MINUTES)).length >= SENDS_AN_HOUR) {
      throw new ApiError(429, 'too_many_codes', 'Too many codes for this address. Try again in an hour.');
    }
    const id = randomUUID();
    const row = { id, email, emailHash, locale: request.locale ?? 'fr', invitationId: link?.id, triesLeft: TRIES };
    await trx
      .insertInto('emailCodes')
      .values({ ...row, createdAt: portal.now() })
      .execute();
    await portal.jobs.enqueue(trx, CODE_MAIL_JOB, { id });
  });
}

/**
 * @param {Portal} portal
 * @param {string} email
 * @param {string | null} invitationId The link that the person came by.
 * @returns {Promise<'code' | 'useProvider' | undefined>} Nothing for a stranger, who is not written to.
 */
async function chooseMessage(portal, email, invitationId) {
  const { db } = portal;
  const pending = db.selectFrom('invitations').select('role').where('status', '=', 'pending');
  const known = [...(await findUsersByEmail(db, [email])), ...(await pending.where('email', '=', email).execute())];
  // The first is the account, if there is one.
  if (known.length > 0) return known[0].role === 'coowner' || staffMayUseCodes(portal) ? 'code' : 'useProvider';
  if (!invitationId) return undefined;
  // Whoever holds a link may name any address, but not write to everybody.
  const requests = await db.selectFrom('emailCodes').select('id').where('invitationId', '=', invitationId).execute();
  return requests.length <= SENDS_A_DAY ? 'code' : undefined;
}

/**
 * The code is made here, since a job's data is stored readable. A retry therefore sends another.
 * @param {Portal} portal
 * @param {{ id: string }} job
 */
export async function mailCode(portal, { id }) {
  const { db, mail, settings, openId } = portal;
  const request = await db.selectFrom('emailCodes').selectAll().where('id', '=', id).executeTakeFirst();
  if (!request?.email) return;
  const { email, emailHash, locale, invitationId, triesLeft, createdAt } = request;
  const update = db.updateTable('emailCodes').where('id', '=', id);

  const isLive = triesLeft > 0 && createdAt > minutesAgo(portal, CODE_MINUTES);
  const kind = isLive && (await chooseMessage(portal, email, invitationId));
  if (kind) {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    if (kind === 'code') await update.set({ codeHash: await hashCode(code, emailHash) }).execute();
    const t = textsIn(locale);
    const values = {
      code: `${code.slice(0, CODE_DIGITS / 2)} ${code.slice(CODE_DIGITS / 2)}`,
      minutes: CODE_MINUTES,
      firmName: settings.firmName,
      providers: openId.providers.map(({ label }) => label).join(', '),
    };
    const [subject, text] = ['subject', 'body'].map((part) => t(`signIn.${kind}.${part}`, values));
    await mail?.send({ id: randomUUID(), to: email, subject, text });
  }
  await update.set({ email: null }).execute();
}

/**
 * Any live code of the address will do, so that asking twice spoils neither e-mail. A try counts against them all.
 * @param {Portal} portal
 * @param {{ email: string, code: string, invitation?: string }} proof
 */
export async function redeemEmailCode(portal, { email, code, invitation }) {
  const refusal = new ApiError(400, 'code_invalid', 'This code is wrong, used or expired.');
  const emailHash = hashEmail(email);
  const tried = await portal.db.transaction().execute(async (trx) => {
    await waitForTurn(trx, emailHash);
    return trx
      .updateTable('emailCodes')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where('emailHash', '=', emailHash)
      .where('triesLeft', '>', 0)
      .where('createdAt', '>', minutesAgo(portal, CODE_MINUTES))
      .returning('codeHash')
      .execute();
  });
  if (tried.length === 0) throw refusal;
  const codeHash = await hashCode(digitsOf(code), emailHash);
  if (!tried.some((row) => row.codeHash === codeHash)) throw refusal;

  return portal.db.transaction().execute(async (trx) => {
    await waitForTurn(trx, emailHash);
    const unused = trx.selectFrom('emailCodes').select('emailHash').where('emailHash', '=', emailHash);
    const { numUpdatedRows } = await trx
      .updateTable('emailCodes')
      .set({ codeHash: null, triesLeft: 0 })
      .where('emailHash', 'in', unused.where('codeHash', '=', codeHash))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw refusal;
    return admitByCode(trx, portal, normalizeEmail(email), invitation ?? null);
  });
}

/**
 * Those dated in the future were asked of a clock that ran ahead.
 * @param {Portal} portal
 */
export async function forgetOldCodes(portal) {
  await portal.db
    .deleteFrom('emailCodes')
    .where((eb) =>
      eb('createdAt', '<', minutesAgo(portal, DAY_MINUTES)).or('createdAt', '>', minutesAgo(portal, -CODE_MINUTES)),
    )
    .execute();
}
