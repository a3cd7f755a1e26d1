import { useTranslation } from 'react-i18next';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { space } from '#src/components/theme';
import { useUser } from '#src/redux/users/session';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { IncidentBadges } from './IncidentBadges';
import { CATEGORY_ICONS } from './IncidentRow';
import { ShowMore } from './ShowMore';
import { useSharedIncidents } from './useSharedIncidents';

/**
 * A building's shared incidents, or without `buildingId` those of all an owner's buildings. Nothing if there is none.
 * @param {{ buildingId?: string }} props
 */
export function SharedIncidents({ buildingId }) {
  const { t } = useTranslation();
  const page = useUser().role === 'staff' ? 'Incident' : 'SharedIncident';
  const { query, incidents } = useSharedIncidents(buildingId);
  if (incidents.length === 0) return null;

  return (
    <Section title={t('incidents.shared.list')}>
      {incidents.map((incident) => (
        <Row
          key={incident.id}
          icon={CATEGORY_ICONS[incident.category]}
          title={incident.title}
          detail={buildingId ? null : incident.buildingName}
          onPress={() => openPage(page, { incidentId: incident.id })}
        >
          {incident.updates.length > 0 && (
            <Text variant="detail" numberOfLines={2}>
              {incident.updates[0].body}
            </Text>
          )}
          <Group isInline gap="s" style={{ marginTop: space.xs }}>
            <IncidentBadges incident={incident} />
            {incident.isFollowing && <StatusBadge tone="neutral" label={t('incidents.shared.followed')} />}
            <Text variant="detail" color="secondary">
              {formatDate(incident.updatedAt)}
            </Text>
          </Group>
        </Row>
      ))}
      <ShowMore query={query} />
    </Section>
  );
}
