import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { dropLapsedGrants } from '#src/redux/offline/lapsedGrants';
import { useAppDispatch } from '#src/redux/store';

const CHECK_EVERY_MS = 60_000;

/** Ends a council member's access on the device when their term does, with or without a network. */
export default function GrantsWatcher() {
  const dispatch = useAppDispatch();
  const isInFront = useSelector((/** @type {import('#src/redux/store').State} */ state) => state.api.config.focused);
  useLayoutEffect(() => {
    dispatch(dropLapsedGrants());
    const timer = setInterval(() => dispatch(dropLapsedGrants()), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, isInFront]);
  return null;
}
