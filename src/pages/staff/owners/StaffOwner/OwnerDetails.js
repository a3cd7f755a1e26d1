import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { addressLinesOf } from '#domain/property/postalAddress';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Section } from '#src/components/basics/Section';
import { OwnerFacts } from '#src/components/owners/OwnerFacts';
import { OwnerPeople } from '#src/components/owners/OwnerPeople';
import { openPage } from '#src/utils/navigation';
import { MailingChanges } from './MailingChanges';

/** @param {{ owner: import('#domain/schemas/owners/ownerRecord').StaffOwner }} props */
export function OwnerDetails({ owner }) {
  const { t } = useTranslation();
  return (
    <>
      <Section
        title={t('owners.record')}
        action={
          <Button
            isCompact
            variant="quiet"
            icon={Pencil}
            label={t('common.edit')}
            spokenLabel={t('owners.edit')}
            onPress={() => openPage('StaffOwnerForm', { ownerAccountId: owner.id })}
          />
        }
      >
        <Fact
          label={t('owners.address.title')}
          value={owner.address ? addressLinesOf(owner.address).join('\n') : t('owners.address.none')}
        />
        <Fact label={t('owners.delivery')} value={t(`owners.deliveries.${owner.delivery}`)} />
        <OwnerFacts owner={owner} />
        <MailingChanges changes={owner.changes} />
      </Section>
      <OwnerPeople people={owner.people} />
    </>
  );
}
