import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { TENANT_STATUSES, tenantStatusOn } from '#domain/property/tenants';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { showToast } from '#src/components/basics/Toast';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { dataOf } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { nameOf, TenantRow } from '#src/components/tenants/TenantRow';
import { useMyLots } from '#src/redux/home';
import { useIsOnline } from '#src/redux/offline/connection';
import { useRemoveTenantMutation, useTenantsOf } from '#src/redux/tenants';
import { formatLotInBuilding } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Tenant } from '#domain/schemas/tenants' */

/** @param {import('#src/utils/navigation').PageProps<'Tenants'>} props */
export default function TenantsPage({ route }) {
  const { lotId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lot = useMyLots().find(({ id }) => id === lotId);
  const query = useTenantsOf(lotId);
  const [removeTenant] = useRemoveTenantMutation();
  const [toRemove, setToRemove] = useState(/** @type {Tenant | null} */ (null));
  // A saved list may have aged since it was fetched.
  const today = parisDateOf(new Date());
  const tenants = itemsOf(dataOf(query)).map((tenant) => ({ ...tenant, status: tenantStatusOn(tenant, today) }));

  return (
    <Screen
      title={t('tenants.title')}
      subtitle={lot && formatLotInBuilding(lot)}
      scrolls={false}
      action={
        <Button
          icon={Plus}
          label={t('tenants.add')}
          disabled={!isOnline}
          onPress={() => openPage('TenantForm', { lotId })}
        />
      }
    >
      <PagedList
        query={query}
        items={sortBy(tenants, ({ status }) => TENANT_STATUSES.indexOf(status))}
        sectionOf={({ status }) => t(`tenants.statuses.${status}`)}
        renderItem={(tenant) => <TenantRow tenant={tenant} onRemove={() => setToRemove(tenant)} />}
        header={!isOnline && <OfflineNotice message={t('tenants.offline')} />}
        empty={<EmptyState icon={Users} title={t('tenants.emptyTitle')} message={t('tenants.emptyMessage')} />}
      />
      {toRemove && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('tenants.removeTitle', { name: nameOf(toRemove) })}
          message={t('tenants.removeMessage')}
          confirmLabel={t('tenants.removeConfirm')}
          onConfirm={async () => {
            await removeTenant(toRemove.id).unwrap();
            showToast(t('tenants.removed'));
          }}
          onClose={() => setToRemove(null)}
        />
      )}
    </Screen>
  );
}
