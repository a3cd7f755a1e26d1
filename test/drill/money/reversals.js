// One owner whose every payment goes back: a card at Stripe, a cheque by staff. No two have the same amount, so each
// alert and notification can be counted.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { addDays } from '#domain/dates.js';
import { insist, insisting, twice } from '#test/drill/requests.js';
import { keptAtStripe } from '#test/support/books.js';
import { findAmountsTold, findMiscounts } from './compare.js';

/** Above any other payment of the drill. */
const LEAST_CENTS = 200_000;

export function reverseMoney({ ledger, staff: client, today }, { owner, stripe }) {
  const staff = insisting(ledger, client);
  const done = { 'cards refunded in full': 0, 'cheques bounced': 0 };
  const [refunded, bounced] = [[], []];
  let callCount = 0;

  async function refundCard({ id, amountCents }) {
    const { status, body } = await insist(ledger, () => owner.post(`/calls/${id}/pay`));
    if (status !== 200) return;
    const intentId = body.clientSecret.split('_secret_')[0];
    stripe.confirm(body.clientSecret, TEST_CARDS.succeeds);
    if (keptAtStripe(stripe, intentId) === 0) return;
    stripe.refund(intentId, amountCents);
    refunded.push(amountCents);
    done['cards refunded in full'] += 1;
  }

  async function bounceCheque({ id: callId, amountCents }) {
    const id = randomUUID();
    await staff.post('/payments', { id, callIds: [callId], method: 'cheque' });
    const reverse = () => client.post(`/payments/${id}/reverse`, { reason: 'Sans provision' });
    for (const { status, body } of await twice(() => insist(ledger, reverse))) {
      if (status >= 300 && body.code !== 'not_reversible') throw new Error(`A reversal was refused with ${body.code}.`);
    }
    bounced.push(amountCents);
    done['cheques bounced'] += 1;
  }

  async function act() {
    callCount += 1;
    const call = { id: randomUUID(), lotId: owner.lot.id, label: 'Travaux', amountCents: LEAST_CENTS + callCount };
    await staff.post('/calls', { ...call, dueDate: addDays(today, 30) });
    await (callCount % 2 === 0 ? bounceCheque : refundCard)(call);
  }

  async function audit({ rowsOf }) {
    const amountsOf = async (query) => (await rowsOf(query)).map(({ cents }) => cents).filter((n) => n > LEAST_CENTS);
    const alerts = await amountsOf(sql`
      select amount_cents as cents from payment_flags where kind = 'refund' and is_recorded`);
    const told = await amountsOf(sql`
      select (params ->> 'amountCents')::bigint as cents from notifications
      where user_id = ${client.user.id} and kind = 'paymentFlagged' and params ->> 'reason' = 'refund'`);
    return {
      'each refund has one alert, and staff heard once of it': [alerts, told].flatMap((found) =>
        findMiscounts(refunded, found),
      ),
      'the owner heard once of each reversed payment': findMiscounts(
        [...refunded, ...bounced],
        await findAmountsTold(rowsOf, owner, 'paymentReversed'),
      ),
    };
  }

  return { done, act, audit };
}
