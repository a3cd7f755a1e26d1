import groupBy from 'lodash/groupBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { TENANT_STATUSES } from '#domain/property/tenants';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { itemsOf } from '#src/components/lists/PagedList';
import { QueryState } from '#src/components/page/QueryState';
import { space } from '#src/components/theme';
import { useGetTenantsInfiniteQuery } from '#src/redux/tenants';
import { TenantRow } from './TenantRow';

/** @param {{ tenants: import('#domain/schemas/tenants').Tenant[] }} props */
function TenantsByStatus({ tenants }) {
  const { t } = useTranslation();
  if (tenants.length === 0) return <Note text={t('tenants.noneDeclared')} />;
  const byStatus = groupBy(tenants, 'status');
  return TENANT_STATUSES.filter((status) => byStatus[status]).map((status) => (
    <Fragment key={status}>
      <Text variant="label" color="secondary" headingLevel={3} style={{ paddingTop: space.m }}>
        {t(`tenants.statuses.${status}`)}
      </Text>
      {byStatus[status].map((tenant) => (
        <TenantRow key={tenant.id} tenant={tenant} />
      ))}
    </Fragment>
  ));
}

/**
 * A section of a staff page: the tenants that a lot's present owner has recorded, to read and call.
 * @param {{ lotId: string, title?: string }} props A page with several lots gives each a `title`.
 */
export function LotTenants({ lotId, title }) {
  const { t } = useTranslation();
  const query = useGetTenantsInfiniteQuery(lotId);
  return (
    <Section title={title ?? t('tenants.title')}>
      <QueryState query={query}>{(data) => <TenantsByStatus tenants={itemsOf(data)} />}</QueryState>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('tenants.showEarlier')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
