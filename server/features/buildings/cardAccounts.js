// Where a building's card payments go. They must reach the co-ownership's own account (loi 65-557, article 18).
import { sql } from 'kysely';
import { answerQuestion, askServer } from '#server/db/embedded/questions.js';
import { notify } from '#server/features/notifications/index.js';
import { isKeyRefused } from '#server/gateways/stripe.js';
import { invalidFields } from '#server/http/errors.js';
import { asRefusal } from '#server/http/stripeRefusal.js';
import { waitForTurn } from '#server/waitForTurn.js';
import { staffInChargeOf } from './managers/inCharge.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CardAlert } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/managers/inCharge.js' */

/** @typedef {Awaited<ReturnType<typeof listCardPayees>>} CardPayees */

const FIELD_ERRORS = {
  unknown: 'stripe_account_unknown',
  inactive: 'stripe_account_inactive',
  own: 'stripe_account_own',
};
const PAYEES_REQUEST = '/card-payees';

/** What is wrong with the building in scope. Only 1.0.0 let two share the portal's account. @type {RawBuilder<CardAlert | null>} */
export const CARD_ALERT = sql`case
  when buildings.card_payee = 'firm' and (select count(*) from buildings where card_payee = 'firm') > 1 then 'shared'
  else buildings.card_problem end`;

/**
 * Asks Stripe, so call it outside any transaction. With Stripe off, the sweep checks the account once it is on.
 * @param {Portal} portal
 * @param {string} accountId
 */
export async function assertTakesCards(portal, accountId) {
  const problem = await portal.stripe?.findAccountProblem(accountId).catch((error) => {
    throw isKeyRefused(error) ? invalidFields({ stripeAccountId: 'stripe_key_refused' }) : asRefusal(portal, error);
  });
  if (problem) throw invalidFields({ stripeAccountId: FIELD_ERRORS[problem] });
}

/** Call it before a building takes the portal's own account. @param {Db} trx */
export async function assertOwnAccountFree(trx) {
  await waitForTurn(trx, 'own Stripe account');
  const user = await trx.selectFrom('buildings').select('id').where('cardPayee', '=', 'firm').executeTakeFirst();
  if (user) throw invalidFields({ cardPayee: 'stripe_account_taken' });
}

/**
 * Asks Stripe whether a connected account takes cards, and stops or resumes them for its buildings. Staff are told once.
 * @param {Portal} portal
 * @param {string} accountId
 * @returns {Promise<boolean>} Whether it does not. A key that may not read accounts stops nobody from paying.
 */
export async function checkCardAccount(portal, accountId) {
  const problem = await portal.stripe?.findAccountProblem(accountId).catch((error) => {
    if (!isKeyRefused(error)) throw error;
    portal.log.warn('STRIPE_SECRET_KEY may not read connected accounts, so they are not checked.');
  });
  if (problem === undefined) return false;
  await portal.db.transaction().execute(async (trx) => {
    const changing = trx
      .selectFrom('buildings')
      .select('id')
      .where('stripeAccountId', '=', accountId)
      .where('cardProblem', 'is distinct from', problem);
    const changed = await trx
      .updateTable('buildings')
      .set({ cardProblem: problem })
      .where('id', 'in', changing.orderBy('id').forNoKeyUpdate())
      .returning(['id', 'name'])
      .execute();
    for (const { id, name } of changed) {
      await notify(trx, portal, {
        kind: problem ? 'cardsStopped' : 'cardsResumed',
        to: staffInChargeOf(portal, id),
        targetType: 'building',
        targetId: id,
        params: { buildingName: name },
      });
    }
  });
  return problem !== null;
}

/**
 * Each standing alert, with how many buildings it concerns and the first of them.
 * @param {Portal} portal
 */
export async function listCardAlerts({ db, settings: { stripe } }, /** @type {Scope} */ inScope) {
  if (!stripe) return [];
  /** @type {RawBuilder<{ kind: CardAlert, count: number, buildingId: string, buildingName: string }>} */
  const alerts = sql`
    select distinct on (kind) kind, count(*) over (partition by kind) as count, id as building_id, name as building_name
    from buildings, unnest(array[${CARD_ALERT},
      case when card_payee = 'connected' and ${!stripe.connectWebhookSecret} then 'noSecret' end]) as kind
    where kind is not null and (archived_at is null or kind = 'shared') and ${inScope('buildings.id')}
    order by kind, name, id`;
  return (await alerts.execute(db)).rows;
}

/** For `copro doctor`, which may open a database that is not upgraded yet. @param {Db} db */
export const listCardPayees = (db) =>
  db
    .selectFrom('buildings')
    .select(['name', 'stripeAccountId'])
    .where('cardPayee', '<>', 'none')
    .where(sql`(card_payee = 'firm' or to_jsonb(buildings) ->> 'archived_at' is null)`, '=', true)
    .orderBy('name')
    .execute();

/** @param {Portal} portal */
export const offerCardPayees = ({ database, db }) => answerQuestion(database, PAYEES_REQUEST, () => listCardPayees(db));

/** @param {string} dataDir */
export const askForCardPayees = (dataDir) => /** @type {Promise<CardPayees>} */ (askServer(dataDir, PAYEES_REQUEST));
