import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { incidentsApi } from '#src/redux/incidents/incidents';
import { checkForNotices } from '#src/redux/notifications';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';

/**
 * What is on screen needs no bell and no e-mail. If the portal does not hear so, the notices merely stay unread.
 * @param {import('#domain/schemas/incidents').Incident} incident
 * @param {import('./useThreadEntries').Entry[]} entries
 */
export function useMarkThreadRead({ id, updatedAt }, entries) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInFront = useSelector((/** @type {import('#src/redux/store').State} */ state) => state.api.config.focused);
  const isReading = isFocused && isInFront && isOnline;
  const lastMessageAt = entries.flatMap((entry) => ('sentAt' in entry ? [entry.sentAt] : [])).at(-1);

  useEffect(() => {
    if (!isReading) return;
    const request = incidentsApi.endpoints.readThread.initiate({ id, lastMessageAt }, { track: false });
    dispatch(request).then(() => dispatch(checkForNotices()));
  }, [dispatch, id, isReading, lastMessageAt, updatedAt]);
}
