import { useEffect, useState } from 'react';
import { showErrorToast } from '#src/components/basics/Toast';
import { statusOf } from '#src/utils/errors';

function createKeeper() {
  let isGone = false;
  /** @type {unknown} */
  let shown;
  return {
    keep(/** @type {unknown} */ error) {
      if (isGone) showErrorToast(error);
      else if (statusOf(error) === 409) shown = error;
    },
    forget: () => void (shown = undefined),
    watch() {
      isGone = false;
      return () => {
        isGone = true;
        if (shown) showErrorToast(shown);
      };
    },
  };
}

/**
 * The new state that caused a refusal often removes the form or sheet that shows it. The refusal then moves to a toast,
 * unless it was `forget`-ed: sent again, or closed by the person.
 */
export function useLastingRefusal() {
  const [keeper] = useState(createKeeper);
  useEffect(() => keeper.watch(), [keeper]);
  return keeper;
}
