import { useEffect } from 'react';
import { api } from '#src/redux/api';
import { readNotice } from '#src/redux/notifications';
import { usePromptForPushMutation, useSyncPushQuery } from '#src/redux/push';
import { useAppDispatch } from '#src/redux/store';
import { useUser } from '#src/redux/users/session';
import { onSessionEnd } from '#src/redux/users/signOut';
import { openNotificationTarget } from '#src/routes/notificationLinks';
import { forgetPushToken, listenToPushes } from '#src/utils/device/push';

/** While someone is signed in: registers the device and follows tapped pushes. */
export default function PushListener() {
  const dispatch = useAppDispatch();
  const { role } = useUser();
  const [prompt] = usePromptForPushMutation();
  useSyncPushQuery();

  useEffect(() => void prompt(), [prompt]);
  useEffect(() => onSessionEnd(forgetPushToken), []);

  useEffect(
    () =>
      listenToPushes({
        onTap(push) {
          dispatch(readNotice(push.notificationId));
          openNotificationTarget(role, push);
        },
        // Any page on show may be out of date, as after a spell in the background.
        onReceive: () => dispatch(api.internalActions.onFocus()),
        onNewToken: () => dispatch(api.util.invalidateTags(['Push'])),
      }),
    [dispatch, role],
  );

  return null;
}
