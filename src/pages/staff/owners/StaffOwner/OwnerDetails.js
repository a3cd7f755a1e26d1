import { useTranslation } from 'react-i18next';
import { Fact } from '#src/components/basics/Fact';
import { Section } from '#src/components/basics/Section';

/** @param {{ owner: import('#domain/schemas/ownerRecord').StaffOwner }} props */
export function OwnerDetails({ owner }) {
  const { t } = useTranslation();
  return (
    <Section title={t('owners.record')}>
      {!!owner.code && <Fact label={t('owners.code')} value={owner.code} />}
      <Fact label={t('owners.reference')} value={owner.reference} />
    </Section>
  );
}
