import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { openPage } from '#src/utils/navigation';

/**
 * A row for each page that acts on an owner.
 * @param {{ owner: import('#domain/schemas/owners/ownerRecord').StaffOwner }} props
 */
export function OwnerManage({ owner }) {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.building.manage')}>
      <Row
        icon={Mail}
        title={t('notices.sent.title')}
        onPress={() => openPage('StaffNotices', { ownerAccountId: owner.id })}
      />
      {owner.lotIds.length > 0 && (
        <Row
          icon={KeyRound}
          title={t('ownership.sale.title')}
          onPress={() => openPage('StaffSale', { ownerAccountId: owner.id })}
        />
      )}
      <Row
        icon={Merge}
        title={t('ownership.merge.action')}
        onPress={() => openPage('StaffMerge', { ownerAccountId: owner.id })}
      />
      <Row
        icon={Building}
        title={owner.buildingName}
        onPress={() => openPage('StaffBuilding', { buildingId: owner.buildingId })}
      />
    </Section>
  );
}
