import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { openPage } from '#src/utils/navigation';

/**
 * A building in a staff list.
 * @param {{ building: import('#domain/schemas/buildings').BuildingRow }} props
 */
export function BuildingRow({ building: { id, name, address, lotCount } }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={Building}
      title={name}
      detail={`${address}\n${t('staff.buildings.lotCount', { count: lotCount })}`}
      onPress={() => openPage('StaffBuilding', { buildingId: id })}
    />
  );
}
