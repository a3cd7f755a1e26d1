import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { totalOf } from '#domain/accounting/calls';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { SwitchField } from '#src/components/form/SwitchField';
import { useFormValue } from '#src/components/form/useFormField';
import { PendingState } from '#src/components/page/QueryState';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { CallLines } from '#src/components/till/CallLines';
import { useReversePaymentMutation } from '#src/redux/money/payments';
import { usePreviewReversalQuery } from '#src/redux/money/till';
import { formatMoney } from '#src/utils/format';

/** @typedef {{ receipt: import('#domain/schemas/money/payments').Receipt }} ReceiptProps */

/** What the reversal would make due again. @param {ReceiptProps} props */
function Reopened({ receipt: { payment, lines } }) {
  const { t } = useTranslation();
  const isThisCallOnly = !!useFormValue('isThisCallOnly');
  const query = usePreviewReversalQuery({ id: payment.id, isThisCallOnly });
  if (!query.currentData) return <PendingState query={query} />;
  const { reopened } = query.currentData;
  const taken = isThisCallOnly ? [payment] : lines.filter(({ status }) => status === 'succeeded');
  const refundedCents = totalOf(taken.filter(({ isRefunded }) => isRefunded));
  const isShared = totalOf(reopened) > totalOf(taken.filter(({ callId }) => reopened.some(({ id }) => id === callId)));
  const isOthers = (/** @type {string} */ accountId) => !lines.some((line) => line.ownerAccountId === accountId);
  return (
    <Banner
      tone="waiting"
      message={t(reopened.length > 0 ? 'till.reopens.title' : 'till.reopens.none', { count: reopened.length })}
    >
      <CallLines
        calls={reopened}
        remarkOn={(call) => isOthers(call.ownerAccountId) && t('till.reopens.buyer', { name: call.ownerName })}
      />
      {isShared && <Text variant="detail">{t('till.reopens.others')}</Text>}
      {refundedCents > 0 && (
        <Text variant="detail">{t('till.reopens.refunded', { amount: formatMoney(refundedCents) })}</Text>
      )}
    </Banner>
  );
}

/** @param {ReceiptProps} props */
export function ReverseButton({ receipt }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [reverse] = useReversePaymentMutation();
  const { payment, totalCents } = receipt;
  const { label, lotNumber, amountCents } = payment;
  const thisCall = [label, lotNumber && t('lots.number', { number: lotNumber }), formatMoney(amountCents)];
  const context = payment.method;

  return (
    <>
      <Button
        variant="quietDanger"
        icon={Undo2}
        label={t('moneyIn.reverse.open', { context })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          title={t('moneyIn.reverse.title', { context })}
          message={t('moneyIn.reverse.message', { context })}
          confirmLabel={t('moneyIn.reverse.confirm')}
          onConfirm={({ reason, isThisCallOnly }) =>
            reverse({ id: payment.id, reason, isThisCallOnly: !!isThisCallOnly }).unwrap()
          }
          onClose={() => setIsOpen(false)}
        >
          {!!payment.callId && totalCents > amountCents && (
            <SwitchField
              name="isThisCallOnly"
              label={t('moneyIn.reverse.thisCallOnly')}
              detail={thisCall.filter(Boolean).join(' · ')}
            />
          )}
          <Reopened receipt={receipt} />
        </ReasonSheet>
      )}
    </>
  );
}
