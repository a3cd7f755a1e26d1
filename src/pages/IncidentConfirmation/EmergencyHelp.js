import { useTranslation } from 'react-i18next';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { EmergencyPlate } from '#src/components/buildings/EmergencyPlate';
import { useEmergencyContact } from '#src/components/incidents/useEmergencyContact';

/**
 * Who to call, from what is saved on the device.
 * @param {{ buildingId: string | null }} props
 */
export function EmergencyHelp({ buildingId }) {
  const { t } = useTranslation();
  const contact = useEmergencyContact(buildingId);
  return (
    <Group>
      {contact && <EmergencyPlate contact={contact} />}
      <Text variant="detail" color="secondary">
        {t('incidents.inDanger')}
      </Text>
    </Group>
  );
}
