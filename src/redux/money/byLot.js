// A co-owner's money for all their lots or for one, which offline is worked out from what was saved for all.
import { useFilteredOffline, useOnlyOffline } from '#src/redux/offline/filtered';
import { callsApi, useGetMyCallsInfiniteQuery } from './calls';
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
