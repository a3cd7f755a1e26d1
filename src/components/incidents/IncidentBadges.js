import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES } from '#domain/incidents';
import { Group } from '#src/components/basics/Group';
import { StatusBadge } from '#src/components/basics/StatusBadge';

/** @import { IncidentStatus, IncidentUrgency } from '#domain/incidents' */

/** @type {Record<IncidentStatus, import('#src/components/theme').Tone>} */
const TONES = { open: 'waiting', acknowledged: 'info', in_progress: 'info', resolved: 'success', closed: 'neutral' };

/** @param {{ incident: { status: IncidentStatus, urgency: IncidentUrgency, isUnanswered?: boolean } }} props */
export function IncidentBadges({ incident: { status, urgency, isUnanswered } }) {
  const { t } = useTranslation();
  const isStillUrgent = urgency === 'urgent' && PENDING_STATUSES.includes(status);
  return (
    <Group isInline gap="s">
      {isStillUrgent && <StatusBadge tone="danger" label={t('incidents.urgencies.urgent')} />}
      <StatusBadge tone={TONES[status]} label={t(`incidents.statuses.${status}`)} />
      {isUnanswered && <StatusBadge tone="waiting" label={t('incidents.unanswered')} />}
    </Group>
  );
}
