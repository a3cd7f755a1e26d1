import { addListener, isFulfilled } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '#src/redux/store';

/**
 * A list stays open behind the form that adds to it. Each of its filters uses this to give way to a record that it
 * would hide, which would otherwise seem not to have been saved.
 * @param {string | undefined} addedBy The names of the mutations that add to the list, with spaces between.
 * @param {(record: Record<string, any>) => void} onAdded
 */
export function useWhenAdded(addedBy, onAdded) {
  const dispatch = useAppDispatch();
  const tell = useEffectEvent(onAdded);
  useEffect(() => {
    if (!addedBy) return undefined;
    const listening = addListener({
      predicate: (action) => isFulfilled(action) && addedBy.split(' ').includes(Object(action.meta.arg).endpointName),
      effect: ({ payload }) => tell(Object(payload)),
    });
    // The listener middleware answers this action with the function that stops listening.
    return /** @type {() => void} */ (/** @type {unknown} */ (dispatch(listening)));
  }, [dispatch, addedBy]);
}
