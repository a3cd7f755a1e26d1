import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { parisDateOf } from '#domain/dates.js';
import { addressLinesOf } from '#domain/property/postalAddress.js';
import { IdParams, PageOf, PageQuery } from '#domain/schemas/common.js';
import { ListedOwner } from '#domain/schemas/filing.js';
import { councilVisibleTo, selectOwnerAccounts } from '#server/features/buildings/index.js';
import { readAll, sendSpreadsheet } from '#server/features/money/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { textsIn } from '#server/texts/index.js';

/** @import { PostalAddress } from '#domain/schemas/owners/owners.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

const BY_NAME = [sql`fold_text(owner_accounts.name)`, 'ownerAccounts.id'];

/**
 * The list of décret 67-223, art. 32: who holds which lots, in what capacity, and where they live. It has no e-mail,
 * since the portal does not record the agreement on which the article makes that depend.
 * @param {Portal} portal
 * @param {Viewer} user Staff, or a member of the building's council.
 * @param {string} buildingId
 */
async function openList({ db, now }, user, buildingId) {
  const { name } = await db
    .selectFrom('buildings')
    .select('name')
    .where('id', '=', buildingId)
    .where(councilVisibleTo(user, 'buildings.id', parisDateOf(now())))
    .executeTakeFirstOrThrow(() => notFound('building'));
  const owners = selectOwnerAccounts(db, { ...user, role: 'staff' })
    .select((eb) => [
      'ownerAccounts.address',
      jsonArrayFrom(
        eb
          .selectFrom('ownerPeople')
          .select(['ownerPeople.name', 'capacity'])
          .whereRef('ownerAccountId', '=', 'ownerAccounts.id')
          .orderBy('position'),
      ).as('people'),
    ])
    .where('ownerAccounts.buildingId', '=', buildingId)
    .where(
      sql`exists (select from holdings where owner_account_id = owner_accounts.id and ended_on is null)`,
      '=',
      true,
    );
  return { name, owners };
}

/**
 * @param {Omit<ListedOwner, 'address'> & { address: PostalAddress | null }} account
 * @returns {ListedOwner}
 */
const listed = ({ name, people, address, lotNumbers }) => ({
  name,
  people,
  lotNumbers,
  address: address ? addressLinesOf(address) : [],
});

/** @type {import('#server/features/index.js').Routes} */
export function ownerListRoutes(app, portal) {
  app.get(
    '/buildings/:id/owner-list',
    {
      schema: {
        summary: "A building's list of owners, for its council",
        params: IdParams,
        querystring: PageQuery({}),
        response: { 200: PageOf(ListedOwner) },
      },
    },
    async ({ user, params, query }) => {
      const { items, next } = await paginate((await openList(portal, user, params.id)).owners, query, { by: BY_NAME });
      return { items: items.map(listed), next };
    },
  );

  app.get(
    '/buildings/:id/owner-list.csv',
    { schema: { summary: 'The list of owners, as a spreadsheet', params: IdParams } },
    async ({ user, params }, reply) => {
      const t = textsIn(user.locale);
      const { name: building, owners } = await openList(portal, user, params.id);
      async function* rows() {
        yield ['name', 'lots', 'people', 'address'].map((column) => t(`ownerList.columns.${column}`));
        for await (const account of readAll(owners, BY_NAME)) {
          const { name, lotNumbers, people, address } = listed(account);
          const holders = people.map((person) => `${person.name} (${t(`ownerList.capacities.${person.capacity}`)})`);
          yield [name, ...[lotNumbers, holders, address].map((parts) => parts.join(', '))];
        }
      }
      return sendSpreadsheet(reply, t('ownerList.file', { replace: { building } }), rows());
    },
  );
}
