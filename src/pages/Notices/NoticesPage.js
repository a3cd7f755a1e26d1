import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { PagedList } from '#src/components/lists/PagedList';
import { fileOfNotice, labelOfNotice } from '#src/components/money/noticeFile';
import { Screen } from '#src/components/page/Screen';
import { useGetNoticesInfiniteQuery } from '#src/redux/money/notices';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDate, formatMoney } from '#src/utils/format';

/** @import { Notice } from '#domain/schemas/money/notices' */

/** @param {{ notice: Notice }} props */
function NoticeRow({ notice }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openFile } = useOpenFile();
  return (
    <Row
      title={labelOfNotice(notice)}
      detail={`${notice.buildingName}\n${t('notices.mine.of', { date: formatDate(notice.createdAt) })}`}
      value={formatMoney(notice.amountCents)}
      badge={notice.isCancelled && <StatusBadge label={t('notices.statuses.withdrawn')} />}
      trailingIcon={Download}
      disabled={!isOnline}
      onPress={() => openFile(fileOfNotice(notice))}
    />
  );
}

const renderNotice = (/** @type {Notice} */ notice) => <NoticeRow notice={notice} />;

export default function NoticesPage() {
  const { t } = useTranslation();
  const query = useGetNoticesInfiniteQuery({});
  return (
    <Screen title={t('notices.mine.title')} scrolls={false}>
      <PagedList
        query={query}
        renderItem={renderNotice}
        empty={<EmptyState icon={Mail} title={t('notices.sent.emptyTitle')} message={t('notices.mine.emptyMessage')} />}
      />
    </Screen>
  );
}
