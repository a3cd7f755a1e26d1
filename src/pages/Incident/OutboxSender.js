import uniq from 'lodash/uniq';
import { shallowEqual, useSelector } from 'react-redux';
import { selectWaitingMessages } from '../../redux/outbox';
import { useThreadConnection } from '../../redux/threadConnections';

/** @param {import('../../redux/store').State} state */
const selectThreadsWithMail = (state) => uniq(selectWaitingMessages(state).map(({ incidentId }) => incidentId));

/** @param {{ incidentId: string }} props */
function Connection({ incidentId }) {
  useThreadConnection(incidentId);
  return null;
}

/** Keeps a thread connected until its messages have gone, whichever page is open. */
export default function OutboxSender() {
  return useSelector(selectThreadsWithMail, shallowEqual).map((id) => <Connection key={id} incidentId={id} />);
}
