import { useEffect, useState } from 'react';
import { FailedPage } from '../components/ErrorBoundary';
import { LoadingState } from '../components/QueryState';
import { useIsOnline } from '../redux/connection';
import { loadTranslations } from '../utils/i18n';
import { loadSharedChunk } from '../utils/sharedChunk';

/** @import { ComponentType } from 'react' */
/** @import { Load } from './areas' */

/** @type {Map<Load, ComponentType<any>>} */
const loaded = new Map();

/** @param {Load} load */
async function fetchComponent(load) {
  await Promise.all([loadSharedChunk(), loadTranslations()]);
  loaded.set(load, (await load()).default);
}

/**
 * A component whose code is fetched when first needed, and again when the connection returns if that failed.
 * React.lazy would remember the failure, and holds every first opening back by 300 ms.
 * @param {Load} load
 */
function useOnDemand(load) {
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState(/** @type {{ error?: unknown }} */ ({}));
  const Component = loaded.get(load);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (Component) return;
    fetchComponent(load).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [load, Component, isOnline, attempt]);
  return { Component, error: outcome.error, retry: () => setAttempt(attempt + 1) };
}

/** @param {{ load: Load, route: object, navigation: object }} props */
export function OnDemandPage({ load, ...props }) {
  const { Component, error, retry } = useOnDemand(load);
  if (Component) return <Component {...props} />;
  return error ? <FailedPage onRetry={retry} /> : <LoadingState />;
}

/** @param {{ load: Load }} props */
export function OnDemandBackground({ load }) {
  const { Component } = useOnDemand(load);
  return Component ? <Component /> : null;
}
