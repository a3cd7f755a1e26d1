import { useEffect } from 'react';
import { useGetHomeQuery } from '../redux/home';
import { keepAppOffline } from '../utils/appShell';
import { backgroundOf } from './areas';
import { OnDemandBackground } from './onDemand';

/**
 * Starts what runs beside the pages (offline copies, drafts, push) once Home's one request is out of the way.
 * Its own subscription keeps the user and the portal's facts fresh on every page.
 * @param {{ role: string }} props
 */
export function Background({ role }) {
  const { hasSettled } = useGetHomeQuery(undefined, {
    selectFromResult: ({ data, error }) => ({ hasSettled: !!(data || error) }),
  });
  useEffect(() => void (hasSettled && keepAppOffline()), [hasSettled]);
  return hasSettled && backgroundOf(role).map(({ load }, index) => <OnDemandBackground key={index} load={load} />);
}
