import { makeNotices } from '#server/features/money/notices/make.js';
import { openNotices } from '#server/features/money/notices/open.js';
import { sampleBatchId } from './calls.js';
import { BUILDINGS } from './property.js';

/** @import { Seed } from './index.js' */

const LETTERHEAD = {
  version: 1,
  address: '8 rue des Exemples\n75011 Paris',
  licence: 'Carte professionnelle CPI 0000 0000 000 000 000 (exemple) · Garant : Caution Exemple',
  logoFileKey: null,
};

/** The next quarter's notices: e-mailed already, or else waiting to be posted. @type {Seed} */
export async function seed(trx, portal) {
  await trx.insertInto('letterheads').values(LETTERHEAD).execute();
  const withoutJobs = { ...portal, db: trx, jobs: { ...portal.jobs, enqueueMany: async () => {} } };
  for (const building of /** @type {(keyof typeof BUILDINGS)[]} */ (Object.keys(BUILDINGS))) {
    const batchId = sampleBatchId(building, -1);
    const calls = await trx.selectFrom('calls').selectAll().where('batchId', '=', batchId).execute();
    const [{ label, dueDate, createdAt }] = calls;
    const act = { batchId, label, dueDate, callIds: calls.map(({ id }) => id) };
    await openNotices(trx, { ...withoutJobs, now: () => createdAt }, act);
  }
  const notices = await trx.selectFrom('notices').select('id').execute();
  await makeNotices(withoutJobs, { ids: notices.map(({ id }) => id) });
  await trx.updateTable('noticeMails').set({ status: 'sent' }).execute();
  await trx.updateTable('notices').set({ status: 'emailed' }).where('status', '=', 'sending').execute();
}
