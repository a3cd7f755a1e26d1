// A co-owner's money for all their lots or for one, which offline is worked out from what was saved for all.
import { totalOf } from '#domain/calls';
import { useMyLots } from '#src/redux/home';
import { useFilteredOffline, useOnlyOffline } from '#src/redux/offline/filtered';
import { callsApi, useGetBalancesQuery, useGetMyCallsInfiniteQuery } from './calls';
import { paymentsApi, useGetMyPaymentsInfiniteQuery } from './payments';

/** @typedef {{ lotId?: string }} LotFilter */
/** @typedef {{ refetchOnMountOrArgChange?: boolean }} Asking */

const isOf = (/** @type {string | undefined} */ lotId) => (/** @type {{ lotId: string | null }} */ item) =>
  item.lotId === lotId;

/** @param {LotFilter & { unpaid?: boolean }} filters @param {Asking} [asking] */
export const useMyCalls = ({ lotId, unpaid }, asking) =>
  useFilteredOffline(
    useGetMyCallsInfiniteQuery({ lotId, unpaid }, asking),
    callsApi.endpoints.getMyCalls.useInfiniteQueryState({ unpaid }, useOnlyOffline()).currentData,
    isOf(lotId),
  );

/** @param {LotFilter} filters */
export const useMyPayments = ({ lotId }) =>
  useFilteredOffline(
    useGetMyPaymentsInfiniteQuery({ lotId }),
    paymentsApi.endpoints.getMyPayments.useInfiniteQueryState({}, useOnlyOffline()).currentData,
    isOf(lotId),
  );

/** @param {LotFilter} filters @param {Asking} [asking] */
export function useMyBalances({ lotId }, asking) {
  const query = useGetBalancesQuery({ lotId }, asking);
  const whole = callsApi.endpoints.getBalances.useQueryState({}, useOnlyOffline()).currentData;
  const unpaid = callsApi.endpoints.getMyCalls.useInfiniteQueryState({ unpaid: true }, useOnlyOffline()).currentData;
  const lot = useMyLots().find(({ id }) => id === lotId);
  if (query.currentData || !whole || !unpaid || !lot) return query;

  // The totals are Home's, since only the first pages of calls are saved.
  const { balanceCents: dueCents, processingCents, nextDueDate } = lot;
  const calls = unpaid.pages.flatMap((page) => page.items).filter(isOf(lotId));
  const items = whole.items
    .filter(({ ownerAccountId }) => ownerAccountId === lot.ownerAccountId && dueCents + processingCents > 0)
    .map((balance) => {
      const payable = calls.filter(({ id }) => balance.payableCallIds.includes(id));
      const payableCallIds = payable.map(({ id }) => id);
      return { ...balance, dueCents, processingCents, nextDueDate, payableCallIds, payableCents: totalOf(payable) };
    });
  return { ...query, currentData: { items, next: null } };
}
