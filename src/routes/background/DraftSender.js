import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { keepSendingDraft } from '#src/redux/incidents/draftActions';
import { selectDrafts } from '#src/redux/incidents/drafts';
import { useGetMyIncidentsInfiniteQuery } from '#src/redux/incidents/incidents';
import { useGetSharedIncidentsInfiniteQuery } from '#src/redux/incidents/sharedIncidents';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { onSessionEnd } from '#src/redux/users/signOut';
import { forgetPhotos } from '#src/utils/device/photoStore';

/** @param {{ id: string }} props */
function Sending({ id }) {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(keepSendingDraft(id)), [dispatch, id]);
  return null;
}

/** Sends each draft on its own, so that a stalled photo never holds back a new report. */
export default function DraftSender() {
  const drafts = useSelector(selectDrafts);
  const isOnline = useIsOnline();
  // Also keeps the lists on the device for when there is no network.
  useGetMyIncidentsInfiniteQuery();
  useGetSharedIncidentsInfiniteQuery(undefined);

  useEffect(
    () =>
      onSessionEnd(
        ({ reason, state }) =>
          reason !== 'expired' && forgetPhotos(selectDrafts(state).flatMap(({ photoIds }) => photoIds)),
      ),
    [],
  );
  return isOnline && drafts.filter(({ refusal }) => !refusal).map(({ id }) => <Sending key={id} id={id} />);
}
