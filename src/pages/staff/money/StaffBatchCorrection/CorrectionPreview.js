import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { formatOwed, lotsOf } from '#src/components/batches/previewedOwners';
import { PreviewScreen } from '#src/components/batches/PreviewScreen';
import { TwoLines } from '#src/components/lists/TwoLines';
import { useCorrectBatchMutation } from '#src/redux/money/callBatches';
import { formatDate, formatMoney } from '#src/utils/format';

/** @import { CallBatch, CorrectionPreview as Preview, NewCorrection } from '#domain/schemas/money/callBatches' */
/** @typedef {Preview['owners'][number]} Owner */

/** @param {Owner} owner */
const outcomeOf = ({ amountCents, paidCents }) => formatOwed(amountCents - paidCents);

/**
 * What a correction changes for each owner.
 * @param {import('#src/components/batches/PreviewedForm').Step & { batch: CallBatch, draft: NewCorrection, preview: Preview }} props
 */
export function CorrectionPreview({ batch, draft, preview, ...step }) {
  const { t } = useTranslation();
  const [correct] = useCorrectBatchMutation();
  const { owners, totalCents, callCount: count, fingerprint } = preview;
  const paidCents = sumBy(owners, 'paidCents');
  const amountColumns = /** @type {const} */ (['beforeCents', 'amountCents', 'paidCents']).map((name) => ({
    title: t(`callBatches.correction.${name}`),
    align: /** @type {const} */ ('right'),
    render: (/** @type {Owner} */ owner) => formatMoney(owner[name]),
  }));

  return (
    <PreviewScreen
      {...step}
      title={t('callBatches.correction.previewTitle')}
      draft={{ buildingId: batch.buildingId, dueDate: draft.dueDate }}
      confirmLabel={t('callBatches.correction.confirm')}
      doneMessage={t('callBatches.correction.done')}
      onIssue={(id) => correct({ batchId: batch.id, id, ...draft, fingerprint }).unwrap()}
      items={owners}
      columns={[
        {
          title: t('staff.terms.owner'),
          flex: 2,
          render: (owner) => <TwoLines isName text={owner.name} detail={lotsOf(owner)} />,
        },
        ...amountColumns,
        { title: t('callBatches.correction.outcome'), flex: 1.5, align: 'right', render: outcomeOf },
      ]}
      renderNarrow={(owner) => (
        <Row
          title={owner.name}
          detail={[lotsOf(owner), ...amountColumns.map(({ title, render }) => `${title} ${render(owner)}`)].join('\n')}
          value={outcomeOf(owner)}
        />
      )}
    >
      <Plate
        overline={draft.label}
        amount={formatMoney(totalCents)}
        detail={`${t('callBatches.correction.insteadOf', { amount: formatMoney(sumBy(owners, 'beforeCents')) })}\n${t('callBatches.summary', { count, date: formatDate(draft.dueDate) })}`}
      />
      {paidCents > 0 && <Banner message={t('callBatches.correction.paidKept', { amount: formatMoney(paidCents) })} />}
      {!!batch.budgetId && <Banner message={t('callBatches.correction.ofBudget')} />}
    </PreviewScreen>
  );
}
