import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { showToast } from '#src/components/basics/Toast';
import { LeaveGuard } from '#src/components/form/LeaveGuard';
import { Table } from '#src/components/lists/Table';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useIsOnline } from '#src/redux/offline/connection';
import { useExits } from '#src/utils/navigation';

/**
 * A table of what a batch will do, and the button that does it.
 * @template {{ id: string }} Item
 * @param {import('./PreviewedForm').Step & import('#src/components/lists/Table').TableProps<Item> & {
 *   title: string,
 *   draft: { buildingId: string, dueDate: string },
 *   items: Item[],
 *   confirmLabel: string,
 *   doneMessage: string,
 *   onIssue: (id: string) => Promise<{ id: string }>,
 *   children: import('react').ReactNode,
 * }} props The children head the table.
 */
export function PreviewScreen({
  id,
  describeSaved,
  onEdit,
  title,
  draft,
  confirmLabel,
  doneMessage,
  onIssue,
  children,
  ...table
}) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { currentData: building } = useGetBuildingQuery(draft.buildingId);
  const [{ isBusy, error }, setSending] = useState(/** @type {{ isBusy?: boolean, error?: unknown }} */ ({}));
  const isIssued = useRef(false);

  // Going back returns to the form, with what was typed.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        onEdit();
      }),
    [navigation, onEdit],
  );

  async function confirm() {
    setSending({ isBusy: true });
    try {
      const batch = await onIssue(id);
      isIssued.current = true;
      showToast(doneMessage);
      replacePage('StaffCallBatch', { batchId: batch.id });
      setSending({});
    } catch (failure) {
      setSending({ error: failure });
    }
  }

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={title}
      subtitle={building?.name}
      action={
        <>
          <Button variant="secondary" label={t('common.edit')} onPress={onEdit} />
          <Button label={confirmLabel} isBusy={isBusy} disabled={!isOnline} onPress={confirm} />
        </>
      }
    >
      <Table
        {...table}
        header={
          <>
            <ErrorBanner error={error} describeSaved={describeSaved} />
            <OfflineNotice />
            {children}
            {draft.dueDate < parisDateOf(new Date()) && <Banner tone="waiting" message={t('callBatches.pastDue')} />}
          </>
        }
      />
      <LeaveGuard wouldLoseInput={(way) => way !== 'GO_BACK' && !isIssued.current} />
    </Screen>
  );
}
