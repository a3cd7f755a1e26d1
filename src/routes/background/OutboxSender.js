import { shallowEqual, useSelector } from 'react-redux';
import { selectWaitingMessages } from '#src/redux/incidents/outbox';
import { useThreadConnection } from '#src/redux/incidents/threadConnections';

/** @param {import('#src/redux/store').State} state */
const selectThreadsWithMail = (state) => [...new Set(selectWaitingMessages(state).map(({ incidentId }) => incidentId))];

/** @param {{ incidentId: string }} props */
function Connection({ incidentId }) {
  useThreadConnection(incidentId);
  return null;
}

/** Keeps a thread connected until its messages have gone, whichever page is open. */
export default function OutboxSender() {
  return useSelector(selectThreadsWithMail, shallowEqual).map((id) => <Connection key={id} incidentId={id} />);
}
