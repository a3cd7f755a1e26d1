import sum from 'lodash/sum';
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
  const balances = useGetBalancesQuery({}).data?.items;
  const attemptedCents = sum(balances?.map((balance) => balance.attemptedCents));
  callsApi.endpoints.getBalances.useQuerySubscription(
    {},
    { skip: !attemptedCents, pollingInterval: POLL_MS, skipPollingIfUnfocused: true },
  );

  // A decline lowers the first, and the end of an attempt the second.
  const awaitedCents = sum(balances?.map((balance) => balance.processingCents)) + attemptedCents;
  const previousCents = useRef(awaitedCents);
  useEffect(() => {
    if (awaitedCents < previousCents.current) dispatch(callsApi.util.invalidateTags(MONEY_TAGS));
    previousCents.current = awaitedCents;
  }, [dispatch, awaitedCents]);
  return null;
}
