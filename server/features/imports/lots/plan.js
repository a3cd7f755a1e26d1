import { randomUUID } from 'node:crypto';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { compareBalances } from '#server/features/imports/balances/compare.js';
import { findHistoryOfLots } from '#server/features/removals/index.js';
import { findUsersByEmail, invitationData } from '#server/features/users/index.js';
import { mapInTurns } from '#server/pace.js';
import { finding } from '#server/tables/findings.js';
import { readBuilding } from './building.js';
import { matchOwners } from './matchOwners.js';
import { createOffers } from './offers.js';
import { planAccess } from './planAccess.js';
import { matchLots, planLots } from './planLots.js';
import { addressOnOneLine, blankRecord, planOwners } from './planOwners.js';
import { writeLots } from './write.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Plan, Upload } from '#server/features/imports/plan.js' */
/** @import { Reading } from '#server/features/imports/reader/reading.js' */
/** @import { PlannedOwner } from './planOwners.js' */

const LOTS_NAMED = 10;

/** @param {string[]} numbers */
const listLots = (numbers) => numbers.slice(0, LOTS_NAMED).join(', ') + (numbers.length > LOTS_NAMED ? '…' : '');

/** @param {string[]} numbers */
const absentLotsWarning = (numbers) =>
  finding('absentLots', { value: listLots(numbers), params: { total: numbers.length } });

/**
 * Staff hold no lots, and whoever had their account deleted is not written to again.
 * @template {{ email: string, lotNumbers: string[] }} Invitation
 * @param {Db} db
 * @param {Invitation[]} invitations
 */
async function invitable(db, invitations) {
  const users = await findUsersByEmail(
    db,
    invitations.map(({ email }) => email),
  );
  const staff = new Set(users.flatMap(({ email, role }) => (role === 'staff' ? email : [])));
  const ofOwners = invitations.filter(({ email }) => !staff.has(email));
  const kept = await invitationData.withoutErasedAddresses(db, ofOwners);
  const erasedWarnings = difference(ofOwners, kept).map(({ email, lotNumbers }) =>
    finding('erasedAddress', { value: email, params: { numbers: listLots(lotNumbers) } }),
  );
  return { invitations: kept, erasedWarnings };
}

/**
 * A list's balances take a building over. Once its owners have entries, the list may be an old one, and they are posted
 * only if staff say so.
 * @param {Db} db
 * @param {Upload & { today: string }} upload
 * @param {Reading} reading
 * @param {PlannedOwner[]} owners
 * @param {Set<string>} deletedIds The lots that go, and may take an account along.
 */
async function planBalances(db, upload, { balanceDate }, owners, deletedIds) {
  const listed = owners.filter(({ owner }) => owner.balanceCents !== null);
  if (listed.length === 0) return { balances: null, problems: [] };
  const [placed, unplaced] = partition(listed, ({ owner, rows, records, accounts }) =>
    owner.lotNumbers.length === 0
      ? records.length > 0
      : rows.length > 0 || accounts[0]?.lots.some(({ id }) => !deletedIds.has(id)),
  );
  const wanted = placed.map(({ owner, records }) => ({ accounts: records, cents: owner.balanceCents ?? 0 }));
  const { problems, ...comparison } = await compareBalances(db, upload, { wanted, balanceDate });
  const isPosted = upload.options.postBalances ?? comparison.differences.every(({ kind }) => kind === 'opening');
  const strays = unplaced
    .filter(({ owner }) => owner.balanceCents)
    .map(({ owner }) => finding('balanceOfNobody', { value: owner.name ?? owner.code ?? owner.lotNumbers[0] }));
  return { balances: { ...comparison, isPosted }, problems: isPosted ? [...problems, ...strays] : [] };
}

/** @param {PlannedOwner[]} owners */
const describeOwners = (owners) =>
  mapInTurns(owners, ({ records, rows, isNew }) => {
    const ids = new Set(records.map(({ id }) => id));
    const held = groupBy(rows, ({ current }) =>
      current && ids.has(current.ownerAccountId) ? current.ownerAccountId : records[0].id,
    );
    return records.map(({ id, name, code, people, address, email, phone }) => {
      const lotNumbers = (held[id] ?? []).map(({ lot }) => lot.number);
      return { name, code, isNew, lotNumbers, people, address: addressOnOneLine(address), email, phone };
    });
  });

