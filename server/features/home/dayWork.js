import { sql } from 'kysely';
import sumBy from 'lodash/sumBy.js';
import { parisDateOf } from '#domain/dates.js';
import { countLinesToReview } from '#server/features/bank/index.js';
import { findAbsencesAround, listCardAlerts } from '#server/features/buildings/index.js';
import { countOpenRequests, selectExpiringPapers } from '#server/features/documents/index.js';
import { countOpenIncidents } from '#server/features/incidents/index.js';
import { countMeetingsNear } from '#server/features/meetings/index.js';
import {
  countBudgetsNear,
  countBuildingsInArrears,
  countDebitWork,
  countLettersToPost,
  countOpenFlags,
  countStuckInstalments,
  getPile,
} from '#server/features/money/index.js';
import { countDeletionRequests } from '#server/features/privacy/index.js';
import { paginate } from '#server/http/paging.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @type {RawBuilder<{ hasBuildings: boolean, isDivided: boolean }>} */
const FIRM_FACTS = sql`
  select exists (select from buildings) as has_buildings,
    exists (select from building_managers) or exists (select from incidents where assignee_id is not null) as is_divided`;

/** @param {Portal} portal @param {Scope} inScope */
const expiringPapers = ({ db, now }, inScope) =>
  selectExpiringPapers(db, parisDateOf(now())).where(inScope('documents.buildingId'));

/** @param {Portal} portal @param {{ cursor?: string, limit?: number }} page @param {Scope} inScope */
export function listExpiringPapers(portal, page, inScope) {
  const papers = expiringPapers(portal, inScope)
    .leftJoin('buildings', 'buildings.id', 'documents.buildingId')
    .select(['documents.id', 'title', 'heading', 'buildingId', 'buildings.name as buildingName'])
    .select(/** @type {RawBuilder<string>} */ (sql`expires_on`).as('expiresOn'));
  return paginate(papers, page, { by: ['expiresOn', 'documents.id'] });
}

/**
 * Each count comes from the filter of the list that it opens. They run in turn, so as to hold one connection at a time.
 * @param {Portal} portal
 * @param {string} userId
 * @param {Scope} inScope
 */
export async function countDayWork(portal, userId, inScope) {
  const { db } = portal;
  const incidents = await countOpenIncidents(db, inScope);
  const papers = await expiringPapers(portal, inScope)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return {
    ...(await FIRM_FACTS.execute(db)).rows[0],
    absences: await findAbsencesAround(db, userId, parisDateOf(portal.now())),
    openRequests: await countOpenRequests(db, inScope),
    openIncidents: incidents.total,
    urgentIncidents: incidents.urgent,
    unansweredThreads: incidents.unanswered,
    deletionRequests: await countDeletionRequests(db),
    cardAlerts: await listCardAlerts(portal, inScope),
    paymentFlags: await countOpenFlags(db, inScope),
    stuckInstalments: await countStuckInstalments(portal, inScope),
    noticesToPost: (await getPile(db, undefined, inScope)).count,
    lettersToPost: await countLettersToPost(portal, inScope),
    bankLines: sumBy(await countLinesToReview(db, inScope), 'lineCount'),
    debitRuns: sumBy(await countDebitWork(portal, inScope), ({ toPrepare, toConfirm }) => toPrepare + toConfirm),
    budgetsNear: await countBudgetsNear(portal, inScope),
    buildingsInArrears: await countBuildingsInArrears(portal, inScope),
    meetingsNear: await countMeetingsNear(portal, inScope),
    expiringPapers: Number(papers.count),
  };
}
