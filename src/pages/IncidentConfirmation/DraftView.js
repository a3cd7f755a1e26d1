import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { DraftThumbnail } from '#src/components/incidents/DraftThumbnail';
import { useDraftProgress } from '#src/components/incidents/useDraftProgress';
import { useExits } from '#src/utils/navigation';
import { DiscardButton } from './DiscardButton';
import { EmergencyHelp } from './EmergencyHelp';
import { ReportSummary } from './ReportSummary';

/** @param {{ draft: import('#src/redux/incidents/drafts').Draft }} props */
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
