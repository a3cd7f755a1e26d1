import i18next from 'i18next';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { headingName } from '#src/components/filing/words';
import { PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import { useGetStandingQuery } from '#src/redux/documents/browsing';
import { useGetOwnerListInfiniteQuery } from '#src/redux/documents/filing';

/** @import { ListedOwner } from '#domain/schemas/filing' */

const keyOf = (/** @type {ListedOwner} */ { lotNumbers }) => lotNumbers[0];

/** @param {ListedOwner} owner */
function renderOwner({ name, people, address, lotNumbers }) {
  const lines = [
    i18next.t('filing.ownerList.lots', { count: lotNumbers.length, numbers: lotNumbers.join(', ') }),
    ...people.map((person) => `${person.name} (${i18next.t(`owners.capacities.${person.capacity}`)})`),
    address.join(', ') || i18next.t('filing.ownerList.noAddress'),
  ];
  return <Row title={name || i18next.t('filing.ownerList.unknown')} detail={lines.join('\n')} />;
}

/** @param {import('#src/utils/navigation').PageProps<'OwnerList'>} props */
export default function OwnerListPage({ route }) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const query = useGetOwnerListInfiniteQuery(buildingId);
  const buildingName = useGetStandingQuery(buildingId).currentData?.items[0]?.buildingName;
  const title = headingName('ownerList');
  const path = `/buildings/${encodeURIComponent(buildingId)}/owner-list.csv`;
  return (
    <Screen
      title={title}
      subtitle={buildingName}
      scrolls={false}
      action={
        query.currentData && (
          <DownloadButton label={t('filing.ownerList.download')} path={path} fileName={`${title}.csv`} />
        )
      }
    >
      <PagedList
        query={query}
        keyOf={keyOf}
        renderItem={renderOwner}
        header={<Note text={t('filing.ownerList.private')} />}
        empty={<EmptyState icon={Users} title={t('filing.ownerList.empty')} />}
      />
    </Screen>
  );
}
