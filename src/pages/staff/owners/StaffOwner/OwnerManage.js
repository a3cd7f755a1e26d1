import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { openPage } from '#src/utils/navigation';

/**
 * A row for each page that acts on an owner.
 * @param {{ owner: import('#domain/schemas/ownerRecord').StaffOwner }} props
 */
export function OwnerManage({ owner }) {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.building.manage')}>
      <Row
        icon={Building}
        title={owner.buildingName}
        onPress={() => openPage('StaffBuilding', { buildingId: owner.buildingId })}
      />
    </Section>
  );
}
