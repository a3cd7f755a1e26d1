import omit from 'lodash/omit.js';
import { maskIban } from '#domain/accounting/debits.js';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { insertCalls } from '#server/features/money/calls/issue.js';
import { requireCreditor } from '#server/features/money/debits/creditor.js';
import { openNoticesOfCalls } from '#server/features/money/notices/open.js';
import { BUILDINGS, lotOf, sampleId, USERS } from './property.js';

const buildingId = BUILDINGS.belvedere.id;

/** One signed in the app and one on paper, both on made-up accounts. */
const DEBTORS = [
  { lot: lotOf(BUILDINGS.belvedere, 2), iban: 'FR7699999000030000004182725', user: USERS.daSilva },
  { lot: lotOf(BUILDINGS.belvedere, 4), iban: 'FR7699999000030000007305446', user: USERS.manager },
];

/** A building that takes direct debits, with a file to prepare. @type {import('./index.js').Seed} */
export async function seed(trx, portal) {
  const today = parisDateOf(portal.now());
  const signedOn = addDays(today, -30);
  const issuedAt = parisInstant(addDays(today, -10), '10:30');
  const then = { ...portal, now: () => issuedAt, jobs: { ...portal.jobs, enqueueMany: async () => {} } };
  await trx.updateTable('buildings').set({ creditorId: 'FR80ZZZ999901' }).where('id', '=', buildingId).execute();
  const creditor = omit(await requireCreditor(trx, buildingId), 'iban');

  for (const { lot, iban, user } of DEBTORS) {
    const { ownerAccountId } = lot;
    const account = trx.selectFrom('ownerAccounts').select('reference').where('id', '=', ownerAccountId);
    await trx
      .insertInto('mandates')
      .values({
        ...{ id: sampleId(`mandate ${lot.id}`), ownerAccountId, buildingId, creditor, signedOn, locale: 'fr' },
        reference: `${(await account.executeTakeFirstOrThrow()).reference}-M1`,
        debtor: { name: lot.ownerName, iban },
        maskedIban: maskIban(iban),
        isPaper: user.role === 'staff',
        createdBy: user.id,
        createdAt: parisInstant(signedOn, '09:12'),
      })
      .execute();
    const id = sampleId(`debited call ${lot.id}`);
    const terms = { label: 'Télécommande du parking', dueDate: addDays(today, 6), issuedBy: USERS.manager.id };
    await insertCalls(trx, then, { id, ...terms, holdingIds: [lot.holdingId], amounts: [6500] });
    await openNoticesOfCalls(trx, then, [id]);
    await trx
      .updateTable('notices')
      .set({ status: 'posted', postedAt: issuedAt })
      .where('ownerAccountId', '=', ownerAccountId)
      .where('status', '=', 'toPost')
      .execute();
  }
}
