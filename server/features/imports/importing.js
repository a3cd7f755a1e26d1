import { createHash, randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { parisDateOf } from '#domain/dates.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { eachInTurns } from '#server/pace.js';
import { describeFindings } from '#server/tables/describe.js';
import { postComparison, totalsOf } from './balances/compare.js';
import { planBalanceImport } from './balances/plan.js';
import { planLotImport } from './lots/plan.js';
import { readBalances, readLots } from './reader/index.js';
import { findResult, recordImport } from './records.js';
import { EMPTY_JOURNAL, journalSince, lockRows } from './undo/journal.js';

/** @import { ImportPreview, ImportResult } from '#domain/schemas/imports.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Finding } from '#server/tables/findings.js' */
/** @import { Plan, Upload } from './plan.js' */

const ITEMS_SHOWN = 1000;
const OFFERS_SHOWN = 100;
const LOTS_SHOWN = 5;
const UNKNOWN_TYPES_SHOWN = 20;

/**
 * Reads the file once, for a plan to be made from it at any later moment.
 * @param {Portal} portal
 * @param {Upload} upload
 */
async function read(portal, upload) {
  const { buildingId, content, options } = upload;
  await requireBuilding(portal.db, buildingId);
  const dated = { ...upload, today: parisDateOf(portal.now()) };
  if (options.kind === 'balances' || options.kind === 'adjustment') {
    const reading = await readBalances(content, options);
    return { reading, planWith: (/** @type {Db} */ db) => planBalanceImport(db, dated, reading) };
  }
  // Balances that are left out raise no question.
  const unasked = { positiveBalance: /** @type {const} */ ('owed'), balancesPerLot: true };
  const reading = await readLots(content, options.postBalances === false ? { ...unasked, ...options } : options);
  return { reading, planWith: (/** @type {Db} */ db) => planLotImport(db, dated, reading) };
}

/**
 * Stands for all that a preview says will happen, whether or not it had room to list it.
 * @param {Plan} plan
 */
async function digestOf({ counts, totals, lots, owners, changes, offers, gains, balances }) {
  const posted = balances?.isPosted ? [[balances.date, balances.labels], balances.lines] : [];
  const accepted = offers.flatMap(({ items }) => items.filter(({ isAccepted }) => isAccepted));
  const digest = createHash('sha256');
  /** @type {unknown[][]} */
  const lists = [[counts], totals, lots, owners, changes, accepted, gains, ...posted];
  for (const list of lists) {
    digest.update(`[${list.length}]`);
    await eachInTurns(list, (item) => digest.update(JSON.stringify(item)));
  }
  return digest.digest('base64url');
}

/**
 * @template Item
 * @param {Item[]} items
 */
const excerptOf = (items, length = ITEMS_SHOWN) => ({ count: items.length, items: items.slice(0, length) });

/**
 * Says how a file was understood and what importing it would do. Nothing is stored, not even the file.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {Upload} upload
 * @returns {Promise<ImportPreview>}
 */
export async function previewImport(portal, { locale }, upload) {
  const { reading, planWith } = await read(portal, upload);
  const plan = await planWith(portal.db);
  const { balances } = plan;
  const [problems, warnings] = /** @type {const} */ (['problems', 'warnings']).map((kind) =>
    sortBy([...plan[kind], ...reading[kind]], ({ row }) => row ?? 0),
  );
  const unknownTypes = uniq(problems.flatMap(({ code, value }) => (code === 'unknownType' && value ? value : [])));

  return {
    ...plan.counts,
    plan: await digestOf(plan),
    questions: [...reading.questions, ...plan.questions],
    sheets: reading.sheets,
    sheet: reading.sheet,
    columns: reading.columns,
    totals: plan.totals,
    firstLots: plan.lots.slice(0, LOTS_SHOWN),
    owners: excerptOf(plan.owners),
    changes: excerptOf(plan.changes),
    offers: plan.offers.map(({ kind, items }) => ({ kind, ...excerptOf(items, OFFERS_SHOWN) })),
    gains: excerptOf(plan.gains),
    balances: balances && { ...balances, ...totalsOf(balances), lines: excerptOf(balances.lines) },
    untypedCount: plan.untypedCount,
    unknownTypes: unknownTypes.slice(0, UNKNOWN_TYPES_SHOWN),
    problemCount: problems.length,
    problems: describeFindings(problems.slice(0, ITEMS_SHOWN), locale, 'imports'),
    warningCount: warnings.length,
    warnings: describeFindings(warnings.slice(0, ITEMS_SHOWN), locale, 'imports'),
  };
}

/** @param {Finding[]} problems */
function assertNone(problems) {
  if (problems.length === 0) return;
  const [{ row, message }] = describeFindings(problems.slice(0, 1), 'en', 'imports');
  const cause = row === null ? message : `Row ${row}: ${message}`;
  throw new ApiError(400, 'import_has_problems', `Nothing was imported. ${cause} The preview lists every problem.`);
}

/**
 * Imports all of a file or none of it.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {Upload} upload
 * @returns {Promise<ImportResult>}
 */
export async function commitImport(portal, user, upload) {
  const { buildingId, fileDigest, options } = upload;
  const { id = randomUUID(), seen, invite } = options;
  const { reading, planWith } = await read(portal, upload);
  assertNone(reading.problems);

  return portal.db.transaction().execute(async (trx) => {
    const content = { buildingId, fileDigest, options: omit(options, 'seen') };
    const saved = () => findResult(trx, id);
    if (await isAlreadyCreated(trx, { table: 'imports', id, userId: user.id, content, read: saved })) return saved();
    await requireBuilding(trx, buildingId, { lock: true });

    const mayWriteRows = 'entries' in reading || Boolean(options.accept?.length);
    const before = mayWriteRows ? await lockRows(trx, buildingId) : null;
    const plan = await planWith(trx);
    assertAsSeen({ plan: await digestOf(plan) }, seen, { code: 'import_changed' });
    assertNone(plan.problems);
    await plan.writeLots?.(trx, portal, user.id);
    const journal = before ? await journalSince(trx, buildingId, before) : EMPTY_JOURNAL;
    const { balances } = plan;
    const by = { buildingId, staffId: user.id };
    const entryIds = balances?.isPosted ? await postComparison(trx, portal, by, balances) : [];
    const counts = { ...plan.counts, invitations: invite ? plan.counts.invitations : 0 };
    if (Object.keys(journal.tables).length + entryIds.length === 0) return { id: null, ...counts };
    const date = balances && entryIds.length > 0 ? balances.date : null;
    await recordImport(trx, portal, upload, { id, counts, date, entryIds, journal });
    return saved();
  });
}
