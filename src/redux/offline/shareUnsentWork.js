import { isAction } from '@reduxjs/toolkit';
import { accountSlices } from '#src/redux/slices';
import { selectUser } from '#src/redux/users/session';
import { talkToOtherTabs } from '#src/utils/device/runtime/appShell';

/** @import { Action, Middleware } from '@reduxjs/toolkit' */

/** @param {Action} action */
const changesUnsentWork = ({ type }) =>
  accountSlices.some(({ slice, countUnsent }) => countUnsent && type.startsWith(`${slice.reducerPath}/`));

/**
 * A browser's tabs all save to one place, and the last to write wins. So each replays the others' changes to unsent
 * work, and whichever writes last has all of it. Two tabs may then send the same thing, which its id makes harmless.
 * @type {Middleware}
 */
export const shareUnsentWork =
  ({ getState }) =>
  (next) => {
    const signedInId = () => selectUser(getState())?.id;
    const tell = talkToOtherTabs((/** @type {{ userId: string | undefined, action: Action }} */ { userId, action }) => {
      if (userId === signedInId()) next(action);
    });
    return (action) => {
      if (isAction(action) && changesUnsentWork(action)) tell({ userId: signedInId(), action });
      return next(action);
    };
  };
