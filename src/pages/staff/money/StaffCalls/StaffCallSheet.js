import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnpaid } from '#domain/calls';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Row } from '#src/components/basics/Row';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { CallBreakdown, CallHeading } from '#src/components/money/CallDetails';
import { StaleNotice } from '#src/components/page/QueryState';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { Sheet } from '#src/components/sheets/Sheet';
import { useGetCallQuery, useWithdrawCallMutation } from '#src/redux/money/calls';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Call } from '#domain/schemas/calls' */

/** @param {{ known: Call, onRecord: (call: Call) => void, onWithdrawn: (call: Call) => void, onClose: () => void }} props */
export function StaffCallSheet({ known, onRecord, onWithdrawn, onClose }) {
  const { t } = useTranslation();
  const query = useGetCallQuery(known.id);
  const call = query.currentData ?? known;
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const [withdrawCall] = useWithdrawCallMutation();
  const { withdrawal, paymentId } = call;
  const closeThen = (/** @type {() => void} */ act) => () => {
    onClose();
    act();
  };

  /** @param {{ reason: string }} values */
  async function withdraw({ reason }) {
    onWithdrawn(await withdrawCall({ id: call.id, reason }).unwrap());
    showToast(t('moneyIn.withdraw.done', { count: 1 }));
  }

  if (isWithdrawing) {
    return (
      <ReasonSheet
        title={t('moneyIn.withdraw.title')}
        message={t('moneyIn.withdraw.message', { owner: ownerOf(call), amount: formatMoney(call.amountCents) })}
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
        {lotId && <Row title={t('moneyIn.seeLot')} onPress={closeThen(() => openPage('StaffLot', { lotId }))} />}
      </View>
      {isUnpaid(call.status) && <Button label={t('moneyIn.record.open')} onPress={closeThen(() => onRecord(call))} />}
      {!!paymentId && (
        <Button label={t('moneyIn.seePayment')} onPress={closeThen(() => openPage('Receipt', { paymentId }))} />
      )}
      <CallBreakdown call={call} />
      {isUnpaid(call.status) && (
        <Button variant="quietDanger" label={t('moneyIn.withdraw.open')} onPress={() => setIsWithdrawing(true)} />
      )}
    </Sheet>
  );
}
