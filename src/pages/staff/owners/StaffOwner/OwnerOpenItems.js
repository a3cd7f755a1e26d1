import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { RequestRow } from '#src/components/documents/RequestRow';
import { IncidentRow } from '#src/components/incidents/IncidentRow';
import { itemsOf } from '#src/components/lists/PagedList';
import { PendingState, StaleNotice, useRefreshOnReturn } from '#src/components/page/QueryState';
import { useGetRequestQueueInfiniteQuery } from '#src/redux/documents/documentRequests';
import { useGetIncidentQueueInfiniteQuery } from '#src/redux/incidents/incidents';
import { openPage } from '#src/utils/navigation';

/**
 * The owner's document requests and incidents that are not yet dealt with.
 * @param {{ owner: import('#domain/schemas/owners/ownerRecord').StaffOwner }} props
 */
export function OwnerOpenItems({ owner: { id: ownerAccountId } }) {
  const { t } = useTranslation();
  const incidents = useGetIncidentQueueInfiniteQuery({ ownerAccountId });
  const requests = useGetRequestQueueInfiniteQuery({ ownerAccountId, open: true });
  useRefreshOnReturn(incidents);
  useRefreshOnReturn(requests);
  const queries = [incidents, requests];
  const pending = queries.find(({ currentData }) => !currentData);
  const longer = queries.find(({ hasNextPage }) => hasNextPage);
  const rows = [
    ...itemsOf(incidents.currentData).map((incident) => <IncidentRow key={incident.id} incident={incident} />),
    ...itemsOf(requests.currentData).map((request) => (
      <RequestRow
        key={request.id}
        request={request}
        onPress={() => openPage('StaffRequest', { requestId: request.id })}
      />
    )),
  ];
  return (
    <Section title={t('owners.openItems')}>
      {pending ? <PendingState query={pending} /> : <StaleNotice query={incidents.error ? incidents : requests} />}
      {rows}
      {!pending && rows.length === 0 && <Note text={t('owners.nothingOpen')} />}
      {longer && (
        <Button
          variant="quiet"
          label={t('owners.showMore')}
          isBusy={longer.isFetchingNextPage}
          onPress={longer.fetchNextPage}
        />
      )}
    </Section>
  );
}
