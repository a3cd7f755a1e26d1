import { useTranslation } from 'react-i18next';
import { LotTenants } from '#src/components/tenants/LotTenants';

/** @param {{ owner: import('#domain/schemas/owners/ownerRecord').StaffOwner }} props */
export function OwnerTenants({ owner }) {
  const { t } = useTranslation();
  return owner.lots
    .filter(({ hasTenants }) => hasTenants)
    .map(({ id, number }) => <LotTenants key={id} lotId={id} title={t('owners.tenantsOf', { number })} />);
}
