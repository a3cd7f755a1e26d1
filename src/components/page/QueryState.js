import { NavigationContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { space, useColors } from '#src/components/theme';
import { describeError, isConnectionError, statusOf } from '#src/utils/errors';

/**
 * What the shared parts need of an RTK Query hook's result.
 * @template Data
 * @typedef {{ currentData?: Data, error?: unknown, isFetching?: boolean, isUninitialized?: boolean, refetch: () => unknown }} Query
 */

/** Asking redraws the page, which must not hold back the frame that answers the tap. */
const REFRESH_DELAY_MS = 100;

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().action}
      style={{ padding: space.xxl }}
    />
  );
}

/** @param {{ error: unknown, onRetry: () => void }} props */
function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  if (statusOf(error) === 404) {
    return <EmptyState icon={SearchX} title={t('states.missingTitle')} message={t('states.missingMessage')} />;
  }
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
      message={isOffline ? t('states.offlineMessage') : describeError(error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/**
 * Stands in for data that has not come.
 * @param {{ query: Query<unknown> }} props
 */
export function PendingState({ query }) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

/**
 * Warns that what is shown could not be refreshed. A lost connection has the Offline banner instead.
 * @param {{ query: Query<unknown> }} props
 */
export function StaleNotice({ query }) {
  const { t } = useTranslation();
  if (!query.error || isConnectionError(query.error)) return null;
  return (
    <Banner tone="waiting" message={t('states.stale')}>
      <Button
        isCompact
        variant="secondary"
        label={t('common.retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </Banner>
  );
}

/**
 * A query's data, unless the server now says that it is gone: a saved copy must not outlive the record.
 * @template Data
 * @param {Query<Data>} query
 */
export const dataOf = (query) => (statusOf(query.error) === 404 ? undefined : query.currentData);

/**
 * Pages stay mounted behind one another, so coming back to one asks the server again.
 * @param {Query<unknown> | undefined} query
 */
export function useRefreshOnReturn(query) {
  const navigation = useContext(NavigationContext);
  const refetch = query?.isUninitialized ? undefined : query?.refetch;
  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    // A page that opens in view is also told that it has the focus, but has only just asked.
    let hasBeenAway = !navigation?.isFocused();
    const stopListening = [
      navigation?.addListener('blur', () => (hasBeenAway = true)),
      navigation?.addListener('focus', () => {
        if (hasBeenAway) timer = setTimeout(() => refetch?.(), REFRESH_DELAY_MS);
      }),
    ];
    return () => {
      for (const stop of stopListening) stop?.();
      clearTimeout(timer);
    };
  }, [navigation, refetch]);
}

/**
 * Draws a query's loading, error and offline states, and its data once there is some.
 * @template Data
 * @param {{ query: Query<Data>, children: (data: Data) => import('react').ReactNode }} props
 */
export function QueryState({ query, children }) {
  useRefreshOnReturn(query);
  const data = dataOf(query);
  if (data === undefined) return <PendingState query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}
