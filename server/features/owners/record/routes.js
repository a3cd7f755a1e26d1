import { IdParams } from '#domain/schemas/common.js';
import { OwnerChanges, OwnerReply } from '#domain/schemas/owners/ownerRecord.js';
import { updateOwner } from './changes.js';
import { getOwner } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function recordRoutes(app, portal) {
  app.get(
    '/owner-accounts/:id',
    {
      schema: {
        summary: "An owner's record. A merged account gives the one that it joined",
        params: IdParams,
        response: { 200: OwnerReply },
      },
    },
    ({ user, params }) => getOwner(portal, user, params.id),
  );

  app.patch(
    '/owner-accounts/:id',
    {
      schema: {
        summary: "Change an owner's record; its members may change `address` and `delivery`",
        params: IdParams,
        body: OwnerChanges,
        response: { 200: OwnerReply },
      },
    },
    ({ user, params, body }) => updateOwner(portal, user, params.id, body),
  );
}
