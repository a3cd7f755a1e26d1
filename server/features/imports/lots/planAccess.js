import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { eachInTurns, groupInTurns, mapInTurns } from '#server/pace.js';

/** @import { Building } from './building.js' */
/** @import { Offers } from './offers.js' */
/** @import { PlannedOwner } from './planOwners.js' */

/** @typedef {{ email: string, holdingId: string, number: string }} Pair */

/** @param {Pair[]} pairs */
const byEmail = async (pairs) =>
  mapInTurns((await groupInTurns(pairs, ({ email }) => [email])).values(), (group) => ({
    email: group[0].email,
    holdingIds: group.map(({ holdingId }) => holdingId),
    lotNumbers: group.map(({ number }) => number),
  }));

/**
 * Who would gain a lot, with an invitation or without, and who could lose one.
 * @param {PlannedOwner[]} owners
 * @param {Building} building
 * @param {Offers} offers
 */
export async function planAccess(owners, { knownEmailsOf, accessTo, membersOf }, offers) {
  /** @type {Pair[]} */
  const invited = [];
  /** @type {Pair[]} */
  const given = [];
  /** @type {Building['access']} */
  const revoked = [];

  await eachInTurns(owners, ({ owner, records, rows, movedLots }) => {
    const members = membersOf(records[0]?.id);
    const moved = new Set(movedLots);
    const listed = new Set(rows.flatMap(({ lot }) => lot.emails));
    /** @type {(Building['access'][number] & { number: string, instead: string[] })[]} */
    const unlisted = [];
    for (const { lot, current, holdingId } of rows) {
      const { number } = lot;
      // Lists give an address once for an owner. Only a code is proof enough that a lot without one is theirs.
      const emails = lot.emails.length === 0 && owner.code && owner.email ? [owner.email] : lot.emails;
      const joining = !current || moved.has(current) ? members : [];
      const known = [...joining, ...knownEmailsOf(holdingId)];
      given.push(...joining.map((email) => ({ email, holdingId, number })));
      invited.push(...emails.filter((email) => !known.includes(email)).map((email) => ({ email, holdingId, number })));
      for (const access of emails.length > 0 ? accessTo(holdingId) : []) {
        const isListed = [access.email, ...access.invitedAs].some((email) => listed.has(email));
        if (!isListed) unlisted.push({ ...access, number, instead: emails });
      }
    }
    for (const [email, group] of Object.entries(groupBy(unlisted, 'email'))) {
      const instead = uniq(group.flatMap((access) => access.instead)).join(', ');
      const details = { subject: email, instead, lotNumbers: uniq(group.map(({ number }) => number)) };
      if (offers.isAccepted('revoke', `${group[0].holdingId}:${email}`, details)) revoked.push(...group);
    }
  });

  // Whoever loses one of an account's lots is no longer given those that join it.
  const accountOf = new Map(owners.flatMap(({ records, rows }) => rows.map((row) => [row.holdingId, records[0]?.id])));
  const leaving = new Set(revoked.map(({ email, ownerAccountId }) => `${email} ${ownerAccountId}`));
  const staying = given.filter(({ email, holdingId }) => !leaving.has(`${email} ${accountOf.get(holdingId)}`));
  return { invitations: await byEmail(invited), given: await byEmail(staying), revoked };
}
