import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { itemsOf } from '#src/components/lists/PagedList';
import { useGetMessagesInfiniteQuery } from '#src/redux/incidents/incidents';
import { selectOutbox } from '#src/redux/incidents/outbox';
import { selectThread } from '#src/redux/incidents/threads';

/** @typedef {import('#domain/schemas/incidents').Message | import('#src/redux/incidents/outbox').Outgoing} Entry */

/**
 * A thread in order, each message once: the portal's copy, what Rocket.Chat has given, then what is still to be sent.
 * @param {string} incidentId
 */
export function useThreadEntries(incidentId) {
  const stored = useGetMessagesInfiniteQuery(incidentId);
  const live = useSelector(
    (/** @type {import('#src/redux/store').State} */ state) => selectThread(state, incidentId).messages,
  );
  const outbox = useSelector(selectOutbox);

  const entries = useMemo(() => {
    const sent = sortBy([...live, ...itemsOf(stored.currentData)], 'sentAt');
    /** @type {Entry[]} */
    const all = [...sent, ...outbox.filter((message) => message.incidentId === incidentId)];
    return uniqBy(all, 'id');
  }, [live, stored.currentData, outbox, incidentId]);
  return { entries, stored };
}
