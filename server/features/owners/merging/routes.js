import { StaffLot } from '#domain/schemas/buildings.js';
import { IdParams, NoContent } from '#domain/schemas/common.js';
import {
  DistinctOwners,
  DuplicateList,
  DuplicatesQuery,
  Merge,
  MergeDraft,
  MergeSummary,
  Move,
  MoveDraft,
  MoveSummary,
} from '#domain/schemas/owners/merging.js';
import { dismissDuplicates, suggestDuplicates } from './duplicates.js';
import { mergeOwners, previewMerge } from './merge.js';
import { moveLot, previewMove } from './move.js';

const config = /** @type {const} */ ({ access: 'staff' });
const params = IdParams;

/** @type {import('#server/features/index.js').Routes} */
export function mergingRoutes(app, portal) {
  app.post(
    '/owner-accounts/:id/merges/preview',
    {
      config,
      schema: { summary: 'What a merge would do', params, body: MergeDraft, response: { 200: MergeSummary } },
    },
    (request) => previewMerge(portal, request.user, request.params.id, request.body.otherIds),
  );

  app.post(
    '/owner-accounts/:id/merges',
    {
      config,
      schema: { summary: 'Merge other owners into this one', params, body: Merge, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await mergeOwners(portal, request.user, request.params.id, request.body);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/lots/:id/move/preview',
    {
      config,
      schema: { summary: 'What moving a lot would do', params, body: MoveDraft, response: { 200: MoveSummary } },
    },
    (request) => previewMove(portal.db, request.params.id, request.body),
  );

  app.post(
    '/lots/:id/move',
    {
      config,
      schema: {
        summary: 'Put a lot, with its history, under its true owner. This is not a sale',
        params,
        body: Move,
        response: { 200: StaffLot },
      },
    },
    (request) => moveLot(portal, request.user.id, request.params.id, request.body),
  );

  app.get(
    '/buildings/:id/duplicate-owners',
    {
      config,
      schema: {
        summary: 'Owners who may be one and the same',
        params,
        querystring: DuplicatesQuery,
        response: { 200: DuplicateList },
      },
    },
    (request) => suggestDuplicates(portal.db, request.user, request.params.id, request.query.ownerAccountId),
  );

  app.post(
    '/buildings/:id/distinct-owners',
    {
      config,
      schema: { summary: 'Dismiss a suggestion to merge', params, body: DistinctOwners, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await dismissDuplicates(portal.db, request.params.id, request.body.ownerAccountIds);
      return reply.status(204).send(null);
    },
  );
}
