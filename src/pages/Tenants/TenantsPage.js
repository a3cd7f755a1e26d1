import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TENANT_STATUSES } from '../../../domain/tenants';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { itemsOf, PagedList } from '../../components/PagedList';
import { dataOf } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useIsOnline } from '../../redux/connection';
import { useMyLots } from '../../redux/home';
import { useGetTenantsInfiniteQuery, useRemoveTenantMutation } from '../../redux/tenants';
import { formatLotInBuilding } from '../../utils/format';
import { openPage } from '../../utils/navigation';
import { nameOf, TenantRow } from './TenantRow';

/** @import { Tenant } from '../../../domain/schemas/tenants' */

/** @param {import('../../utils/navigation').PageProps<{ lotId: string }>} props */
export default function TenantsPage({ route }) {
  const { lotId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lot = useMyLots().find(({ id }) => id === lotId);
  const query = useGetTenantsInfiniteQuery(lotId);
  const [removeTenant] = useRemoveTenantMutation();
  const [toRemove, setToRemove] = useState(/** @type {Tenant | null} */ (null));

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
        items={sortBy(itemsOf(dataOf(query)), ({ status }) => TENANT_STATUSES.indexOf(status))}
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
