import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DraftThumbnail } from '../../components/DraftThumbnail';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';
import { useDraftProgress } from '../../components/useDraftProgress';
import { discardDraft } from '../../redux/draftActions';
import { useAppDispatch } from '../../redux/store';
import { openPage, replacePage } from '../../utils/navigation';

/** @import { Draft } from '../../redux/drafts' */

/** @param {{ draft: Draft }} props */
export function DraftStatus({ draft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { stage, tone, title, message } = useDraftProgress(draft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isStuck = stage === 'waiting' || !!draft.refusal;
  const discarded = draft.isFiled ? 'photos' : 'report';

  function discard() {
    if (!draft.isFiled) openPage('Assistance');
    return dispatch(discardDraft(draft));
  }

  return (
    <Banner tone={tone} title={title} message={message}>
      {isStuck && !draft.isFiled && draft.report.urgency === 'urgent' && (
        <Text variant="label">{t('incidents.draft.callInstead')}</Text>
      )}
      {isStuck && (
        <Group isInline gap="s">
          {draft.refusal && (
            <Button
              isCompact
              label={t('common.edit')}
              onPress={() => replacePage('IncidentForm', { draftId: draft.id })}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            label={t(`incidents.draft.discard.${discarded}.action`)}
            onPress={() => setIsDiscarding(true)}
          />
        </Group>
      )}
      <ConfirmSheet
        isOpen={isDiscarding}
        isDestructive
        title={t(`incidents.draft.discard.${discarded}.title`)}
        message={t(`incidents.draft.discard.${discarded}.message`)}
        confirmLabel={t('common.delete')}
        onConfirm={discard}
        onClose={() => setIsDiscarding(false)}
      />
    </Banner>
  );
}

/** @param {{ draft: Draft }} props */
export function DraftPhotos({ draft }) {
  const { t } = useTranslation();
  return (
    <Group isInline>
      {draft.photoIds.map((id, index) => (
        <DraftThumbnail key={id} photo={{ id }} label={t('incidents.photos.name', { number: index + 1 })} />
      ))}
    </Group>
  );
}
