import { useTranslation } from 'react-i18next';
import { useIsOnline } from '#src/redux/offline/connection';
import { describeError, statusOf } from '#src/utils/errors';

/** @import { Draft } from '#src/redux/incidents/drafts' */

/** @satisfies {Record<string, import('#src/components/theme').Tone>} */
const TONES = { sending: 'info', waiting: 'waiting', photosLeft: 'info', refused: 'danger', photoRefused: 'danger' };

/** @param {Draft} draft @param {boolean} isOnline */
function stageOf({ isFiled, isDelayed, refusal }, isOnline) {
  if (refusal) return isFiled ? 'photoRefused' : 'refused';
  if (isFiled) return 'photosLeft';
  return isOnline && !isDelayed ? 'sending' : 'waiting';
}

/**
 * How far a draft has got, in the same words on every page.
 * @param {Draft} draft
 */
export function useDraftProgress(draft) {
  const { t } = useTranslation();
  const stage = stageOf(draft, useIsOnline());
  const values = {
    count: draft.photoIds.length - draft.sentPhotoIds.length,
    reason: statusOf(draft.refusal) === 404 ? t('incidents.draft.lotGone') : describeError(draft.refusal),
  };
  return {
    stage,
    tone: TONES[stage],
    badge: t(`incidents.draft.${stage}.badge`),
    title: t(`incidents.draft.${stage}.title`),
    message: t(`incidents.draft.${stage}.message`, values),
  };
}
