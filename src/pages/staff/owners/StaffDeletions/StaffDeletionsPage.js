import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETION_DAYS, DELETION_REMINDER_DAYS } from '#domain/privacy';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useIsOnline } from '#src/redux/offline/connection';
import { useCompleteDeletionMutation, useGetDeletionRequestsInfiniteQuery } from '#src/redux/users/privacy';
import { formatShortDate } from '#src/utils/format';

/** @import { DeletionRequest } from '#domain/schemas/privacy' */

/** @param {{ daysLeft: number }} props */
function Countdown({ daysLeft }) {
  const { t } = useTranslation();
  if (daysLeft < 0) return <StatusBadge tone="danger" label={t('staffDeletions.late', { count: -daysLeft })} />;
  if (daysLeft === 0) return <StatusBadge tone="danger" label={t('staffDeletions.lastDay')} />;
  const tone = daysLeft <= Math.max(...DELETION_REMINDER_DAYS) ? 'waiting' : 'neutral';
  return <StatusBadge tone={tone} label={t('staffDeletions.daysLeft', { count: daysLeft })} />;
}

export default function StaffDeletionsPage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetDeletionRequestsInfiniteQuery();
  const [completeDeletion] = useCompleteDeletionMutation();
  const [chosen, setChosen] = useState(/** @type {DeletionRequest | null} */ (null));

  const describeLots = (/** @type {DeletionRequest} */ { role, lotCount, sharedLotCount }) => {
    if (lotCount === 0) return t(role === 'staff' ? 'staffDeletions.staffAccount' : 'staffDeletions.noLots');
    const lots = t('staffDeletions.lotCount', { count: lotCount });
    return sharedLotCount > 0 ? t('staffDeletions.sharedLots', { lots, count: sharedLotCount }) : lots;
  };

  /** @type {import('#src/components/lists/Table').Column<DeletionRequest>[]} */
  const columns = [
    {
      title: t('staffDeletions.account'),
      flex: 2,
      render: ({ displayName, email }) => <TwoLines isName text={displayName} detail={email} />,
    },
    { title: t('staff.terms.lots'), flex: 1.2, render: describeLots },
    {
      title: t('staffDeletions.requestedOn'),
      flex: 1.1,
      render: (request) => formatShortDate(request.deletionRequestedAt),
    },
    { title: t('staff.terms.dueDate'), flex: 1.1, render: (request) => formatShortDate(request.dueDate) },
    { title: t('staffDeletions.timeLeft'), flex: 1.4, render: (request) => <Countdown daysLeft={request.daysLeft} /> },
  ];

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffDeletions')}
      subtitle={t('staffDeletions.subtitle', { days: DELETION_DAYS })}
    >
      <Table
        query={query}
        columns={columns}
        header={!isOnline && <OfflineNotice />}
        empty={
          <EmptyState icon={UserX} title={t('staffDeletions.emptyTitle')} message={t('staffDeletions.emptyMessage')} />
        }
        renderActions={(request) => (
          <Button
            isCompact
            variant="quietDanger"
            label={t('staffDeletions.complete')}
            spokenLabel={t('staffDeletions.completeFor', { name: request.displayName })}
            disabled={!isOnline}
            onPress={() => setChosen(request)}
          />
        )}
      />
      {chosen && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('staffDeletions.confirmTitle', { name: chosen.displayName })}
          message={t('staffDeletions.erased', { email: chosen.email })}
          confirmLabel={t('staffDeletions.confirm')}
          onConfirm={async () => {
            await completeDeletion(chosen.id).unwrap();
            showToast(t('staffDeletions.completed'));
          }}
          onClose={() => setChosen(null)}
        >
          <Text color="secondary">{t('staffDeletions.kept')}</Text>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
