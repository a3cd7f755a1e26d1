import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import omit from 'lodash/omit.js';
import {
  maskIban,
  needsAddress,
  normalizeCode,
  paperMandateRules,
  signedMandateRules,
} from '#domain/accounting/debits.js';
import { parisDateOf } from '#domain/dates.js';
import { normalizeIban } from '#domain/property/buildings.js';
import { anyOf } from '#server/db/anyOf.js';
import {
  accountVisibleTo,
  assertNotArchived,
  lockBuildings,
  lockOwnerAccount,
  requireOwnerAccount,
  selectOwnerAccounts,
} from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, invalidFields, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requireCreditor } from './creditor.js';
import { announceUpcoming } from './drop.js';
import { endMandate, markEnded, selectInForce } from './endings.js';
import { mailAbout } from './mail.js';
import { CREDITOR, findAnnounced, selectDebits, TAKES_DEBITS } from './queries.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { NewMandate } from '#domain/schemas/money/debits.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const DEBITS_SHOWN = 12;

/** Without the IBAN. @param {Db} db @param {Viewer} user */
export const selectMandates = (db, user) =>
  db
    .selectFrom('mandates')
    .select(['id', 'ownerAccountId', 'reference', 'maskedIban', 'signedOn', 'isPaper', 'endedAt', 'ending'])
    .select(/** @type {RawBuilder<string>} */ (sql`coalesce(debtor ->> 'name', '')`).as('debtorName'))
    .select(/** @type {RawBuilder<boolean>} */ (sql`debtor is null`).as('isErased'))
    .where(accountVisibleTo(user, 'ownerAccountId'));

/** @param {Db} db @param {Viewer} user @param {string} id */
const getMandate = (db, user, id) =>
  selectMandates(db, user)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('mandate'));

/** By account, the latest first. @param {Db} db @param {string[]} accountIds */
async function findDebitsOf(db, accountIds) {
  if (accountIds.length === 0) return {};
  const announced = keyBy(await findAnnounced(db, { accountIds }), 'id');
  const debits = await selectDebits(db)
    .where('debits.ownerAccountId', '=', anyOf(accountIds))
    .where('status', '<>', 'dropped')
    .orderBy('debits.date', 'desc')
    .orderBy('debits.id')
    .execute();
  const current = debits
    .filter(({ id }) => !announced[id]?.isStale)
    .map((debit) => ({ ...debit, amountCents: (announced[debit.id] ?? debit).amountCents }));
  return groupBy(current, 'ownerAccountId');
}

/**
 * One account, or those of a co-owner that have had a mandate or could give one.
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} [accountId]
 */
export async function listMandates(db, user, accountId) {
  if (accountId) await requireOwnerAccount(db, user, accountId);
  else if (user.role === 'staff') throw invalidFields({ ownerAccountId: 'required' });
  const accounts = await selectOwnerAccounts(db, user)
    .select([CREDITOR.as('creditor'), TAKES_DEBITS.as('takesDebits')])
    .$if(!!accountId, (all) => all.where('ownerAccounts.id', '=', String(accountId)))
    .orderBy('buildings.name')
    .orderBy('ownerAccounts.reference')
    .execute();
  const ofAccounts = selectMandates(db, user).where('ownerAccountId', '=', anyOf(idsOf(accounts)));
  const mandatesOf = groupBy(await ofAccounts.orderBy('createdAt', 'desc').execute(), 'ownerAccountId');
  const debitsOf = await findDebitsOf(db, Object.keys(mandatesOf));
  const items = [];
  for (const { id, name, buildingId, buildingName, creditor, takesDebits, lotIds } of accounts) {
    const canSign = takesDebits && lotIds.length > 0;
    const mandates = mandatesOf[id] ?? [];
    if (!accountId && !canSign && mandates.length === 0) continue;
    items.push({
      ...{ ownerAccountId: id, ownerName: name, buildingId, buildingName, creditor, canSign },
      mandate: mandates.find(({ endedAt }) => !endedAt) ?? null,
      formerMandates: mandates.filter(({ endedAt }) => endedAt),
      debits: debitsOf[id]?.slice(0, DEBITS_SHOWN) ?? [],
    });
  }
  return { items, next: null };
}

const tidy = (text = '') => text.normalize().replace(/\s+/g, ' ').trim();

