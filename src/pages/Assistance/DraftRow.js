import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { CATEGORY_ICONS } from '../../components/IncidentRow';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useDraftProgress } from '../../components/useDraftProgress';
import { openPage } from '../../utils/navigation';

/** @param {{ draft: import('../../redux/drafts').Draft }} props */
export function DraftRow({ draft }) {
  const { t } = useTranslation();
  const { tone, badge } = useDraftProgress(draft);
  const { category, urgency, description } = draft.report;
  return (
    <Row
      icon={CATEGORY_ICONS[category]}
      title={t(`incidents.categories.${category}`)}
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
