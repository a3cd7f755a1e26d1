import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { findAccountsWithEntries, findBalances, postDifferences } from '#server/features/money/index.js';
import { mapInTurns } from '#server/pace.js';
import { finding } from '#server/tables/findings.js';
import { textsIn } from '#server/texts/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Upload } from '#server/features/imports/plan.js' */

/** @typedef {Omit<Awaited<ReturnType<typeof compareBalances>>, 'problems'>} Comparison */

/** Labels are stored, so they are in the firm's language. */
const label = (/** @type {string} */ key, /** @type {object} */ values) =>
  textsIn('fr')(`imports.labels.${key}`, { replace: values });

/** @param {string} date */
const inFigures = (date) => date.split('-').reverse().join('/');

/**
 * @param {Db} db
 * @param {string} buildingId
 */
const findEarlierImports = (db, buildingId) =>
  db
    .selectFrom('imports')
    .select(['fileDigest', 'date'])
    .where('buildingId', '=', buildingId)
    .where('kind', '<>', 'adjustment')
    .where('undoneAt', 'is', null)
    .where('date', 'is not', null)
    .orderBy('date', 'desc')
    .execute();

/**
 * Sets a file's amounts beside the portal's: an owner's balance at the date, or what the year's adjustment has already
 * posted to them. Only the differences are posted, so importing again posts nothing.
 * @param {Db} db
 * @param {Upload & { today: string }} upload
 * @param {object} file
 * @param {{ accounts: { id: string, name: string, code: string | null }[], cents: number }[]} file.wanted An owner may
 *   have several accounts; the first takes the difference.
 * @param {string | null} file.balanceDate
 */
export async function compareBalances(db, { buildingId, fileDigest, options, today }, { wanted, balanceDate }) {
  const isAdjustment = options.kind === 'adjustment';
  const earlier = isAdjustment ? [] : await findEarlierImports(db, buildingId);
  // The same file a week later still speaks of the same day, and must not undo that week's payments.
  const sameFile = earlier.find((other) => other.fileDigest === fileDigest);
  const date = options.date ?? (isAdjustment ? today : (balanceDate ?? sameFile?.date ?? today));
  const year = isAdjustment ? (options.year ?? Number(today.slice(0, 4)) - 1) : null;
  const yearsLabel = label('yearsAdjustment', { year: String(year) });

  const accountIds = wanted.flatMap(({ accounts }) => accounts.map(({ id }) => id));
  const balances = await findBalances(db, accountIds, isAdjustment ? { label: yearsLabel } : { until: date });
  // A take-over that was undone and is done again is still a take-over.
  const undone = await db
    .selectFrom('imports')
    .select('entryIds')
    .where('buildingId', '=', buildingId)
    .where('undoneAt', 'is not', null)
    .execute();
  const withEntries = await findAccountsWithEntries(
    db,
    accountIds,
    undone.flatMap(({ entryIds }) => entryIds),
  );
  const compared = await mapInTurns(wanted, ({ accounts, cents }) => {
    const [{ id, name, code }] = accounts;
    const portalCents = sum(accounts.map((account) => balances.get(account.id) ?? 0));
    const isOpening = !isAdjustment && !accounts.some((account) => withEntries.has(account.id));
    return { id, isOpening, line: { name, code, portalCents, fileCents: cents, differenceCents: cents - portalCents } };
  });
  const differing = compared.filter(({ line }) => line.differenceCents !== 0);
  const differences = differing.map(({ id, isOpening, line }) => {
    const kind = isOpening ? /** @type {const} */ ('opening') : /** @type {const} */ ('adjustment');
    return { ownerAccountId: id, kind, amountCents: line.differenceCents };
  });

  const latest = earlier[0]?.date ?? date;
  const problems = [
    ...(!isAdjustment && date > today ? [finding('dateToCome', { value: inFigures(date) })] : []),
    // A difference posted before later balances would change those too.
    ...(date < latest && differing.length > 0 ? [finding('laterBalances', { value: inFigures(latest) })] : []),
    ...differing.flatMap(({ line }) =>
      Math.abs(line.differenceCents) > MAX_AMOUNT_CENTS
        ? finding('differenceTooLarge', { value: line.name, params: { max: MAX_AMOUNT_CENTS / 100 } })
        : [],
    ),
  ];
  const labels = {
    opening: label('opening', { date: inFigures(date) }),
    adjustment: isAdjustment ? yearsLabel : label('adjustment', { date: inFigures(date) }),
  };
  const lines = [...differing, ...compared.filter(({ line }) => line.differenceCents === 0)].map(({ line }) => line);
  return { date, year, labels, lines, differences, isPosted: true, problems };
}

/** @param {Comparison} comparison */
export const totalsOf = ({ lines, differences }) => ({
  noticeCount: differences.filter(({ kind }) => kind !== 'opening').length,
  differenceCount: lines.filter(({ differenceCents }) => differenceCents !== 0).length,
  portalCents: sumBy(lines, 'portalCents'),
  fileCents: sumBy(lines, 'fileCents'),
  callCents: sumBy(lines, ({ differenceCents }) => Math.max(0, differenceCents)),
  creditCents: sumBy(lines, ({ differenceCents }) => Math.max(0, -differenceCents)),
});

/**
 * @param {Db} trx
 * @param {import('#server/portal.js').Portal} portal
 * @param {{ buildingId: string, staffId: string }} by
 * @param {Comparison} comparison
 * @returns {Promise<string[]>} The entries' ids.
 */
export async function postComparison(trx, portal, { buildingId, staffId }, { date, year, labels, differences }) {
  const entryIds = [];
  for (const kind of /** @type {const} */ (['opening', 'adjustment'])) {
    const amounts = differences.filter((difference) => difference.kind === kind);
    const terms = { buildingId, kind, label: labels[kind], date, postedBy: staffId, amounts };
    entryIds.push(await postDifferences(trx, portal, { ...terms, nature: year ? 'budget' : 'other' }));
  }
  return entryIds.flat();
}
