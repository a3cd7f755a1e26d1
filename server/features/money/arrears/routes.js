import { parisDateOf } from '#domain/dates.js';
import { Arrears, ArrearsFilter } from '#domain/schemas/money/calls.js';
import {
  ChaseLetter,
  ChaseLetterQuery,
  ChaseQuery,
  ChaseRound,
  HoldChange,
  HoldReply,
  LatePayers,
  NewChase,
  PileQuery,
  Posting,
} from '#domain/schemas/money/chasing.js';
import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { requireOwnerAccount, scopeOf } from '#server/features/buildings/index.js';
import { sendSpreadsheet } from '#server/features/money/spreadsheet.js';
import { sendFile } from '#server/http/files.js';
import { textsIn } from '#server/texts/index.js';
import { arrearsRows, listArrears } from './arrears.js';
import { chaseOwners, previewChase } from './chase.js';
import { changeHold, findHold } from './holds.js';
import { cancelLetter, listLetters, printLetter, printPile, recordPosting } from './letters.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function arrearsRoutes(app, portal) {
  app.get(
    '/staff/arrears',
    {
      config,
      schema: {
        summary: "The firm's arrears by building, or a building's by owner, less credit",
        querystring: PageQuery(ArrearsFilter.properties),
        response: { 200: Arrears },
      },
    },
    ({ user, query }) => listArrears(portal, query, scopeOf(portal, user, query)),
  );

  app.get(
    '/staff/arrears/export',
    {
      config,
      schema: {
        summary: 'Every late call, and the credit against it, as CSV for French Excel',
        querystring: ArrearsFilter,
      },
    },
    ({ user, query }, reply) => {
      const t = textsIn(user.locale);
      const name = t('payments.files.arrears', { date: parisDateOf(portal.now()) });
      return sendSpreadsheet(reply, name, arrearsRows(portal, t, query.buildingId, scopeOf(portal, user, query)));
    },
  );

  app.get(
    '/buildings/:id/late-payers',
    {
      config,
      schema: {
        summary: 'Who can be sent a reminder or a formal demand',
        params: IdParams,
        querystring: ChaseQuery,
        response: { 200: LatePayers },
      },
    },
    ({ params, query }) => previewChase(portal, params.id, query.step),
  );

  app.post(
    '/buildings/:id/chase-letters',
    {
      config,
      schema: {
        summary: 'Send reminders, or draw up formal demands',
        params: IdParams,
        body: NewChase,
        response: { 201: ChaseRound },
      },
    },
    async ({ user, params, body }, reply) =>
      reply.status(201).send(await chaseOwners(portal, user.id, params.id, body)),
  );

  app.get(
    '/chase-letters',
    {
      config,
      schema: {
        summary: 'Reminders and formal demands, the latest first',
        querystring: ChaseLetterQuery,
        response: { 200: PageOf(ChaseLetter) },
      },
    },
    ({ user, query }) => listLetters(portal, query, scopeOf(portal, user, query)),
  );

  app.get(
    '/chase-letters/pile',
    { config, schema: { summary: 'The letters to post, as one PDF', querystring: PileQuery } },
    async ({ user, query }, reply) =>
      sendFile(reply, await printPile(portal, user.locale, query.buildingId, scopeOf(portal, user, query))),
  );

  app.get(
    '/chase-letters/:id/file',
    { config, schema: { summary: 'A letter as it was written, as a PDF', params: IdParams } },
    async ({ params }, reply) => sendFile(reply, await printLetter(portal, params.id)),
  );

  app.post(
    '/chase-letters/posted',
    {
      config,
      schema: { summary: 'Record the day on which letters were posted', body: Posting, response: { 204: NoContent } },
    },
    async ({ body }, reply) => {
      await recordPosting(portal, body);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/chase-letters/:id/cancel',
    { config, schema: { summary: 'Cancel a letter that did not go', params: IdParams, response: { 204: NoContent } } },
    async ({ params }, reply) => {
      await cancelLetter(portal.db, params.id);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/owner-accounts/:id/chase-hold',
    {
      config,
      schema: {
        summary: 'Why an owner is not chased, if they are not',
        params: IdParams,
        response: { 200: HoldReply },
      },
    },
    async ({ user, params }) => findHold(portal.db, (await requireOwnerAccount(portal.db, user, params.id)).id),
  );

  app.put(
    '/owner-accounts/:id/chase-hold',
    {
      config,
      schema: {
        summary: 'Note a payment plan or a dispute, or its end',
        params: IdParams,
        body: HoldChange,
        response: { 200: HoldReply },
      },
    },
    ({ params, body }) => changeHold(portal, params.id, body),
  );
}
