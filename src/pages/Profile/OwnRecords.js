import Mailbox from 'lucide-react-native/icons/mailbox';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { itemsOf } from '#src/components/lists/PagedList';
import { StaleNotice, useRefreshOnReturn } from '#src/components/page/QueryState';
import { useGetOwnersInfiniteQuery } from '#src/redux/buildings/owners';
import { openPage } from '#src/utils/navigation';

/** The owner accounts of which the user is a member: as a rule, one for each building. */
export function OwnRecords() {
  const { t } = useTranslation();
  const query = useGetOwnersInfiniteQuery({});
  useRefreshOnReturn(query);
  const owners = itemsOf(query.currentData);
  if (owners.length === 0) return <StaleNotice query={query} />;
  return (
    <Section title={t('owners.mailing')}>
      {owners.map(({ id, name, buildingName }) => (
        <Row
          key={id}
          icon={Mailbox}
          title={t('owners.own.row', { building: buildingName })}
          detail={name}
          onPress={() => openPage('OwnerRecord', { ownerAccountId: id })}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('owners.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {owners.length > 1 && <Note text={t('owners.own.several')} />}
    </Section>
  );
}
