import i18next from 'i18next';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Building from 'lucide-react-native/icons/building';
import Droplets from 'lucide-react-native/icons/droplets';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { subjectOf } from '#domain/incidents';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { space } from '#src/components/theme';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';
import { IncidentBadges } from './IncidentBadges';

/** @type {Record<ReturnType<typeof subjectOf>, import('#src/components/theme').Icon>} */
export const CATEGORY_ICONS = {
  leak: Droplets,
  electrical: Zap,
  lift: ArrowUpDown,
  access: KeyRound,
  common_areas: Building,
  other: Wrench,
  question: MessageCircleQuestionMark,
};

/** @param {Parameters<typeof subjectOf>[0] & { title?: string | null }} incident */
export const nameOfIncident = (incident) => incident.title ?? i18next.t(`incidents.categories.${subjectOf(incident)}`);

/** @param {{ incident: import('#domain/schemas/incidents').Incident, actions?: import('react').ReactNode }} props */
export function IncidentRow({ incident, actions }) {
  // Draws again when the language changes.
  useTranslation();
  const { id, description, createdAt } = incident;
  return (
    <Row
      icon={CATEGORY_ICONS[subjectOf(incident)]}
      title={nameOfIncident(incident)}
      actions={actions}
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
