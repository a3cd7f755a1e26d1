import uniq from 'lodash/uniq.js';
import { DEFAULT_LEAD_DAYS, dueDatesFrom } from '#domain/accounting/budgets.js';
import { inParis } from '#domain/dates.js';
import { QUARTERLY_BUDGETS } from './calls.js';
import { BUILDINGS, sampleId } from './property.js';

/** @param {number} year */
export const sampleBudgetId = (year) => sampleId(`budget ${year}`);

/** The budget behind one building's quarterly calls: this year's, and next year's once its first call is out. @type {import('./index.js').Seed} */
export async function seed(trx, portal) {
  const buildingId = BUILDINGS.tilleuls.id;
  const now = inParis(portal.now());
  const keys = await trx.selectFrom('costKeys').select(['id', 'name']).where('buildingId', '=', buildingId).execute();
  const lines = QUARTERLY_BUDGETS.tilleuls.map((line) => ({ ...line, budgetLineId: sampleId(line.label) }));

  for (const year of uniq([now.year(), now.clone().add(1, 'quarter').year()])) {
    const budgetId = sampleBudgetId(year);
    const dueDates = dueDatesFrom(`${year}-01-01`, 4);
    const terms = { label: `Budget ${year}`, leadDays: DEFAULT_LEAD_DAYS };
    await trx
      .insertInto('budgets')
      .values({ id: budgetId, buildingId, ...terms, createdAt: portal.now() })
      .execute();
    const rows = lines.map(({ budgetLineId: id, label, key, nature, amountCents }, position) => {
      const costKeyId = keys.find(({ name }) => name === key)?.id;
      return { budgetId, id, position, label, costKeyId, nature, amountCents: amountCents * dueDates.length };
    });
    await trx.insertInto('budgetLines').values(rows).execute();
    await trx
      .insertInto('instalments')
      .values(dueDates.map((dueDate) => ({ budgetId, dueDate })))
      .execute();
    await trx
      .updateTable('callBatches')
      .from('instalments')
      .set((eb) => ({ instalmentId: eb.ref('instalments.id'), lines: JSON.stringify(lines) }))
      .where('buildingId', '=', buildingId)
      .where('budgetId', '=', budgetId)
      .whereRef('callBatches.dueDate', '=', 'instalments.dueDate')
      .execute();
  }
}
