import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { SwitchField } from '#src/components/form/SwitchField';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { useReversePaymentMutation } from '#src/redux/money/payments';
import { formatMoney } from '#src/utils/format';

/** @param {{ receipt: import('#domain/schemas/payments').Receipt }} props */
export function ReverseButton({ receipt: { payment, totalCents } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [reverse] = useReversePaymentMutation();
  const thisCall = [payment.label, t('lots.number', { number: payment.lotNumber }), formatMoney(payment.amountCents)];

  return (
    <>
      <Button variant="quietDanger" icon={Undo2} label={t('moneyIn.reverse.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('moneyIn.reverse.title')}
          message={t(payment.method === 'card' ? 'moneyIn.reverse.cardMessage' : 'moneyIn.reverse.message')}
          confirmLabel={t('moneyIn.reverse.confirm')}
          onConfirm={({ reason, isThisCallOnly }) =>
            reverse({ id: payment.id, reason, isThisCallOnly: !!isThisCallOnly }).unwrap()
          }
          onClose={() => setIsOpen(false)}
        >
          {totalCents > payment.amountCents && (
            <SwitchField
              name="isThisCallOnly"
              label={t('moneyIn.reverse.thisCallOnly')}
              detail={thisCall.join(' · ')}
            />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
