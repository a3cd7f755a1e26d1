import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { DEMO_ISSUER, subjectOf } from '#demo/standIns/openId/identity.js';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { linkOwners, recordKeysOf } from '#server/features/buildings/index.js';
import { linkExpiryFrom } from '#server/features/users/invitations/invite.js';
import { createSecret } from '#server/features/users/secrets.js';
import { BUILDINGS, lotOf, LOTS, USERS, sampleId } from './property.js';

/** @import { Seed } from './index.js' */

/**
 * Accounts, buildings, lots and their owners, with the invitations that brought them in and two that still wait.
 * @type {Seed}
 */
export async function seed(trx, portal) {
  const users = Object.values(USERS).map(({ name, ...user }) => ({
    ...user,
    displayName: name,
    issuer: DEMO_ISSUER,
    subject: subjectOf(user.email),
  }));
  const lots = LOTS.map(({ holdingId, ownerAccountId, ownerName, ownerIds, ...lot }) => lot);
  const holdings = LOTS.map(({ id, holdingId, ownerAccountId }) => ({ id: holdingId, lotId: id, ownerAccountId }));
  const accounts = uniqBy(LOTS, 'ownerAccountId').map(({ ownerAccountId, buildingId, ownerName }) => ({
    id: ownerAccountId,
    buildingId,
    name: ownerName,
  }));
  const owners = LOTS.flatMap(({ holdingId, ownerIds }) => ownerIds.map((userId) => ({ holdingId, userId })));

  const today = parisDateOf(portal.now());
  const invitations = users
    .filter(({ id }) => owners.some(({ userId }) => userId === id))
    .map(({ id, email }, index) => ({
      id: sampleId(`invitation ${id}`),
      email,
      role: /** @type {const} */ ('coowner'),
      status: /** @type {const} */ ('accepted'),
      createdBy: USERS.manager.id,
      createdAt: parisInstant(addDays(today, index - 760), '10:30'),
      acceptedBy: id,
      acceptedAt: parisInstant(addDays(today, 2 * index - 759), '18:15'),
    }));
  const invited = owners.map(({ holdingId, userId }) => ({
    holdingId,
    invitationId: sampleId(`invitation ${userId}`),
  }));

  await trx.insertInto('users').values(users).execute();
  await trx.insertInto('buildings').values(Object.values(BUILDINGS)).execute();
  for (const [id, own] of Object.entries(groupBy(lots, 'buildingId'))) await recordKeysOf(trx, id, own);
  await trx.insertInto('lots').values(lots).execute();
  await trx.insertInto('ownerAccounts').values(accounts).execute();
  await trx.insertInto('holdings').values(holdings).execute();
  await linkOwners(trx, owners);
  await trx.insertInto('invitations').values(invitations).execute();
  await trx.insertInto('invitationHoldings').values(invited).execute();

  const id = sampleId('invitation pending');
  const sent = { createdBy: USERS.manager.id, createdAt: parisInstant(addDays(today, -2), '10:30') };
  const link = { linkToken: createSecret(), linkExpiresAt: linkExpiryFrom(sent.createdAt) };
  await trx
    .insertInto('invitations')
    .values([
      { ...sent, ...link, id, email: 'genevieve.lambert@example.com', role: 'coowner' },
      { ...sent, email: 'camille.perrin@example.com', role: 'staff' },
    ])
    .execute();
  await trx
    .insertInto('invitationHoldings')
    .values({ invitationId: id, holdingId: lotOf(BUILDINGS.tilleuls, 2).holdingId })
    .execute();
}
