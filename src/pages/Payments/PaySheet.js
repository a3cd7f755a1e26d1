import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { cardRefusal } from '#domain/accounting/payments';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { UnchargedBanner } from '#src/components/money/UnchargedBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Sheet } from '#src/components/sheets/Sheet';
import { useIsOnline } from '#src/redux/offline/connection';
import { usePortal } from '#src/redux/users/session';
import { formatMoney } from '#src/utils/format';
import { StripeCardForm } from './StripeCardForm';
import { TestCardForm } from './TestCardForm';

/** @import { CardPayment } from './useCardPayment' */

/**
 * A bottom sheet that gives way to the card sheet during a payment. Closing that one comes back to this, unless the
 * page was left.
 * @param {{ title: string, payment: CardPayment, onClose: () => void, children: import('react').ReactNode }} props
 */
export function PaySheet({ title, payment, onClose, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const portal = usePortal();
  const { started, end, isBusy } = payment;
  const closeCardSheet = () => end('closed').then(() => navigation.isFocused() || onClose());
  // The page may have been left while Pay was on its way.
  const closeIfLeft = useEffectEvent(() => navigation.isFocused() || closeCardSheet());
  useEffect(() => void (started && closeIfLeft()), [started]);

  if (!started || !portal?.cardPayments) {
    // Leaving while Pay is on its way would leave the call processing, with no card sheet.
    return (
      <Sheet isOpen title={title} onClose={() => isBusy || onClose()}>
        {payment.isChecking && <Banner tone="waiting" message={t('payments.checking')} />}
        {payment.uncharged && <UnchargedBanner {...payment.uncharged} />}
        {children}
      </Sheet>
    );
  }

  const { publishableKey, testSheetUrl } = portal.cardPayments;
  const form = { started, publishableKey, onEnd: end };
  return (
    <Sheet isOpen title={t('payments.card.title')} onClose={closeCardSheet}>
      {testSheetUrl ? (
        <TestCardForm {...form} url={testSheetUrl} />
      ) : (
        <StripeCardForm {...form} merchantName={portal.firmName} />
      )}
    </Sheet>
  );
}

/** @param {{ payment: CardPayment, amountCents: number, acceptsCards: boolean, isBlocked?: boolean }} props */
export function PayButton({ payment, amountCents, acceptsCards, isBlocked }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refusal = cardRefusal({ acceptsCards, amountCents });
  if (refusal) return <Banner message={t(`errors.${refusal}`)} />;
  return (
    <>
      <OfflineNotice />
      <Button
        icon={CreditCard}
        label={t('payments.payByCard', { amount: formatMoney(amountCents) })}
        isBusy={payment.isBusy}
        disabled={!isOnline || payment.isChecking || (isBlocked && !payment.isBusy)}
        onPress={() => payment.start(amountCents)}
      />
    </>
  );
}

/** Says why there is less to pay than was called. @param {{ calledCents: number, amountCents: number }} props */
export function CreditTaken({ calledCents, amountCents }) {
  const { t } = useTranslation();
  const amounts = { called: formatMoney(calledCents), credit: formatMoney(calledCents - amountCents) };
  return amountCents < calledCents && <Banner tone="success" message={t('figure.lessCredit', amounts)} />;
}
