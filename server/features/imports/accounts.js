import { sql } from 'kysely';
import { anyOf, readByIds } from '#server/db/anyOf.js';
import { groupInTurns } from '#server/pace.js';
import { codeKey } from './reader/owners/grouping.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { OwnerPerson } from '#domain/schemas/owners/owners.js' */
/** @import { Db } from '#server/db/database.js' */

/** @typedef {Awaited<ReturnType<typeof findAccounts>>[number]} Account */
/** @typedef {Pick<Account, 'id' | 'name' | 'code' | 'address' | 'email' | 'phone' | 'delivery' | 'people'>} OwnerRecord */

/** @type {RawBuilder<OwnerPerson[]>} */
const PEOPLE = sql`(
  select coalesce(json_agg(json_build_object('name', name, 'capacity', capacity, 'email', email, 'phone', phone)
    order by position), '[]')
  from owner_people where owner_account_id = owner_accounts.id)`;

/** @type {RawBuilder<{ id: string, number: string, isSold: boolean }[]>} */
const LOTS = sql`(
  select coalesce(json_agg(json_build_object('id', lots.id, 'number', number, 'isSold', ended_on is not null)
    order by position), '[]')
  from holdings join lots on lots.id = lot_id where owner_account_id = owner_accounts.id)`;

/** The fields whose present value the owner chose in their profile. @type {RawBuilder<string[]>} */
const OWN_CHOICES = sql`array(
  select distinct chosen.key from owner_changes, jsonb_each(after) as chosen
  where owner_account_id = owner_accounts.id and not is_by_staff and chosen.value = to_jsonb(owner_accounts) -> chosen.key)`;

/**
 * A building's owners, sellers included.
 * @param {Db} db
 * @param {string} buildingId
 */
export async function findAccounts(db, buildingId) {
  const inOrder = db.selectFrom('ownerAccounts').orderBy('reference');
  const all = await inOrder.select('id').where('buildingId', '=', buildingId).where('mergedInto', 'is', null).execute();
  const details = inOrder.selectAll().select([PEOPLE.as('people'), LOTS.as('lots'), OWN_CHOICES.as('ownChoices')]);
  return readByIds(
    all.map(({ id }) => id),
    (ids) => details.where('id', '=', anyOf(ids)).execute(),
  );
}

/**
 * @template Indexed
 * @param {Indexed[]} accounts
 * @param {(account: Indexed) => string[]} keysOf
 */
export async function indexAccounts(accounts, keysOf) {
  const index = await groupInTurns(accounts, keysOf);
  return (/** @type {string} */ key) => index.get(key) ?? [];
}

/** @param {Pick<Account, 'code'>} account */
export const codeKeysOf = ({ code }) => (code ? [codeKey(code)] : []);

/**
 * Writes accounts, new or not, with their people.
 * @param {Db} trx
 * @param {string} buildingId
 * @param {OwnerRecord[]} records
 */
export async function saveOwnerRecords(trx, buildingId, records) {
  const given = sql`jsonb_to_recordset(${JSON.stringify(records)}::jsonb) as given
    (id uuid, name text, code text, address jsonb, email text, phone text, delivery text, people jsonb)`;
  await trx
    .deleteFrom('ownerPeople')
    .where('ownerAccountId', '=', anyOf(records.map(({ id }) => id)))
    .execute();
  // An upsert would spend a reference on each account that exists.
  await sql`
    with given as (select * from ${given}),
    updated as (
      update owner_accounts set (name, code, address, email, phone, delivery)
        = (given.name, given.code, given.address, given.email, given.phone, given.delivery)
      from given where given.id = owner_accounts.id returning given.id),
    created as (
      insert into owner_accounts (id, building_id, name, code, address, email, phone, delivery)
      select id, ${buildingId}, name, code, address, email, phone, delivery from given
      where id not in (select id from updated))
    insert into owner_people (owner_account_id, position, name, capacity, email, phone)
    select id, rank - 1, person.name, capacity, person.email, person.phone
    from given, rows from (jsonb_to_recordset(people) as (name text, capacity text, email text, phone text))
      with ordinality as person (name, capacity, email, phone, rank)`.execute(trx);
}
