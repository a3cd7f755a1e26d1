import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { NewIncident } from '#domain/schemas/incidents' */
/** @import { Problem } from '#src/utils/errors' */

/**
 * An incident that the server does not have in full yet. Its id and its photos' ids become the server's, so sending
 * any part twice changes nothing.
 * @typedef {object} Draft
 * @property {string} id
 * @property {Required<Pick<NewIncident, 'lotId' | 'category' | 'urgency' | 'description'>> & Pick<NewIncident, 'kind'>} report
 * @property {string | null} buildingId
 * @property {string[]} photoIds
 * @property {string[]} sentPhotoIds
 * @property {boolean} isFiled The server has the report, and only photos are left.
 * @property {boolean} isDelayed An attempt has failed for a reason that should pass.
 * @property {Problem | null} refusal Why the server will not take it. Nothing is sent until it is edited.
 */

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: /** @type {Draft[]} */ ([]),
  reducers: {
    draftQueued: (drafts, /** @type {PayloadAction<Draft>} */ { payload: draft }) => [
      draft,
      ...drafts.filter(({ id }) => id !== draft.id),
    ],
    draftAttempted(drafts, /** @type {PayloadAction<Partial<Draft> & { id: string }>} */ { payload: outcome }) {
      const draft = drafts.find(({ id }) => id === outcome.id);
      if (draft) Object.assign(draft, outcome);
    },
    draftRemoved: (drafts, /** @type {PayloadAction<string>} */ { payload: id }) =>
      drafts.filter((draft) => draft.id !== id),
  },
});

export const { draftQueued, draftAttempted, draftRemoved } = draftsSlice.actions;

/** @param {Record<string, unknown>} state */
export const selectDrafts = (state) => /** @type {Draft[]} */ (state.drafts);

/** @param {string | undefined} id */
export const selectDraft = (id) => (/** @type {Record<string, unknown>} */ state) =>
  selectDrafts(state).find((draft) => draft.id === id);
