import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Building from 'lucide-react-native/icons/building';
import Droplets from 'lucide-react-native/icons/droplets';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { space } from '#src/components/theme';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';
import { IncidentBadges } from './IncidentBadges';

/** @type {Record<import('#domain/incidents').IncidentCategory, import('#src/components/theme').Icon>} */
export const CATEGORY_ICONS = {
  leak: Droplets,
  electrical: Zap,
  lift: ArrowUpDown,
  access: KeyRound,
  common_areas: Building,
  other: Wrench,
};

/** @param {{ incident: import('#domain/schemas/incidents').Incident }} props */
export function IncidentRow({ incident }) {
  const { t } = useTranslation();
  const { id, category, description, createdAt } = incident;
  return (
    <Row
      icon={CATEGORY_ICONS[category]}
      title={t(`incidents.categories.${category}`)}
      detail={formatPlace(incident)}
      onPress={() => openPage('Incident', { incidentId: id })}
    >
      {!!description && (
        <Text variant="detail" numberOfLines={2}>
          {description}
        </Text>
      )}
      <Group isInline gap="s" style={{ marginTop: space.xs }}>
        <IncidentBadges incident={incident} />
        <Text variant="detail" color="secondary">
          {formatDate(createdAt)}
        </Text>
      </Group>
    </Row>
  );
}
