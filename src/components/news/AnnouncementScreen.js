import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Group } from '#src/components/basics/Group';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { announcementPath } from '#src/redux/buildings/news';
import { formatDate, formatDateTime, formatFileSize } from '#src/utils/format';
import { formatPeriod } from '#src/utils/formatPeriod';
import { isOver, placeOf } from './newsWords';

/** @import { ReactNode } from 'react' */
/** @import { Announcement } from '#domain/schemas/building/news' */

/** @param {{ announcement: Announcement }} props */
function Details({ announcement }) {
  const { t } = useTranslation();
  const { id, title, body, file, endsOn, publishedAt, correctedAt } = announcement;
  return (
    <>
      <Plate overline={placeOf(announcement)} title={title} detail={formatPeriod(announcement)} />
      {!!endsOn && isOver(announcement) && <Banner tone="neutral" message={t('news.isOver')} />}
      <Text selectable>{body}</Text>
      {file && (
        <DownloadButton
          label={`${file.fileName} (${formatFileSize(file.sizeBytes)})`}
          path={`${announcementPath(id)}/file`}
          fileName={file.fileName}
        />
      )}
      <Group gap="xs">
        <Text variant="detail" color="secondary">
          {t('news.publishedOn', { date: formatDate(publishedAt) })}
        </Text>
        {!!correctedAt && (
          <Text variant="detail" color="secondary">
            {t('news.correctedOn', { date: formatDateTime(correctedAt) })}
          </Text>
        )}
      </Group>
    </>
  );
}

/**
 * One announcement's page, for co-owners and for staff.
 * @param {object} props
 * @param {import('#src/components/page/QueryState').Query<Announcement>} props.query
 * @param {ReactNode} [props.action]
 * @param {(announcement: Announcement) => ReactNode} [props.children]
 */
export function AnnouncementScreen({ query, action, children }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('news.one')} action={action} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(announcement) => (
          <>
            <Details announcement={announcement} />
            {children?.(announcement)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
