import FileText from 'lucide-react-native/icons/file-text';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { headingName } from '#src/components/filing/words';
import { Select } from '#src/components/inputs/Select';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { dataOf } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useMyDocuments, useShelves, yearOf } from '#src/redux/documents/browsing';
import { renderDocument } from './renderDocument';

const ALL = 'all';
const sectionOf = (/** @type {import('#domain/schemas/documents').Document} */ document) => String(yearOf(document));

/**
 * One heading by year, or else all the documents, or those of one notice, newest first.
 * @param {import('#src/utils/navigation').PageProps<'DocumentList'>} props
 */
export default function DocumentListPage({ route }) {
  const { lotId, buildingId, audience, heading, publicationId } = route.params;
  const { t } = useTranslation();
  const [year, setYear] = useState(ALL);
  const isByYear = !!heading || audience === 'owner';
  const order = isByYear ? 'datedOn' : undefined;
  const query = useMyDocuments({
    lotId,
    buildingId,
    audience,
    heading,
    publicationId,
    order,
    year: Number(year) || undefined,
  });
  const shelves = useShelves({ lotId, buildingId }).filter(
    (shelf) => (!heading || shelf.heading === heading) && (!audience || shelf.audience === audience),
  );
  const years = uniq(shelves.map((shelf) => String(shelf.year)))
    .sort()
    .reverse();
  const plainTitle = t(
    publicationId ? 'filing.newDocuments' : audience === 'owner' ? 'filing.personal.files' : 'filing.all',
  );

  return (
    <Screen title={heading ? headingName(heading) : plainTitle} scrolls={false}>
      <PagedList
        query={query}
        // The copy that is filtered offline is in the order of publication.
        items={order && orderBy(itemsOf(dataOf(query)), order, 'desc')}
        renderItem={renderDocument}
        sectionOf={isByYear ? sectionOf : undefined}
        header={
          <>
            <OfflineNotice message={t('documents.offline')} />
            {isByYear && years.length > 1 && (
              <Select
                label={t('filing.year')}
                isLabelHidden
                options={[
                  { value: ALL, label: t('filing.allYears') },
                  ...years.map((value) => ({ value, label: value })),
                ]}
                value={year}
                onChange={setYear}
              />
            )}
          </>
        }
        empty={<EmptyState icon={FileText} title={t('documents.emptyTitle')} message={t('documents.emptyMessage')} />}
      />
    </Screen>
  );
}
