import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { Fact } from '#src/components/basics/Fact';
import { unbroken } from '#src/utils/format';

/**
 * What the firm alone can change in a record, as both staff and the owner read it.
 * @param {{ owner: import('#domain/schemas/owners/ownerRecord').OwnerRecord }} props
 */
export function OwnerFacts({ owner: { addressee, email, phone, code, reference } }) {
  const { t } = useTranslation();
  return (
    <>
      {!!addressee && <Fact label={t('owners.addressee')} value={addressee} />}
      {!!email && <Fact label={t('owners.email')} value={email} />}
      {!!phone && <Fact label={t('owners.phone')} value={unbroken(formatPhone(phone))} />}
      {!!code && <Fact label={t('owners.code')} value={code} />}
      <Fact label={t('owners.reference')} value={reference} />
    </>
  );
}
