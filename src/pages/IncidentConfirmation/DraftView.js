import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftThumbnail } from '../../components/DraftThumbnail';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';
import { useDraftProgress } from '../../components/useDraftProgress';
import { useExits } from '../../utils/navigation';
import { DiscardButton } from './DiscardButton';
import { EmergencyHelp } from './EmergencyHelp';
import { ReportSummary } from './ReportSummary';

/** @param {{ draft: import('../../redux/drafts').Draft }} props */
export function DraftView({ draft }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const { stage, tone, title, message } = useDraftProgress(draft);
  const isUrgent = draft.report.urgency === 'urgent';
  const isStuck = stage === 'waiting' || !!draft.refusal;

  return (
    <>
      <Banner tone={tone} title={title} message={message}>
        {isUrgent && isStuck && !draft.isFiled && <Text variant="label">{t('incidents.draft.callInstead')}</Text>}
        {draft.refusal && (
          <Button
            isCompact
            label={t('common.edit')}
            onPress={() => replacePage('IncidentForm', { draftId: draft.id })}
          />
        )}
      </Banner>
      {isUrgent && <EmergencyHelp buildingId={draft.buildingId} />}
      <ReportSummary report={draft.report}>
        <Group isInline>
          {draft.photoIds.map((id, index) => (
            <DraftThumbnail key={id} photo={{ id }} label={t('incidents.photos.name', { number: index + 1 })} />
          ))}
        </Group>
      </ReportSummary>
      {isStuck && <DiscardButton draft={draft} />}
    </>
  );
}