/**
 * Works out what importing a list of lots would do.
 * @param {Db} db
 * @param {Upload & { today: string }} upload
 * @param {Reading} reading
 * @returns {Promise<Plan>}
 */
export async function planLotImport(db, upload, reading) {
  const { buildingId, options } = upload;
  const building = await readBuilding(db, buildingId);
  const offers = createOffers(options.accept ?? []);
  const matched = await matchLots(reading.entries, building);
  const { rows } = matched;
  // A row with a problem was not read, and its lot is not absent.
  const isWhole = reading.problems.length === 0;
  const history = await findHistoryOfLots(
    db,
    matched.absent.map(({ id }) => id),
  );
  const lots = await planLots(matched, building, new Set(history.keys()), offers);
  const { matches, warnings } = await matchOwners(reading.owners, rows, building, offers);
  const owners = await planOwners(matches, building);
  const access = await planAccess(owners.owners, building, offers);
  const { invitations, erasedWarnings } = await invitable(db, access.invitations);
  const deletedIds = new Set(lots.deleted.map(({ id }) => id));
  const { balances, problems } = await planBalances(db, upload, reading, owners.owners, deletedIds);

  const accountOf = new Map(owners.owners.flatMap((some) => some.rows.map((row) => [row, some.records[0]?.id])));
  const records = [...owners.created, ...owners.updated];
  const created = rows
    .filter(({ current }) => !current)
    .map((row) => {
      const unknown = accountOf.has(row) ? null : blankRecord();
      if (unknown) records.push(unknown);
      const ownerAccountId = unknown?.id ?? accountOf.get(row) ?? '';
      const { lot, holdingId } = row;
      return { ...lot, id: randomUUID(), holdingId, ownerAccountId, type: lot.type ?? options.defaultType };
    });
  const moves = owners.owners.flatMap(({ movedLots, records: [first] }) =>
    movedLots.map(({ holdingId, ownerAccountId }) => ({ holdingId, fromId: ownerAccountId, intoId: first.id })),
  );
  const changedHoldings = new Set([...lots.updated, ...moves].map(({ holdingId }) => holdingId));
  const updated = rows.filter(({ holdingId }) => changedHoldings.has(holdingId)).length;
  const offered = isWhole ? offers.list() : [];

  const ofOthers = warnings.filter(({ code }) => code === 'ownerChanged').length;
  const isSuspect = ofOthers > 1 && ofOthers > (rows.length - created.length) / 2;
  const { deleted, droppedKeyIds } = lots;
  const writes = { buildingId, records, created, updated: lots.updated, deleted, droppedKeyIds, moves };
  return {
    counts: {
      created: created.length,
      updated,
      unchanged: rows.length - created.length - updated,
      dropped: offered.find(({ kind }) => kind === 'dropLot')?.items.filter((offer) => offer.isAccepted).length ?? 0,
      ownersCreated: owners.created.length,
      ownersUpdated: owners.updated.length,
      revoked: uniqBy(access.revoked, 'email').length,
      invitations: invitations.length,
      entries: balances?.isPosted ? balances.differences.length : 0,
    },
    problems,
    warnings: [
      ...(isSuspect ? [finding('perhapsAnotherBuilding', { params: { total: ofOthers } })] : []),
      ...(isWhole && lots.leftNumbers.length > 0 ? [absentLotsWarning(lots.leftNumbers)] : []),
      ...warnings,
      ...owners.warnings,
      ...erasedWarnings,
    ],
    questions: [],
    totals: lots.totals,
    lots: reading.entries.map(({ lot }) => lot),
    untypedCount: rows.filter(({ lot, current }) => !current && !lot.type).length,
    owners: (await describeOwners(owners.owners)).flat(),
    changes: [...lots.changes, ...owners.changes],
    offers: offered,
    gains: [
      ...access.given.map(({ email, lotNumbers }) => ({ email, lotNumbers, needsInvitation: false })),
      ...invitations.map(({ email, lotNumbers }) => ({ email, lotNumbers, needsInvitation: true })),
    ],
    balances,
    writeLots: (trx, portal, staffId) =>
      writeLots(trx, portal, {
        ...writes,
        staffId,
        revoked: access.revoked,
        invitations: options.invite ? invitations : [],
      }),
  };
}
