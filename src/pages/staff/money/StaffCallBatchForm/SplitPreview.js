import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { LeaveGuard } from '#src/components/form/LeaveGuard';
import { Table } from '#src/components/lists/Table';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useIssueCallBatchMutation } from '#src/redux/money/callBatches';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDate, formatLot, formatMoney } from '#src/utils/format';
import { formatBatchLine } from '#src/utils/formatBatchLine';
import { useExits } from '#src/utils/navigation';

/** @import { BatchDraft, BatchPreview } from '#domain/schemas/callBatches' */
/** @typedef {BatchPreview['lots'][number]} LotDue */

/** More columns than this would not fit a desk. */
const MAX_LINES_SHOWN = 5;

/**
 * What each lot will be asked for, and the button that asks.
 * @param {ReturnType<typeof import('#src/components/form/useCreation').useCreation> & { draft: BatchDraft, preview: BatchPreview, onEdit: () => void }} props
 */
export function SplitPreview({ id, describeSaved, draft, preview, onEdit }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { currentData: building } = useGetBuildingQuery(draft.buildingId);
  const [issue, { error, isLoading }] = useIssueCallBatchMutation();
  const { lots, totalCents, callCount: count, hasTwin, fingerprint } = preview;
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
    const { data } = await issue({ id, ...draft, fingerprint });
    if (!data) return;
    isIssued.current = true;
    showToast(t('callBatches.issued'));
    replacePage('StaffCallBatch', { batchId: data.id });
  }

  const amountOf = (/** @type {LotDue} */ lot) =>
    lot.amountCents > 0 ? formatMoney(lot.amountCents) : t('callBatches.noCall');
  const lineColumns = draft.lines.map((line, index) => ({
    title: `${formatBatchLine(line)}\n${formatMoney(line.amountCents)}`,
    align: /** @type {const} */ ('right'),
    render: (/** @type {LotDue} */ lot) => formatMoney(lot.parts[index]),
  }));

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('callBatches.previewTitle')}
      subtitle={building?.name}
      action={
        <>
          <Button variant="secondary" label={t('common.edit')} onPress={onEdit} />
          <Button label={t('callBatches.issue', { count })} isBusy={isLoading} disabled={!isOnline} onPress={confirm} />
        </>
      }
    >
      <Table
        items={lots}
        header={
          <>
            <ErrorBanner error={error} describeSaved={describeSaved} />
            <OfflineNotice />
            <Plate
              overline={draft.label}
              amount={formatMoney(totalCents)}
              detail={t('callBatches.summary', { count, date: formatDate(draft.dueDate) })}
            />
            {hasTwin && <Banner tone="waiting" message={t('callBatches.twin')} />}
            {draft.dueDate < parisDateOf(new Date()) && <Banner tone="waiting" message={t('callBatches.pastDue')} />}
          </>
        }
        columns={[
          { title: t('lots.label'), flex: 1.5, render: formatLot },
          { title: t('staff.terms.owner'), flex: 2, render: ownerOf },
          ...(lineColumns.length > 1 && lineColumns.length <= MAX_LINES_SHOWN ? lineColumns : []),
          { title: t('staff.terms.total'), align: 'right', render: amountOf },
        ]}
        renderNarrow={(lot) => <Row title={formatLot(lot)} detail={ownerOf(lot)} value={amountOf(lot)} />}
      />
      <LeaveGuard wouldLoseInput={(way) => way !== 'GO_BACK' && !isIssued.current} />
    </Screen>
  );
}
