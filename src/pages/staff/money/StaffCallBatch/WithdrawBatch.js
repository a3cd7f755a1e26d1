import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { useWithdrawBatchMutation } from '#src/redux/money/calls';
import { formatMoney } from '#src/utils/format';

/**
 * The button, while some call is unpaid, and afterwards what came of it.
 * @param {{ batch: import('#domain/schemas/callBatches').CallBatch }} props
 */
export function WithdrawBatch({ batch }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [withdrawBatch, { data: outcome }] = useWithdrawBatchMutation();

  return (
    <>
      {outcome && (
        <Banner
          tone={outcome.paidCount > 0 ? 'waiting' : 'success'}
          title={t('moneyIn.withdraw.done', { count: outcome.withdrawnCount })}
          message={
            outcome.paidCount > 0
              ? t('moneyIn.withdraw.paidLeft', { count: outcome.paidCount })
              : t('moneyIn.withdraw.nonePaid')
          }
        />
      )}
      {batch.unpaidCents > 0 && (
        <Button variant="quietDanger" label={t('moneyIn.withdraw.openBatch')} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <ReasonSheet
          title={t('moneyIn.withdraw.batchTitle')}
          message={t('moneyIn.withdraw.batchMessage', { amount: formatMoney(batch.unpaidCents) })}
          confirmLabel={t('moneyIn.withdraw.confirmBatch')}
          onConfirm={({ reason }) => withdrawBatch({ id: batch.id, reason }).unwrap()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
