import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { itemsOf } from '#src/components/lists/PagedList';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { labelOfNotice } from '#src/components/money/noticeFile';
import { NoticePile } from '#src/components/money/NoticePile';
import { Screen } from '#src/components/page/Screen';
import { useGetNoticesInfiniteQuery } from '#src/redux/money/notices';
import { formatMoney } from '#src/utils/format';
import { badgeOf, describeDelivery } from './delivery';
import { NoticeSheet } from './NoticeSheet';

/** @import { Notice } from '#domain/schemas/money/notices' */

/** @param {Notice} notice */
const subjectOf = (notice) => `${labelOfNotice(notice)} · ${notice.buildingName}`;

/**
 * The notices of a batch or of an owner. With neither, the firm's pile to post.
 * @param {import('#src/utils/navigation').PageProps<'StaffNotices'>} props
 */
export default function StaffNoticesPage({ route }) {
  const { t } = useTranslation();
  const { batchId, ownerAccountId } = route.params;
  const isPile = !batchId && !ownerAccountId;
  const scope = useScope();
  const query = useGetNoticesInfiniteQuery(isPile ? { status: 'toPost', scope } : { batchId, ownerAccountId });
  const [opened, setOpened] = useState(/** @type {Notice | null} */ (null));
  const nameOf = (/** @type {Notice} */ notice) => notice.ownerName || t('notices.unknownOwner');
  const [first] = itemsOf(query.currentData);
  const subject = isPile ? 'pile' : 'sent';

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t(`notices.${subject}.title`)}
      subtitle={batchId && first ? subjectOf(first) : undefined}
    >
      <Table
        query={query}
        header={
          !ownerAccountId && (
            <>
              {isPile && <ScopeChoice />}
              <NoticePile batchId={batchId} />
            </>
          )
        }
        empty={
          <EmptyState
            icon={Mail}
            title={t(`notices.${subject}.emptyTitle`)}
            message={t(`notices.${subject}.emptyMessage`)}
          />
        }
        onPressRow={setOpened}
        columns={[
          { title: t('notices.owner'), flex: 2, render: nameOf },
          {
            title: t('notices.file'),
            flex: 2,
            render: (notice) => <TwoLines text={labelOfNotice(notice)} detail={notice.buildingName} />,
          },
          { title: t('notices.delivery'), flex: 2.5, render: describeDelivery },
          { title: t('notices.amount'), align: 'right', render: (notice) => formatMoney(notice.amountCents) },
          {
            title: t('notices.status'),
            flex: 1.5,
            align: 'right',
            render: (notice) => <StatusBadge {...badgeOf(notice)} />,
          },
        ]}
        renderNarrow={(notice) => (
          <Row
            title={nameOf(notice)}
            detail={[!batchId && subjectOf(notice), describeDelivery(notice)].filter(Boolean).join('\n')}
            value={formatMoney(notice.amountCents)}
            badge={<StatusBadge {...badgeOf(notice)} />}
            onPress={() => setOpened(notice)}
          />
        )}
      />
      {opened && <NoticeSheet notice={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
