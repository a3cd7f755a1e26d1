import { findPhoto, forgetPhotos, keepPhoto } from '#src/utils/device/photoStore';
import { statusOf } from '#src/utils/errors';
import { newId } from '#src/utils/ids';
import { retryDelayMs } from '#src/utils/retryDelay';
import { draftAttempted, draftQueued, draftRemoved, selectDraft } from './drafts';
import { incidentChanged, incidentsApi } from './incidents';

/** @import { Incident } from '#domain/schemas/incidents' */
/** @import { Problem } from '#src/utils/errors' */
/** @import { Draft } from './drafts' */
/** @import { Dispatch, Thunk } from '#src/redux/store' */

/** A photo in the form. It has a `uri` when just picked, and none when a draft already keeps it. */
/** @typedef {{ id: string, uri?: string }} DraftPhoto */

const PASSING_STATUSES = [401, 408, 429];
const UNTRACKED = { track: false };

/** Whether sending the same thing again would get the same answer. @param {unknown} error */
function isRefusal(error) {
  const status = statusOf(error) ?? 0;
  return status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
}

/** @param {Draft} draft @returns {Thunk<Promise<void>>} */
export const discardDraft = (draft) => async (dispatch) => {
  dispatch(draftRemoved(draft.id));
  await forgetPhotos(draft.photoIds);
};

/**
 * Keeps a report on the device, from where it is sent. Resolves to the id that the incident will have.
 * @param {{ report: Draft['report'], buildingId: string | null, photos: DraftPhoto[] }} input
 * @param {Draft} [refused] The draft that this one corrects.
 * @returns {Thunk<Promise<string>>}
 */
export const queueDraft =
  ({ report, buildingId, photos }, refused) =>
  async (dispatch) => {
    for (const { id, uri } of photos) {
      if (uri) await keepPhoto(id, uri).catch(() => Promise.reject({ code: 'photo_not_kept' }));
    }
    const filed = refused?.isFiled ? refused : undefined;
    const id = filed?.id ?? newId();
    const sentPhotoIds = filed?.sentPhotoIds ?? [];
    const photoIds = [...sentPhotoIds, ...photos.map((photo) => photo.id)];

    if (refused) dispatch(draftRemoved(refused.id));
    dispatch(
      draftQueued({
        id,
        report,
        buildingId,
        photoIds,
        sentPhotoIds,
        isFiled: !!filed,
        isDelayed: false,
        refusal: null,
      }),
    );
    await forgetPhotos(refused?.photoIds.filter((photoId) => !photoIds.includes(photoId)) ?? []);
    return id;
  };

/** @param {Dispatch} dispatch @param {string} id @param {string} photoId */
async function sendPhoto(dispatch, id, photoId) {
  const photo = await findPhoto(photoId);
  if (!photo) throw { status: 410, code: 'photo_lost' };
  const file = { ...photo, name: 'photo.jpg', mimeType: 'image/jpeg' };
  return dispatch(incidentsApi.endpoints.addIncidentPhoto.initiate({ id, photoId, file }, UNTRACKED)).unwrap();
}

/**
 * The words go first, so that staff are told even if no photo gets through. Sending them again is also how a later
 * attempt learns which photos have arrived.
 * @param {Dispatch} dispatch
 * @param {Draft} draft
 * @param {AbortSignal} signal Once aborted, the store may belong to another account.
 */
async function sendDraft(dispatch, draft, signal) {
  const { id, report, photoIds } = draft;

  /** @param {Incident} incident */
  function recordProgress(incident) {
    if (signal.aborted) throw new Error('Sending was stopped.');
    const sentPhotoIds = photoIds.filter((photoId) => incident.photoUrls.some((url) => url.endsWith(photoId)));
    dispatch(incidentChanged(incident));
    dispatch(draftAttempted({ id, isFiled: true, isDelayed: false, sentPhotoIds }));
    return sentPhotoIds;
  }

  const filed = await dispatch(incidentsApi.endpoints.fileIncident.initiate({ id, ...report }, UNTRACKED)).unwrap();
  const alreadySent = recordProgress(filed);
  /** @type {unknown} */
  let refusal;
  for (const photoId of photoIds.filter((candidate) => !alreadySent.includes(candidate))) {
    try {
      recordProgress(await sendPhoto(dispatch, id, photoId));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusal = error;
    }
  }
  if (refusal) throw refusal;
  await dispatch(discardDraft(draft));
}

/**
 * Sends a draft, again and again, until the server has all of it or refuses it.
 * @param {string} id
 * @returns {Thunk<() => void>} Gives the function that stops it.
 */
export const keepSendingDraft = (id) => (dispatch, getState) => {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function attempt(/** @type {number} */ retries) {
    const draft = selectDraft(id)(getState());
    if (!draft || signal.aborted) return;
    try {
      await sendDraft(dispatch, draft, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (isRefusal(error)) return void dispatch(draftAttempted({ id, refusal: /** @type {Problem} */ (error) }));
      dispatch(draftAttempted({ id, isDelayed: true }));
      setTimeout(() => attempt(retries + 1), retryDelayMs(retries));
    }
  }

  attempt(0);
  return () => stopping.abort();
};
