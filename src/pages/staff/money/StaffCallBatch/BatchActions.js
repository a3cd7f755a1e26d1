import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { SwitchField } from '#src/components/form/SwitchField';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { useCancelBatchMutation } from '#src/redux/money/callBatches';
import { formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { BatchWithdrawal, CallBatch } from '#domain/schemas/money/callBatches' */

/** @param {{ outcome: BatchWithdrawal }} props */
function Outcome({ outcome: { withdrawnCount, paidCount, freedCents } }) {
  const { t } = useTranslation();
  const amount = formatMoney(freedCents);
  const ifNoneLeft = t(freedCents > 0 ? 'callBatches.cancel.freed' : 'callBatches.cancel.nonePaid', { amount });
  return (
    <Banner
      tone={paidCount > 0 ? 'waiting' : 'success'}
      title={t('callBatches.cancel.done', { count: withdrawnCount })}
      message={paidCount > 0 ? t('callBatches.cancel.paidLeft', { count: paidCount }) : ifNoneLeft}
    />
  );
}

/**
 * Correcting and cancelling, while something of the batch stands, and afterwards what came of it.
 * @param {{ batch: CallBatch }} props
 */
export function BatchActions({ batch }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [cancelBatch, { data: outcome }] = useCancelBatchMutation();
  const { id, approvedOn, cancelledAt, paidCents, unpaidCents, creditCents } = batch;
  const stands = !cancelledAt && paidCents + unpaidCents + creditCents > 0;
  const subject = approvedOn ? 'adjustment' : 'batch';
  const isAllPaid = unpaidCents === 0;
  const amounts = { unpaid: formatMoney(unpaidCents), paid: formatMoney(paidCents) };

  return (
    <>
      {outcome && !approvedOn && <Outcome outcome={outcome} />}
      {stands && (
        <Group gap="s">
          {!approvedOn && (
            <Button
              variant="secondary"
              label={t('callBatches.correction.title')}
              onPress={() => openPage('StaffBatchCorrection', { batchId: id })}
            />
          )}
          <Button
            variant="quietDanger"
            label={t(`callBatches.cancel.${subject}.open`)}
            onPress={() => setIsOpen(true)}
          />
        </Group>
      )}
      {isOpen && (
        <ReasonSheet
          title={t(`callBatches.cancel.${subject}.title`)}
          message={t(
            isAllPaid && !approvedOn ? 'callBatches.cancel.allPaid' : `callBatches.cancel.${subject}.message`,
            amounts,
          )}
          confirmLabel={t(`callBatches.cancel.${subject}.confirm`)}
          onConfirm={({ reason, freesPaid }) => cancelBatch({ id, reason, freesPaid: freesPaid || isAllPaid }).unwrap()}
          onClose={() => setIsOpen(false)}
        >
          {!approvedOn && paidCents > 0 && !isAllPaid && (
            <SwitchField
              name="freesPaid"
              label={t('callBatches.cancel.freesPaid')}
              detail={t('callBatches.cancel.freesPaidDetail', amounts)}
            />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
