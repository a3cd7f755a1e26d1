import { useTranslation } from 'react-i18next';
import { subjectOf } from '#domain/incidents';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { CATEGORY_ICONS, nameOfIncident } from '#src/components/incidents/IncidentRow';
import { useDraftProgress } from '#src/components/incidents/useDraftProgress';
import { space } from '#src/components/theme';
import { openPage } from '#src/utils/navigation';

/** @param {{ draft: import('#src/redux/incidents/drafts').Draft }} props */
export function DraftRow({ draft }) {
  const { t } = useTranslation();
  const { tone, badge } = useDraftProgress(draft);
  const { urgency, description } = draft.report;
  return (
    <Row
      icon={CATEGORY_ICONS[subjectOf(draft.report)]}
      title={nameOfIncident(draft.report)}
      onPress={() => openPage('IncidentConfirmation', { incidentId: draft.id })}
    >
      <Text variant="detail" numberOfLines={2}>
        {description}
      </Text>
      <Group isInline gap="s" style={{ marginTop: space.xs }}>
        {urgency === 'urgent' && <StatusBadge tone="danger" label={t('incidents.urgencies.urgent')} />}
        <StatusBadge tone={tone} label={badge} />
      </Group>
    </Row>
  );
}
