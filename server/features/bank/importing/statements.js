import { createHash } from 'node:crypto';
import { describeProblems, describeQuestions, readStatementInWorker } from '#server/features/bank/readers/index.js';
import { proposeFor } from '#server/features/bank/review/propose.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { Conflict } from '#server/http/errors.js';
import { placeAccounts } from './accounts.js';
import { compareWithStored, storeStatement } from './store.js';

/** @import { StatementAnswers, StatementImported, StatementPreview } from '#domain/schemas/money/bankStatements.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ fileName: string, content: Buffer, answers: StatementAnswers }} Upload */

/**
 * @param {SignedInUser} user
 * @param {Upload} upload
 */
async function read({ locale }, { content, answers }) {
  const { format, accounts, questions, problems } = await readStatementInWorker(content, answers);
  const unclear = { questions: describeQuestions(questions, locale), problems: describeProblems(problems, locale) };
  return { format: String(format), accounts, unclear, isClear: questions.length + problems.length === 0 };
}

/**
 * Says whose money each line seems to be. Nothing is stored.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id The building's.
 * @param {Upload} upload
 * @returns {Promise<StatementPreview>}
 */
export async function previewStatement(portal, user, id, upload) {
  const building = await requireBuilding(portal.db, id);
  const { format, accounts, unclear, isClear } = await read(user, upload);
  if (!isClear) return { lines: [], otherAccounts: [], ...unclear };
  const { statements, others } = await placeAccounts(portal.db, accounts, building);
  const lines = statements.flatMap((statement) => (statement.building.id === building.id ? statement.lines : []));
  const planned = await compareWithStored(portal.db, { buildingId: building.id, format, lines });
  const compared = lines.map((line, index) => ({ ...line, ...planned[index] }));
  const { proposals } = await proposeFor(portal, building.id, compared);
  return {
    lines: compared.map(({ date, amountCents, text, knownId }, index) => {
      const { ownerAccountId, isSure, reason, proposal } = proposals[index];
      const receiptIds = proposal?.receiptIds ?? [];
      return { date, amountCents, text, ownerAccountId, isSure, reason: reason.code, isKnown: !!knownId, receiptIds };
    }),
    otherAccounts: others,
    ...unclear,
  };
}

/**
 * Stores a file's new lines for review, each account's with its building. No money moves.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string | undefined} buildingId
 * @param {Upload} upload
 * @returns {Promise<StatementImported>}
 */
export async function importStatement(portal, user, buildingId, upload) {
  const chosen = buildingId ? await requireBuilding(portal.db, buildingId) : undefined;
  const { format, accounts, unclear, isClear } = await read(user, upload);
  if (!isClear) {
    const [{ message }] = [...unclear.problems, ...unclear.questions];
    throw new Conflict('statement_unclear', `Nothing was imported. ${message}`, { current: unclear });
  }
  const { statements, skipped } = await placeAccounts(portal.db, accounts, chosen);
  const file = {
    fileName: upload.fileName,
    fileDigest: createHash('sha256').update(upload.content).digest('base64url'),
  };
  const imports = [];
  for (const { building, lines } of statements) {
    const stored = await storeStatement(portal, { buildingId: building.id, format, lines }, file);
    imports.push({ ...stored, buildingId: building.id, buildingName: building.name });
  }
  return { imports, skippedAccounts: skipped };
}