/** @param {NewMandate} values @returns {import('#server/db/tables/debits.js').Debtor} */
const debtorOf = ({ debtorName, iban, bic, street, city, country }) => ({
  name: tidy(debtorName),
  iban: normalizeIban(iban),
  ...(needsAddress(iban) && {
    abroad: { bic: normalizeCode(bic), street: tidy(street), city: tidy(city), country: normalizeCode(country) },
  }),
});

/**
 * The owner's permanent reference and a rank, unless a paper mandate has its own.
 * @param {Db} trx
 * @param {{ buildingId: string, reference: string }} account
 * @param {string} given
 */
async function chooseReference(trx, account, given) {
  const rows = await trx
    .selectFrom('mandates')
    .select('reference')
    .where('buildingId', '=', account.buildingId)
    .execute();
  const taken = new Set(rows.map(({ reference }) => reference.toUpperCase()));
  if (taken.has(given.toUpperCase())) throw invalidFields({ reference: 'mandate_reference_taken' });
  let rank = 1;
  while (taken.has(`${account.reference}-M${rank}`)) rank += 1;
  return given || `${account.reference}-M${rank}`;
}

/**
 * A member signs a mandate, or staff enter a paper one. It replaces the one in force, and takes over its announced debits.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} accountId
 * @param {NewMandate} input
 */
export async function giveMandate(portal, user, accountId, { id = randomUUID(), seen, ...values }) {
  await requireOwnerAccount(portal.db, user, accountId);
  const createdAt = portal.now();
  const today = parisDateOf(createdAt);
  const isPaper = user.role === 'staff';
  assertValid(values, isPaper ? paperMandateRules(today) : signedMandateRules);
  const debtor = debtorOf(values);
  const paper = isPaper ? values : undefined;

  await portal.db.transaction().execute(async (trx) => {
    const maskedIban = maskIban(debtor.iban);
    // The digest of a creation outlives an erasure, so it is not made from the whole IBAN.
    const content = { ...values, accountId, iban: [maskedIban, debtor.iban.slice(2, 4)] };
    const creation = { id, userId: user.id, content, read: () => getMandate(trx, user, id) };
    if (await isAlreadyCreated(trx, { table: 'mandates', creatorColumn: 'createdBy', ...creation })) return;
    const account = await lockOwnerAccount(trx, accountId);
    const { buildingId, id: ownerAccountId } = account;
    const { lotIds } = await requireOwnerAccount(trx, user, accountId);
    if (lotIds.length === 0) throw new ApiError(409, 'no_lot_left', 'This owner has no lot left in the building.');
    await assertNotArchived(trx, [buildingId]);
    const creditor = omit(await requireCreditor(trx, buildingId), 'iban');
    const former = await selectInForce(trx, ownerAccountId).executeTakeFirst();
    assertAsSeen({ mandateId: former?.id ?? null, creditorId: creditor.creditorId }, seen, { code: 'mandate_changed' });

    if (former) await markEnded(trx, portal, former.id, 'replaced');
    await trx
      .insertInto('mandates')
      .values({
        ...{ id, ownerAccountId, buildingId, debtor, maskedIban, creditor, isPaper, createdAt, createdBy: user.id },
        reference: await chooseReference(trx, account, tidy(paper?.reference)),
        locale: isPaper ? 'fr' : user.locale,
        signedOn: paper?.signedOn ?? today,
        usedBeforeOn: paper?.lastUsedOn,
      })
      .execute();
    await trx
      .updateTable('debits')
      .set({ mandateId: id })
      .where('ownerAccountId', '=', ownerAccountId)
      .where('status', '=', 'announced')
      .execute();
    await announceUpcoming(trx, portal, ownerAccountId);
    await mailAbout(trx, portal, { event: former ? 'changed' : 'signed', mandateId: id });
  });
  return getMandate(portal.db, user, id);
}

/**
 * Ending it twice does nothing. One that has been replaced meanwhile is refused, lest the owner think that debits stop.
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export const stopMandate = (portal, user, id) =>
  portal.db.transaction().execute(async (trx) => {
    await lockBuildings(trx, trx.selectFrom('mandates').select('buildingId').where('id', '=', id));
    const { ownerAccountId, endedAt } = await getMandate(trx, user, id);
    if (endedAt && (await selectInForce(trx, ownerAccountId).executeTakeFirst())) {
      throw new ApiError(409, 'mandate_changed', 'Another mandate is now in force.');
    }
    await endMandate(trx, portal, id, user.role === 'staff' ? 'staff' : 'owner');
    return getMandate(trx, user, id);
  });
