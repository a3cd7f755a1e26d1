import { sql } from 'kysely';
import { withoutCourtesies } from '#domain/property/owners.js';
import { PageOf } from '#domain/schemas/common.js';
import { OwnerAccount, OwnerAccountQuery } from '#domain/schemas/owners/owners.js';
import { hasWords, isListedFor, lotNumberIs } from '#server/features/buildings/index.js';
import { selectAccountsWithFigures } from '#server/features/money/index.js';
import { paginate } from '#server/http/paging.js';

/**
 * For accounts that are already few, such as one building's.
 * @param {string} text
 * @returns {import('kysely').RawBuilder<boolean>}
 */
const ownerMatches = (text) => sql`(
  ${hasWords(sql`concat_ws(' ', owner_accounts.name, owner_accounts.code)`, withoutCourtesies(text))} or (
    select bool_or(${lotNumberIs(text)}) from holdings join lots on lots.id = lot_id
    where owner_account_id = owner_accounts.id and ended_on is null))`;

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
    ({ user, query: { buildingId, q, ...page } }) => {
      let accounts = selectAccountsWithFigures(portal, user);
      if (buildingId) accounts = accounts.where('ownerAccounts.buildingId', '=', buildingId);
      else accounts = accounts.where(isListedFor(user, 'ownerAccounts.buildingId'));
      if (q?.trim()) accounts = accounts.where(ownerMatches(q.trim()));
      return paginate(accounts, page, {
        by: ['ownerAccounts.buildingId', sql`fold_text(owner_accounts.name)`, 'ownerAccounts.id'],
      });
    },
  );
}
