import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import {
  findHeldLots,
  fromHeldLots,
  insertLots,
  insertOwnerAccounts,
  renameOwnerAccounts,
  requireBuilding,
  updateLots,
} from '#server/features/buildings/index.js';
import { findInvitedEmails, invitationData, inviteOwners } from '#server/features/users/index.js';
import { ApiError, invalidFields } from '#server/http/errors.js';
import { describeFindings } from '#server/tables/describe.js';
import { finding } from '#server/tables/findings.js';
import { planImport } from './plan.js';
import { readLots } from './reader/index.js';

/** @import { ImportOptions } from '#domain/schemas/imports.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Reading } from './reader/reading.js' */

/** @typedef {{ buildingId: string, content: Buffer, options: ImportOptions }} Upload */

const FINDINGS_SHOWN = 1000;
const LOTS_SHOWN = 5;
const UNKNOWN_TYPES_SHOWN = 20;
const ABSENT_LOTS_NAMED = 10;

/**
 * @param {Db} db
 * @param {Upload} upload
 * @param {Reading} reading
 */
async function planFor(db, { buildingId, options }, { entries }) {
  const existing = await findHeldLots(db, buildingId);
  const linked = await fromHeldLots(db)
    .innerJoin('holdingOwners', 'holdingOwners.holdingId', 'holdings.id')
    .innerJoin('users', 'users.id', 'holdingOwners.userId')
    .select(['holdingOwners.holdingId', 'users.email'])
    .where('lots.buildingId', '=', buildingId)
    .execute();
  const holdingIds = existing.map(({ holdingId }) => holdingId);
  const knownEmails = [...linked, ...(await findInvitedEmails(db, holdingIds))];
  const plan = planImport({ entries, existing, knownEmails, defaultType: options.defaultType });
  const invitations = await invitationData.withoutErasedAddresses(db, plan.invitations);
  const counts = {
    created: plan.created.length,
    updated: plan.updated.length,
    unchanged: entries.length - plan.created.length - plan.updated.length,
    invitations: invitations.length,
  };
  return { ...plan, invitations, counts };
}

/** @param {string[]} numbers */
function absentLotsWarning(numbers) {
  const value = numbers.slice(0, ABSENT_LOTS_NAMED).join(', ') + (numbers.length > ABSENT_LOTS_NAMED ? '…' : '');
  return finding('absentLots', { value, params: { total: numbers.length } });
}

/**
 * Says how a file was understood and what importing it would do. Nothing is stored, not even the file.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {Upload} upload
 */
export async function previewImport({ db }, { locale }, upload) {
  await requireBuilding(db, upload.buildingId);
  const reading = await readLots(upload.content, upload.options);
  const { sheets, sheet, columns, totals, entries, problems } = reading;
  const plan = await planFor(db, upload, reading);
  const warnings = sortBy([...reading.warnings, ...plan.warnings], ({ row }) => row ?? 0);
  if (problems.length === 0 && plan.absentNumbers.length > 0) warnings.unshift(absentLotsWarning(plan.absentNumbers));
  const unknownTypes = uniq(problems.flatMap(({ code, value }) => (code === 'unknownType' && value ? value : [])));

  return {
    ...plan.counts,
    sheets,
    sheet,
    columns,
    totals,
    firstLots: entries.slice(0, LOTS_SHOWN).map(({ lot }) => lot),
    untypedCount: plan.untypedCount,
    unknownTypes: unknownTypes.slice(0, UNKNOWN_TYPES_SHOWN),
    problemCount: problems.length,
    problems: describeFindings(problems.slice(0, FINDINGS_SHOWN), locale, 'imports'),
    warningCount: warnings.length,
    warnings: describeFindings(warnings.slice(0, FINDINGS_SHOWN), locale, 'imports'),
  };
}

/** @param {{ ownerAccountId: string, ownerName: string }} lot */
const accountOf = ({ ownerAccountId, ownerName }) => ({ id: ownerAccountId, name: ownerName });

/**
 * Imports all of a file or none of it.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {Upload} upload
 */
export async function commitImport(portal, user, upload) {
  const { buildingId, content, options } = upload;
  await requireBuilding(portal.db, buildingId);
  const reading = await readLots(content, options);
  if (reading.problems.length > 0) {
    const [{ row, message }] = describeFindings(reading.problems.slice(0, 1), 'en', 'imports');
    const cause = row === null ? message : `Row ${row}: ${message}`;
    throw new ApiError(400, 'import_has_problems', `Nothing was imported. ${cause} The preview lists every problem.`);
  }

  return portal.db.transaction().execute(async (trx) => {
    await requireBuilding(trx, buildingId, { lock: true });
    const { created, updated, invitations, counts } = await planFor(trx, upload, reading);
    const lots = created.map(({ type, ...lot }) => {
      if (!type) throw invalidFields({ defaultType: 'required' });
      return { ...lot, type };
    });
    await insertOwnerAccounts(trx, buildingId, lots.map(accountOf));
    await renameOwnerAccounts(trx, updated.map(accountOf));
    await insertLots(trx, { buildingId, createdBy: user.id, lots });
    await updateLots(trx, updated);
    const invited = options.invite ? await inviteOwners(trx, portal, { createdBy: user.id, invitations }) : 0;
    return { ...counts, invitations: invited };
  });
}
