import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { discardDraft } from '#src/redux/incidents/draftActions';
import { useAppDispatch } from '#src/redux/store';
import { openPage } from '#src/utils/navigation';

/**
 * Gives up a draft, or only its remaining photos if the server already has the report.
 * @param {{ draft: import('#src/redux/incidents/drafts').Draft }} props
 */
export function DiscardButton({ draft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const discarded = draft.isFiled ? 'photos' : 'report';

  function discard() {
    if (!draft.isFiled) openPage('Assistance');
    return dispatch(discardDraft(draft));
  }

  return (
    <>
      <Button
        variant="quietDanger"
        label={t(`incidents.draft.discard.${discarded}.action`)}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        worksOffline
        title={t(`incidents.draft.discard.${discarded}.title`)}
        message={t(`incidents.draft.discard.${discarded}.message`)}
        confirmLabel={t('common.delete')}
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
