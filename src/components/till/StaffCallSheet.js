import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnpaid } from '#domain/accounting/calls';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Row } from '#src/components/basics/Row';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { CallBreakdown, CallHeading } from '#src/components/money/CallDetails';
import { openOwner } from '#src/components/owners/ownerLabels';
import { PendingState, StaleNotice } from '#src/components/page/QueryState';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { Sheet } from '#src/components/sheets/Sheet';
import { useGetCallQuery, useWithdrawCallMutation } from '#src/redux/money/calls';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { ReceiptSheet } from './ReceiptSheet';

/** @import { Call } from '#domain/schemas/money/calls' */

/** @param {{ callId: string, known?: Call, onClose: () => void }} props `known` is shown until the call is read again. */
export function StaffCallSheet({ callId, known, onClose }) {
  const { t } = useTranslation();
  const query = useGetCallQuery(callId);
  const call = query.currentData ?? known;
  const [step, setStep] = useState(/** @type {'read' | 'record' | 'withdraw'} */ ('read'));
  const [withdrawCall] = useWithdrawCallMutation();
  if (!call) {
    return (
      <Sheet isOpen title={t('staff.terms.call')} onClose={onClose}>
        <PendingState query={query} />
      </Sheet>
    );
  }
  const { withdrawal, paymentId, ownerAccountId } = call;
  const isPaid = call.status === 'paid';
  const closeThen = (/** @type {() => void} */ act) => () => {
    onClose();
    act();
  };

  /** @param {{ reason: string }} values */
  async function withdraw({ reason }) {
    await withdrawCall({ id: callId, reason, isPaidToo: isPaid }).unwrap();
    showToast(t('moneyIn.withdraw.done'));
  }

  if (step === 'record') return <ReceiptSheet ownerAccountId={ownerAccountId} callIds={[callId]} onClose={onClose} />;
  if (step === 'withdraw') {
    return (
      <ReasonSheet
        title={t('moneyIn.withdraw.title')}
        message={t(isPaid ? 'till.withdrawPaid' : 'moneyIn.withdraw.message', {
          owner: ownerOf(call),
          amount: formatMoney(call.amountCents),
        })}
        confirmLabel={t('moneyIn.withdraw.confirm')}
        onConfirm={withdraw}
        onClose={onClose}
      />
    );
  }

  const { lotId } = call;
  return (
    <Sheet isOpen title={call.label} onClose={onClose}>
      <StaleNotice query={query} />
      <CallHeading call={call} />
      <View>
        <Fact label={t('staff.terms.owner')} value={ownerOf(call)} />
        <Fact label={t('payments.transfer.reference')} value={call.reference} />
        {withdrawal && (
          <Fact
            label={t('moneyIn.withdraw.by')}
            value={t('moneyIn.byOn', { name: withdrawal.by ?? '—', date: formatDate(withdrawal.at) })}
          />
        )}
        {!!withdrawal?.reason && <Fact label={t('moneyIn.reason')} value={withdrawal.reason} />}
        <Row title={t('till.seeAccount')} onPress={closeThen(() => openOwner(ownerAccountId))} />
        {lotId && <Row title={t('moneyIn.seeLot')} onPress={closeThen(() => openPage('StaffLot', { lotId }))} />}
      </View>
      {isUnpaid(call.status) && <Button label={t('till.record.open')} onPress={() => setStep('record')} />}
      {!!paymentId && (
        <Button label={t('moneyIn.seePayment')} onPress={closeThen(() => openPage('Receipt', { paymentId }))} />
      )}
      <CallBreakdown call={call} />
      {!withdrawal && (
        <Button variant="quietDanger" label={t('moneyIn.withdraw.open')} onPress={() => setStep('withdraw')} />
      )}
    </Sheet>
  );
}
