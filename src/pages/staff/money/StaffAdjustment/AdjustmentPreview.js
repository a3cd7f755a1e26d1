import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Row } from '#src/components/basics/Row';
import { AdjustmentPlate } from '#src/components/batches/AdjustmentPlate';
import { formatOwed, lotsOf } from '#src/components/batches/previewedOwners';
import { PreviewScreen } from '#src/components/batches/PreviewScreen';
import { useIssueAdjustmentMutation } from '#src/redux/money/callBatches';

/** @import { AdjustmentDraft, AdjustmentPreview as Preview } from '#domain/schemas/money/callBatches' */

/**
 * Each owner's call or credit.
 * @param {import('#src/components/batches/PreviewedForm').Step & { draft: AdjustmentDraft, preview: Preview }} props
 */
export function AdjustmentPreview({ draft, preview, ...step }) {
  const { t } = useTranslation();
  const [issue] = useIssueAdjustmentMutation();
  const { owners, totalCents, creditCents, hasTwin, fingerprint } = preview;

  return (
    <PreviewScreen
      {...step}
      title={t('callBatches.adjustment.previewTitle')}
      draft={draft}
      confirmLabel={t('callBatches.adjustment.confirm')}
      doneMessage={t('callBatches.adjustment.done')}
      onIssue={(id) => issue({ id, ...draft, fingerprint }).unwrap()}
      items={owners}
      columns={[
        { title: t('staff.terms.owner'), flex: 2, render: (owner) => owner.name },
        { title: t('staff.terms.lots'), flex: 2, render: lotsOf },
        { title: t('staff.terms.amount'), align: 'right', render: (owner) => formatOwed(owner.amountCents) },
      ]}
      renderNarrow={(owner) => <Row title={owner.name} detail={lotsOf(owner)} value={formatOwed(owner.amountCents)} />}
    >
      <AdjustmentPlate overline={draft.label} adjustment={{ ...draft, totalCents, creditCents }} />
      {hasTwin && <Banner tone="waiting" message={t('callBatches.adjustment.twin')} />}
    </PreviewScreen>
  );
}
