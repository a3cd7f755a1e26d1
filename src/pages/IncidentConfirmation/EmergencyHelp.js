import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { EmergencyPlate } from '../../components/EmergencyPlate';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';
import { useEmergencyContact } from '../../redux/contacts';
import { useMyLots } from '../../redux/home';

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
