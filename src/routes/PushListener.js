import { useEffect } from 'react';
import { api } from '../redux/api';
import { useGetNotificationsInfiniteQuery, useMarkNotificationReadMutation } from '../redux/notifications';
import { usePromptForPushMutation, useSyncPushQuery } from '../redux/push';
import { useUser } from '../redux/session';
import { onSessionEnd } from '../redux/signOut';
import { useAppDispatch } from '../redux/store';
import { forgetPushToken, listenToPushes } from '../utils/push';
import { openNotificationTarget } from './notificationLinks';

/** While someone is signed in: registers the device, follows tapped pushes, and keeps the list saved for offline. */
export default function PushListener() {
  const dispatch = useAppDispatch();
  const { role } = useUser();
  const [prompt] = usePromptForPushMutation();
  const [markRead] = useMarkNotificationReadMutation();
  useSyncPushQuery();
  useGetNotificationsInfiniteQuery();

  useEffect(() => void prompt(), [prompt]);
  useEffect(() => onSessionEnd(forgetPushToken), []);

  useEffect(
    () =>
      listenToPushes({
        onTap(push) {
          markRead(push.notificationId);
          openNotificationTarget(role, push);
        },
        // Any page on show may be out of date, as after a spell in the background.
        onReceive: () => dispatch(api.internalActions.onFocus()),
        onNewToken: () => dispatch(api.util.invalidateTags(['Push'])),
      }),
    [dispatch, markRead, role],
  );

  return null;
}
