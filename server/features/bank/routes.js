import { Value } from 'typebox/value';
import { IdParams, NoContent, PageOf, ScopeQuery } from '#domain/schemas/common.js';
import {
  BankImport,
  BankImportQuery,
  BankLine,
  Confirmation,
  Confirmed,
  ImportUndoing,
  LineChange,
  LineQuery,
  LinesToReview,
  Review,
  ReviewQuery,
} from '#domain/schemas/money/bankLines.js';
import { StatementAnswers, StatementImported, StatementPreview } from '#domain/schemas/money/bankStatements.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { invalidFields } from '#server/http/errors.js';
import { readUpload } from '#server/http/files.js';
import { inTurnIfLarge } from '#server/tables/inWorker.js';
import { importStatement, previewStatement } from './importing/statements.js';
import { undoImport } from './importing/undo.js';
import { countLinesToReview, listImports, listLines } from './queries.js';
import { STATEMENT_LIMITS } from './readers/index.js';
import { confirmLines } from './review/confirm.js';
import { getReview } from './review/propose.js';
import { reopenLine, setLineAside } from './review/reopen.js';

const config = /** @type {const} */ ({ access: 'staff' });
const MAX_CONFIRMATION_BYTES = 4 * 1024 * 1024;

const FORM = 'A multipart form: `answers` (JSON, optional), then `file` (CSV, xlsx, OFX, CFONB 120 or camt).';
const OTHER_ACCOUNT = '409 `statement_other_account` has the file’s `accounts` in `current`.';
const UNCLEAR = '409 `statement_unclear` has its `questions` and `problems` there.';
const importing = {
  description: `${FORM} ${OTHER_ACCOUNT} ${UNCLEAR} Sent again, a file adds nothing.`,
  consumes: ['multipart/form-data'],
  response: { 200: StatementImported },
};

/** @param {import('fastify').FastifyRequest} request */
async function uploadOf(request) {
  const { fileName, content, fields } = await readUpload(request, { maxBytes: STATEMENT_LIMITS.fileBytes });
  try {
    const answers = JSON.parse(fields.answers ?? '{}');
    Value.Assert(StatementAnswers, answers);
    return { fileName, content, answers };
  } catch {
    throw invalidFields({ answers: 'invalid' });
  }
}

/** @type {import('#server/features/index.js').Routes} */
export function statementRoutes(app, portal) {
  app.post(
    '/buildings/:id/statements/preview',
    {
      config,
      schema: {
        summary: 'See whose money each line of a bank statement seems to be',
        description: `${FORM} ${OTHER_ACCOUNT} Nothing is stored.`,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: StatementPreview },
      },
    },
    async (request) =>
      inTurnIfLarge(await uploadOf(request), (upload) =>
        previewStatement(portal, request.user, request.params.id, upload),
      ),
  );

  app.post(
    '/buildings/:id/statements',
    { config, schema: { summary: "Import a building's bank statement for review", params: IdParams, ...importing } },
    async (request) =>
      inTurnIfLarge(await uploadOf(request), (upload) =>
        importStatement(portal, request.user, request.params.id, upload),
      ),
  );

  app.post(
    '/statements',
    { config, schema: { summary: 'Import a bank statement for the buildings whose accounts it names', ...importing } },
    async (request) =>
      inTurnIfLarge(await uploadOf(request), (upload) => importStatement(portal, request.user, undefined, upload)),
  );

  app.get(
    '/bank-imports',
    {
      config,
      schema: {
        summary: 'Imported statements, the latest first',
        querystring: BankImportQuery,
        response: { 200: PageOf(BankImport) },
      },
    },
    ({ query }) => listImports(portal.db, query),
  );

  app.post(
    '/bank-imports/:id/undo',
    {
      config,
      schema: {
        summary: "Reverse an import's receipts and remove its lines",
        params: IdParams,
        body: ImportUndoing,
        response: { 204: NoContent },
      },
    },
    async ({ user, params, body }, reply) => {
      await undoImport(portal, user.id, params.id, body.seen);
      return reply.status(204).send(null);
    },
  );
}

/** @type {import('#server/features/index.js').Routes} */
export function lineRoutes(app, portal) {
  app.get(
    '/staff/bank',
    {
      config,
      schema: {
        summary: 'Count the statement lines to review, by building',
        querystring: ScopeQuery,
        response: { 200: LinesToReview },
      },
    },
    async ({ user, query }) => ({ items: await countLinesToReview(portal.db, scopeOf(portal, user, query)) }),
  );

  app.get(
    '/buildings/:id/bank-lines',
    {
      config,
      schema: {
        summary: "A building's statement lines, the latest first",
        params: IdParams,
        querystring: LineQuery,
        response: { 200: PageOf(BankLine) },
      },
    },
    ({ params, query }) => listLines(portal.db, params.id, query),
  );

  app.get(
    '/buildings/:id/bank-lines/review',
    {
      config,
      schema: {
        summary: 'The lines to review, each with a proposal',
        params: IdParams,
        querystring: ReviewQuery,
        response: { 200: Review },
      },
    },
    ({ params, query }) => getReview(portal, params.id, query),
  );

  app.post(
    '/buildings/:id/bank-lines/confirm',
    {
      config,
      bodyLimit: MAX_CONFIRMATION_BYTES,
      schema: {
        summary: 'Confirm lines, and record their receipts',
        description:
          'Each line is recorded once, however often it is sent. One that something has overtaken is in `refused`.',
        params: IdParams,
        body: Confirmation,
        response: { 200: Confirmed },
      },
    },
    ({ user, params, body }) => confirmLines(portal, user.id, params.id, body),
  );

  app.post(
    '/bank-lines/:id/set-aside',
    { config, schema: { summary: 'Take a line out of the review', params: IdParams, response: { 204: NoContent } } },
    async ({ params }, reply) => {
      await setLineAside(portal, params.id);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/bank-lines/:id/reopen',
    {
      config,
      schema: {
        summary: 'Put a line back for review, and reverse the receipts that it created',
        params: IdParams,
        body: LineChange,
        response: { 204: NoContent },
      },
    },
    async ({ user, params, body }, reply) => {
      await reopenLine(portal, user.id, params.id, body);
      return reply.status(204).send(null);
    },
  );
}
