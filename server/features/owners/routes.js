import { sql } from 'kysely';
import { PageOf } from '#domain/schemas/common.js';
import { OwnerAccount, OwnerAccountQuery } from '#domain/schemas/owners.js';
import { selectAccountsWithFigures } from '#server/features/money/index.js';
import { paginate } from '#server/http/paging.js';

/** @type {import('#server/features/index.js').Routes} */
export function ownerRoutes(app, portal) {
  app.get(
    '/owner-accounts',
    {
      schema: {
        summary: 'Owner accounts by building and name; a co-owner gets their own',
        querystring: OwnerAccountQuery,
        response: { 200: PageOf(OwnerAccount) },
      },
    },
    ({ user, query: { buildingId, ...page } }) => {
      const accounts = selectAccountsWithFigures(portal, user);
      return paginate(buildingId ? accounts.where('ownerAccounts.buildingId', '=', buildingId) : accounts, page, {
        by: ['ownerAccounts.buildingId', sql`fold_text(owner_accounts.name)`, 'ownerAccounts.id'],
      });
    },
  );
}
