import { sql } from 'kysely';
import { debtorsOf } from './audience.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Covered, Dues } from './audience.js' */

const CALL_IDS = sql`array(select jsonb_array_elements_text(notifications.params -> 'callIds')::uuid)`;

/**
 * The calls that one of a user's notices is about.
 * @param {string} userId
 * @param {string} groupId
 * @returns {RawBuilder<string[]>}
 */
export const callIdsOfGroup = (userId, groupId) =>
  sql`(select ${CALL_IDS} from notifications where user_id = ${userId} and target_id = ${groupId} limit 1)::uuid[]`;

/**
 * A notice that asked for a withdrawn call now asks for what is left unpaid of its calls. With nothing left, it says so,
 * and is no longer counted or sent.
 * @param {Db} trx
 * @param {{ withdrawn: Dues, unpaid: Dues, covered: Covered }} calls
 */
export const reviseDues = (trx, { withdrawn, unpaid, covered }) =>
  sql`
    update notifications set (params, read) = (
      select
        params || case count(*) when 0 then '{"status": "withdrawn"}'::jsonb
          else jsonb_build_object('count', count(*), 'amountCents', sum(due.amount_cents),
            'coveredCents', sum(${covered(sql.ref('due.callId'), sql.ref('notifications.userId'))})) end,
        read or count(*) = 0
      from ${unpaid} as due where due.call_id = any(${CALL_IDS})
    )
    from (
      select user_id, array_agg(call_id::text) as call_ids
      from ${debtorsOf(withdrawn)} as due group by user_id
    ) as told
    where notifications.user_id = told.user_id and kind in ('callIssued', 'callCorrected', 'callReminder')
      and params -> 'callIds' ?| told.call_ids`.execute(trx);
