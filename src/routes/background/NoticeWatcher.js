import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { AS_LOADED } from '#src/redux/api';
import { checkForNotices, sendReadings, useGetNotificationsInfiniteQuery } from '#src/redux/notifications';
import { useIsOnline } from '#src/redux/offline/connection';
import { useSyncPushQuery } from '#src/redux/push';
import { useAppDispatch } from '#src/redux/store';

const CHECK_EVERY_MS = 10_000;

/** Keeps the list saved for offline, reports what was read meanwhile, and moves the bell where no push does. */
export default function NoticeWatcher() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isInFront = useSelector((/** @type {import('#src/redux/store').State} */ state) => state.api.config.focused);
  const isPushed = useSyncPushQuery(undefined, AS_LOADED).data === 'on';
  useGetNotificationsInfiniteQuery();

  useEffect(() => {
    if (!isOnline || !isInFront) return undefined;
    dispatch(sendReadings());
    const timer = setInterval(async () => {
      await dispatch(sendReadings());
      if (!isPushed) dispatch(checkForNotices());
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOnline, isInFront, isPushed]);

  return null;
}
