import { memo, startTransition, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { FailedPage } from '#src/components/page/ErrorBoundary';
import { LoadingState } from '#src/components/page/QueryState';
import { useIsOnline } from '#src/redux/offline/connection';
import { loadTranslations } from '#src/utils/i18n';
import { loadNavigator } from './loadNavigator';

/** @import { ComponentType } from 'react' */
/** @import { Load } from './areas' */
/** @typedef {{ Page?: ComponentType<any>, error?: unknown }} Outcome */

/** @type {Map<Load, ComponentType<any>>} */
const loaded = new Map();

/** @param {Load} load */
async function fetchPage(load) {
  // Home's words came with Sign-in's.
  const [page] = await Promise.all([load(), load === loadNavigator || loadTranslations()]);
  loaded.set(load, page.default);
}

/**
 * A page whose code is fetched when it is first opened, and again when the connection returns if that failed.
 * React.lazy would remember the failure, and holds every first opening back by 300 ms.
 * @param {{ load: Load, route?: { params?: object }, navigation?: { isFocused: () => boolean }, [prop: string]: unknown }} props
 *   The page is given all but `load`.
 */
export function LoadedPage({ load, ...props }) {
  const { navigation } = props;
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [{ Page, error }, setOutcome] = useState(/** @type {Outcome} */ ({ Page: loaded.get(load) }));

  useEffect(() => {
    if (Page) return;
    const show = () => setOutcome({ Page: loaded.get(load) });
    fetchPage(load).then(
      // A page that is drawn ahead must give way to any tap.
      () => (navigation?.isFocused() === false ? startTransition(show) : show()),
      (failure) => setOutcome({ error: failure }),
    );
  }, [load, navigation, Page, isOnline, attempt]);

  if (Page) return <Page {...props} />;
  return error ? <FailedPage onRetry={() => setAttempt(attempt + 1)} /> : <LoadingState />;
}

/** Each return to a page gives it a new route, even with the same params. */
export const OnDemandPage = memo(LoadedPage, (a, b) => shallowEqual(a.route?.params, b.route?.params));
