import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES } from '#domain/incidents';
import { Group } from '#src/components/basics/Group';
import { StatusBadge } from '#src/components/basics/StatusBadge';

/** @import { IncidentStatus } from '#domain/incidents' */
/** @import { Incident } from '#domain/schemas/incidents' */

/** @type {Record<IncidentStatus, import('#src/components/theme').Tone>} */
const TONES = { open: 'waiting', acknowledged: 'info', in_progress: 'info', resolved: 'success', closed: 'neutral' };

/** @param {{ incident: Pick<Incident, 'status'> & Partial<Incident> }} props */
export function IncidentBadges({ incident: { status, urgency, isUnanswered, kind, title, ownerName } }) {
  const { t } = useTranslation();
  const isStillUrgent = urgency === 'urgent' && PENDING_STATUSES.includes(status);
  // In staff's lists, where shared incidents sit among the others.
  const isShared = !!title && ownerName === null;
  return (
    <Group isInline gap="s">
      {isStillUrgent && <StatusBadge tone="danger" label={t('incidents.urgencies.urgent')} />}
      <StatusBadge tone={TONES[status]} label={t(`incidents.statuses.${status}`, { context: kind })} />
      {isShared && <StatusBadge tone="neutral" label={t('incidents.sharing.badge')} />}
      {isUnanswered && <StatusBadge tone="waiting" label={t('incidents.unanswered')} />}
    </Group>
  );
}
