import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { DeclineBanner } from '#src/components/money/DeclineBanner';
import { LoadingState } from '#src/components/page/QueryState';
import { useColors } from '#src/components/theme';
import { HAS_OWN_BUTTON, prepareCardSheet } from '#src/utils/device/cardSheet';
import { formatMoney } from '#src/utils/format';

/** @import { Decline } from '#domain/schemas/money/calls' */
/** @import { CardSheet } from '#src/utils/device/cardSheet' */

/**
 * @typedef {object} CardFormProps
 * @property {import('#domain/schemas/money/payments').StartedPayment} started
 * @property {string} publishableKey
 * @property {(ending: import('./useCardPayment').Ending) => void} onEnd
 */

/** Hosts Stripe's own card fields, so that no card number passes through the app. @param {CardFormProps & { merchantName: string }} props */
export function StripeCardForm({ started, publishableKey, merchantName, onEnd }) {
  const { clientSecret, stripeAccountId, amountCents } = started;
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const host = useRef(/** @type {View | null} */ (null));
  const [sheet, setSheet] = useState(/** @type {CardSheet | null} */ (null));
  const [isBusy, setIsBusy] = useState(false);
  const [decline, setDecline] = useState(/** @type {Decline | undefined} */ (undefined));

  /** @param {CardSheet} prepared */
  async function confirm(prepared) {
    setIsBusy(true);
    setDecline(undefined);
    const outcome = await prepared.confirm().catch(() => null);
    if (outcome?.status !== 'declined') return onEnd(outcome?.status ?? 'broken');
    setDecline(outcome.decline);
    setIsBusy(false);
  }

  const prepare = useEffectEvent(() =>
    prepareCardSheet({
      publishableKey,
      clientSecret,
      stripeAccountId,
      merchantName,
      colors,
      locale: i18n.language,
      host: host.current,
    }).catch(() => onEnd('broken')),
  );
  const show = useEffectEvent((/** @type {CardSheet} */ prepared) =>
    HAS_OWN_BUTTON ? confirm(prepared) : setSheet(prepared),
  );
  useEffect(() => {
    let isShown = true;
    const preparing = prepare();
    preparing.then((prepared) => prepared && isShown && show(prepared));
    return () => {
      isShown = false;
      preparing.then((prepared) => prepared?.dispose());
    };
  }, []);

  return (
    <>
      <View ref={host} />
      <DeclineBanner decline={decline} />
      {sheet ? (
        <Button
          label={t('payments.card.confirm', { amount: formatMoney(amountCents) })}
          isBusy={isBusy}
          onPress={() => confirm(sheet)}
        />
      ) : (
        <LoadingState />
      )}
      <Text variant="detail" color="secondary" align="center">
        {t('payments.card.processor')}
      </Text>
    </>
  );
}
