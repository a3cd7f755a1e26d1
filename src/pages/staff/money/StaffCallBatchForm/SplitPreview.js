import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { PreviewScreen } from '#src/components/batches/PreviewScreen';
import { ownerOf } from '#src/components/buildings/LotRow';
import { useIssueCallBatchMutation } from '#src/redux/money/callBatches';
import { formatDate, formatLot, formatMoney } from '#src/utils/format';
import { formatBatchLine } from '#src/utils/formatBatchLine';

/** @import { BatchDraft, BatchPreview } from '#domain/schemas/money/callBatches' */
/** @typedef {BatchPreview['lots'][number]} LotDue */

/** More columns than this would not fit a desk. */
const MAX_LINES_SHOWN = 5;

/**
 * What each lot will be asked for.
 * @param {import('#src/components/batches/PreviewedForm').Step & { draft: BatchDraft, preview: BatchPreview }} props
 */
export function SplitPreview({ draft, preview, ...step }) {
  const { t } = useTranslation();
  const [issue] = useIssueCallBatchMutation();
  const { lots, totalCents, callCount: count, hasTwin, fingerprint } = preview;

  const amountOf = (/** @type {LotDue} */ lot) =>
    lot.amountCents > 0 ? formatMoney(lot.amountCents) : t('callBatches.noCall');
  const lineColumns = draft.lines.map((line, index) => ({
    title: `${formatBatchLine(line)}\n${formatMoney(line.amountCents)}`,
    align: /** @type {const} */ ('right'),
    render: (/** @type {LotDue} */ lot) => formatMoney(lot.parts[index]),
  }));

  return (
    <PreviewScreen
      {...step}
      title={t('callBatches.previewTitle')}
      draft={draft}
      confirmLabel={t('callBatches.issue', { count })}
      doneMessage={t('callBatches.issued')}
      onIssue={(id) => issue({ id, ...draft, fingerprint }).unwrap()}
      items={lots}
      columns={[
        { title: t('lots.label'), flex: 1.5, render: formatLot },
        { title: t('staff.terms.owner'), flex: 2, render: ownerOf },
        ...(lineColumns.length > 1 && lineColumns.length <= MAX_LINES_SHOWN ? lineColumns : []),
        { title: t('staff.terms.total'), align: 'right', render: amountOf },
      ]}
      renderNarrow={(lot) => <Row title={formatLot(lot)} detail={ownerOf(lot)} value={amountOf(lot)} />}
    >
      <Plate
        overline={draft.label}
        amount={formatMoney(totalCents)}
        detail={t('callBatches.summary', { count, date: formatDate(draft.dueDate) })}
      />
      {hasTwin && <Banner tone="waiting" message={t('callBatches.twin')} />}
    </PreviewScreen>
  );
}
