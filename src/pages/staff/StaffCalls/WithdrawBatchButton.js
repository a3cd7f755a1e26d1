import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ReasonSheet } from '../../../components/ReasonSheet';
import { useWithdrawBatchMutation } from '../../../redux/calls';

/** @param {{ batchId: string, onDone: () => void }} props */
export function WithdrawBatchButton({ batchId, onDone }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [withdrawBatch, { data: outcome }] = useWithdrawBatchMutation();

  return (
    <>
      {outcome ? (
        <View style={{ width: '100%' }}>
          <Banner
            tone={outcome.paidCount > 0 ? 'waiting' : 'success'}
            title={t('moneyIn.withdraw.done', { count: outcome.withdrawnCount })}
            message={
              outcome.paidCount > 0
                ? t('moneyIn.withdraw.paidLeft', { count: outcome.paidCount })
                : t('moneyIn.withdraw.nonePaid')
            }
          />
        </View>
      ) : (
        <Button
          isCompact
          variant="quietDanger"
          label={t('moneyIn.withdraw.openBatch')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ReasonSheet
          title={t('moneyIn.withdraw.batchTitle')}
          message={t('moneyIn.withdraw.batchMessage')}
          confirmLabel={t('moneyIn.withdraw.confirmBatch')}
          onConfirm={({ reason }) => withdrawBatch({ id: batchId, reason }).unwrap().then(onDone)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
