import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { EmergencyPlate } from '#src/components/buildings/EmergencyPlate';
import { useEmergencyContact } from '#src/redux/buildings/contacts';
import { useMyLots } from '#src/redux/home';

/**
 * Who to call, from what is saved on the device. A firm that lists no emergency number is reached through the
 * building's manager.
 * @param {{ buildingId: string | null }} props
 */
export function EmergencyHelp({ buildingId }) {
  const { t } = useTranslation();
  const listed = useEmergencyContact(buildingId);
  const building = useMyLots().find((lot) => lot.buildingId === buildingId)?.building;
  const contact =
    listed ??
    (building && {
      id: building.id,
      buildingId: building.id,
      buildingName: building.name,
      category: /** @type {const} */ ('manager'),
      label: t('incidents.confirmation.manager', { name: building.managerName }),
      phone: building.managerPhone,
      displayPhone: formatPhone(building.managerPhone),
      hours: null,
    });

  return (
    <Group>
      {contact && <EmergencyPlate contact={contact} />}
      <Text variant="detail" color="secondary">
        {t('incidents.inDanger')}
      </Text>
    </Group>
  );
}
