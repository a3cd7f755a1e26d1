// All that can happen to the money of one building, with books of its own. They hold what was asked and acknowledged, and
// what Stripe took, never a figure that the portal worked out. Any request may be sent again after a lost reply.
import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { totalOf } from '#domain/accounting/calls.js';
import { addDays } from '#domain/dates.js';
import { keptAtStripe } from './books.js';

/** Few and related, so that money often covers a call exactly, or misses it by a cent. */
const AMOUNTS = [100, 199, 200, 300, 500, 1001];
const reason = 'Erreur';

/**
 * @param owners Signed-in owners, each with a `lot` of the same building.
 * @param send Makes a request, and resolves to its final reply.
 */
export function keepBooks({ staff, owners, stripe, today, send = (request) => request() }) {
  const lots = owners.map(({ lot }) => ({ id: lot.id, holders: [{ since: '', accountId: lot.ownerAccountId }] }));
  const accountIds = owners.map(({ lot }) => lot.ownerAccountId);
  const [calls, sums, refunds, sheets, cardRefunds] = [[], [], [], [], []];
  const done = {};

  const get = async (path, client = staff) => (await send(() => client.get(path))).body;
  /** Resolves to the reply's body if it was done, now or before. */
  async function post(name, path, json, { client = staff, alreadyDone } = {}) {
    const { status, body } = await send(() => client.post(path, json));
    if (status >= 500) throw new Error(`${name} failed with ${status} ${body.code}.`);
    if (status >= 300 && body.code !== alreadyDone) return undefined;
    done[name] = (done[name] ?? 0) + 1;
    return body || {};
  }
  const survivorOf = async (accountId) => (await get(`/owner-accounts/${accountId}`)).id;

  async function enter(name, list, pick, json) {
    const entry = { id: randomUUID(), amountCents: pick(AMOUNTS), ...json };
    const accountId = json.accountId ?? (await survivorOf(pick(accountIds)));
    if (await post(name, `/owner-accounts/${accountId}/${name}`, entry)) list.push({ ...entry, accountId });
  }
  async function undo(name, item, path, alreadyDone, json) {
    if (item && (await post(name, path(item.id), { reason, ...json }, { alreadyDone }))) item.isUndone = true;
  }
  function atStripe(name, pick, act) {
    const intentId = pick(sheets.map((sheet) => sheet.intentId).filter((id) => keptAtStripe(stripe, id) > 0));
    if (!intentId) return;
    act(intentId);
    done[name] = (done[name] ?? 0) + 1;
  }

  /** Each takes `pick`, which chooses an item of a list. */
  const operations = {
    async call(pick) {
      const lot = pick(lots);
      const dueDate = addDays(today, pick([-30, -10, -1, 0, 20]));
      const call = { id: randomUUID(), lotId: lot.id, label: 'Charges', amountCents: pick(AMOUNTS), dueDate };
      if (await post('calls', '/calls', call)) calls.push({ ...call, lot });
    },
    fee: (pick) => enter('fees', calls, pick, { reason }),
    receipt: (pick) => enter('receipts', sums, pick, { method: 'cheque' }),
    async namedReceipt(pick) {
      const call = pick(calls);
      if (!call) return;
      const { ownerAccountId: accountId } = await get(`/calls/${call.id}`);
      await enter('receipts', sums, pick, { accountId, method: 'transfer', callIds: [call.id] });
    },
    creditNote: (pick) => enter('credit-notes', sums, pick, { reason }),
    refund: (pick) => enter('refunds', refunds, pick, { method: 'transfer', reason, amountCents: pick([1, 99, 100]) }),
    reversal: (pick) => undo('reversals', pick(sums), (id) => `/payments/${id}/reverse`, 'not_reversible'),
    refundReversal: (pick) =>
      undo('refund reversals', pick(refunds), (id) => `/refunds/${id}/reverse`, 'refund_reversed'),
    withdrawal: (pick) =>
      undo('withdrawals', pick(calls), (id) => `/calls/${id}/withdraw`, 'call_withdrawn', {
        isPaidToo: pick([true, false]),
      }),

    async card(pick) {
      const client = pick(owners);
      const { items = [] } = await get(`/calls?unpaid=true&buildingId=${client.lot.buildingId}`, client);
      if (items.length === 0) return;
      const callIds = [pick(items).id];
      const started = await post('card sheets', `/calls/${pick(items).id}/pay`, { callIds }, { client });
      if (!started) return;
      const { clientSecret } = started;
      sheets.push({ clientSecret, intentId: clientSecret.split('_secret_')[0], accountId: client.lot.ownerAccountId });
      const card = pick([TEST_CARDS.succeeds, TEST_CARDS.succeeds, TEST_CARDS.declined, null]);
      if (card) stripe.confirm(clientSecret, card);
    },
    oldSheet: (pick) => sheets.length > 0 && stripe.confirm(pick(sheets).clientSecret),
    cardRefund: (pick) =>
      atStripe('card refunds', pick, (id) =>
        cardRefunds.push(stripe.refund(id, Math.min(pick(AMOUNTS), keptAtStripe(stripe, id)))),
      ),
    failedRefund: () => cardRefunds.length > 0 && stripe.failRefund(cardRefunds.shift()),
    dispute: (pick) =>
      atStripe('disputes', pick, (id) => stripe.closeDispute(stripe.dispute(id), pick(['lost', 'won']))),

    async sale(pick) {
      const lot = pick(lots);
      const since = addDays(today, pick([-20, -5, 0]));
      if (lot.holders.some((holder) => holder.since >= since)) return;
      const holder = { since };
      lot.holders.push(holder);
      const sale = { id: randomUUID(), ownerName: `Acheteur ${randomUUID()}`, saleDate: since };
      const sold = await post('sales', `/lots/${lot.id}/sales`, sale);
      if (sold) accountIds.push((holder.accountId = sold.ownerAccountId));
      else lot.holders.splice(lot.holders.indexOf(holder), 1);
    },
    async merge(pick) {
      const [kept, other] = [await survivorOf(pick(accountIds)), await survivorOf(pick(accountIds))];
      if (kept !== other) await post('merges', `/owner-accounts/${kept}/merges`, { otherIds: [other] });
    },
  };

  /** Where the portal disagrees with these books. Nothing may be under way. */
  async function findDifferences() {
    const problems = [];
    const accounts = new Map();
    for (const id of accountIds) accounts.set(id, await get(`/owner-accounts/${id}`));
    const standing = (list) => list.filter(({ isUndone }) => !isUndone);
    const lines = [
      ...standing(refunds),
      ...standing(sums).map((sum) => ({ ...sum, amountCents: -sum.amountCents })),
      ...sheets.map(({ accountId, intentId }) => ({ accountId, amountCents: -keptAtStripe(stripe, intentId) })),
    ];
    for (const call of standing(calls)) {
      const { status, ownerAccountId } = await get(`/calls/${call.id}`);
      const holders = call.lot?.holders.filter(({ since }) => since <= call.dueDate) ?? [call];
      // One that a seller had already paid stays with them.
      const debtors = (status === 'paid' ? holders : holders.slice(-1)).map(
        ({ accountId }) => accounts.get(accountId).id,
      );
      if (!debtors.includes(ownerAccountId)) problems.push(`${status} call ${call.id} is on the wrong account`);
      lines.push({
        accountId: debtors.find((id) => id === ownerAccountId) ?? debtors[0],
        amountCents: call.amountCents,
      });
    }
    for (const { id, balanceCents } of accounts.values()) {
      const expected = totalOf(lines.filter(({ accountId }) => (accounts.get(accountId)?.id ?? accountId) === id));
      if (balanceCents !== expected) problems.push(`account ${id} has ${balanceCents} cents for ${expected}`);
    }
    return problems;
  }

  const COMMON = ['call', 'call', 'call', 'receipt', 'card', 'card', 'card', 'cardRefund', 'refund'];
  return {
    done,
    findDifferences,
    act: async (pick) => operations[pick([...COMMON, ...Object.keys(operations)])](pick),
  };
}
