import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES } from '#domain/incidents';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { showErrorToast } from '#src/components/basics/Toast';
import { IncidentPhotos } from '#src/components/incidents/IncidentPhotos';
import { useEmergencyContact } from '#src/components/incidents/useEmergencyContact';
import { OwnerLink } from '#src/components/owners/OwnerLink';
import { useUser } from '#src/redux/users/session';
import { dial } from '#src/utils/device/dialler';
import { formatDateTime, unbroken } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @typedef {{ incident: import('#domain/schemas/incidents').Incident }} Props */

/** @param {{ phone: string, label: string }} props */
function CallButton({ phone, label }) {
  return (
    <Button
      isCompact
      variant="secondary"
      icon={Phone}
      label={label}
      onPress={() => dial(phone).catch(showErrorToast)}
    />
  );
}

/** @param {Props} props */
function StaffShortcuts({ incident: { reporterPhone, reporterDisplayPhone, lotId, ownerAccountId } }) {
  const { t } = useTranslation();
  if (!lotId || !ownerAccountId) return null;
  return (
    <Group isInline gap="s">
      {!!reporterPhone && (
        <CallButton
          phone={reporterPhone}
          label={t('incidents.thread.call', { phone: unbroken(reporterDisplayPhone ?? reporterPhone) })}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={t('incidents.thread.openLot')}
        onPress={() => openPage('StaffLot', { lotId })}
      />
      <OwnerLink ownerAccountId={ownerAccountId} />
    </Group>
  );
}

/** @param {Props} props */
function EmergencyShortcut({ incident }) {
  const { t } = useTranslation();
  const contact = useEmergencyContact(incident.buildingId);
  return (
    contact && (
      <CallButton
        phone={contact.phone}
        label={t('incidents.thread.callEmergency', { phone: unbroken(contact.displayPhone) })}
      />
    )
  );
}

/** @param {import('i18next').TFunction} t @param {Props['incident']} incident */
function describeOrigin(t, { kind, isEnteredByStaff, enteredByName, reportedBy, reporterName, ownerName, createdAt }) {
  const when = formatDateTime(createdAt);
  if (!isEnteredByStaff)
    return t('incidents.thread.reported', { name: reporterName ?? ownerName, when, context: kind });
  const entered = t('incidents.thread.entered', { name: enteredByName ?? t('incidents.thread.theFirm'), when });
  return reportedBy ? `${t('incidents.thread.reportedBy', { name: reportedBy })} · ${entered}` : entered;
}

/** What was reported, at the head of the thread. @param {Props} props */
function Reported({ incident }) {
  const { t } = useTranslation();
  const isStaff = useUser().role === 'staff';
  const { description, urgency, status } = incident;
  return (
    <Group>
      <Text variant="detail" color="secondary">
        {describeOrigin(t, incident)}
      </Text>
      <Text selectable color={description ? 'text' : 'secondary'}>
        {description ?? t('incidents.erased')}
      </Text>
      <IncidentPhotos incident={incident} />
      {isStaff && <StaffShortcuts incident={incident} />}
      {!isStaff && urgency === 'urgent' && PENDING_STATUSES.includes(status) && (
        <EmergencyShortcut incident={incident} />
      )}
    </Group>
  );
}

export const Report = memo(Reported);
