import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES } from '../../../domain/incidents';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { IncidentPhotos } from '../../components/IncidentPhotos';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/Toast';
import { useEmergencyContact } from '../../redux/contacts';
import { useUser } from '../../redux/session';
import { dial } from '../../utils/dialler';
import { formatDateTime } from '../../utils/format';
import { openPage } from '../../utils/navigation';

/** @typedef {{ incident: import('../../../domain/schemas/incidents').Incident }} Props */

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
function StaffShortcuts({ incident: { reporterPhone, reporterDisplayPhone, lotId } }) {
  const { t } = useTranslation();
  return (
    <Group isInline gap="s">
      {!!reporterPhone && (
        <CallButton phone={reporterPhone} label={t('incidents.thread.call', { phone: reporterDisplayPhone })} />
      )}
      <Button
        isCompact
        variant="secondary"
        label={t('incidents.thread.openLot')}
        onPress={() => openPage('StaffLot', { lotId })}
      />
    </Group>
  );
}

/** @param {Props} props */
function EmergencyShortcut({ incident }) {
  const { t } = useTranslation();
  const contact = useEmergencyContact(incident.buildingId);
  return (
    contact && (
      <CallButton phone={contact.phone} label={t('incidents.thread.callEmergency', { phone: contact.displayPhone })} />
    )
  );
}

/** What was reported, at the head of the thread. @param {Props} props */
function Reported({ incident }) {
  const { t } = useTranslation();
  const isStaff = useUser().role === 'staff';
  const { description, reporterName, ownerName, createdAt, urgency, status } = incident;
  return (
    <Group>
      <Text variant="detail" color="secondary">
        {t('incidents.thread.reported', { name: reporterName ?? ownerName, when: formatDateTime(createdAt) })}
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
