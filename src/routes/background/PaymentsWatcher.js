import sumBy from 'lodash/sumBy';
import { useEffect, useRef } from 'react';
import { callsApi, MONEY_TAGS, useGetBalancesQuery, useGetMyCallsInfiniteQuery } from '#src/redux/money/calls';
import { useGetMyPaymentsInfiniteQuery } from '#src/redux/money/payments';
import { useAppDispatch } from '#src/redux/store';

const POLL_MS = 2000;

/** Keeps the Payments tab ready for use offline, and follows a card payment until Stripe has given its answer. */
export default function PaymentsWatcher() {
  const dispatch = useAppDispatch();
  useGetMyCallsInfiniteQuery({ unpaid: true });
  useGetMyPaymentsInfiniteQuery({});
  const processingCents = sumBy(useGetBalancesQuery({}).data?.items, 'processingCents');
  callsApi.endpoints.getBalances.useQuerySubscription(
    {},
    { skip: processingCents === 0, pollingInterval: POLL_MS, skipPollingIfUnfocused: true },
  );

  const previousCents = useRef(processingCents);
  useEffect(() => {
    if (processingCents < previousCents.current) dispatch(callsApi.util.invalidateTags(MONEY_TAGS));
    previousCents.current = processingCents;
  }, [dispatch, processingCents]);
  return null;
}
