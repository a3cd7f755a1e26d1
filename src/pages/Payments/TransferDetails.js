import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { payeeName } from '#domain/accounting/calls';
import { drawTransferQr } from '#domain/accounting/transferQr';
import { CopyButton } from '#src/components/basics/CopyButton';
import { Fact } from '#src/components/basics/Fact';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { space } from '#src/components/theme';
import { formatMoney } from '#src/utils/format';

const QR_WIDTH = 200;

/** Black on white in either theme, since not every reader takes the reverse. @param {import('#domain/accounting/transferQr').Transfer} props */
function TransferQr({ accountHolder, iban, reference, amountCents }) {
  const { t } = useTranslation();
  const qr = useMemo(
    () => drawTransferQr({ accountHolder, iban, reference, amountCents }),
    [accountHolder, iban, reference, amountCents],
  );
  if (!qr) return null;
  return (
    <View style={styles.qr}>
      <View accessible role="img" aria-label={t('payments.transfer.qr')}>
        <Svg width={QR_WIDTH} height={QR_WIDTH} viewBox={`0 0 ${qr.side} ${qr.side}`}>
          <Rect width={qr.side} height={qr.side} fill="white" />
          <Path d={qr.path} fill="black" />
        </Svg>
      </View>
      <Text variant="detail" color="secondary" align="center">
        {t('payments.transfer.scan')}
      </Text>
    </View>
  );
}

/**
 * @param {object} props
 * @param {Pick<import('#domain/schemas/money/calls').Balance, 'buildingName' | 'accountHolder' | 'iban'>} props.payee
 * @param {string} props.reference
 * @param {number} props.amountCents
 */
export function TransferDetails({ payee: { buildingName, accountHolder, iban }, reference, amountCents }) {
  const { t } = useTranslation();
  return (
    <Section title={t('payments.transfer.title')}>
      <Fact
        label={t(accountHolder ? 'payments.transfer.holder' : 'payments.transfer.payee')}
        value={accountHolder ?? payeeName(buildingName)}
        action={!!accountHolder && <CopyButton label={t('payments.transfer.copyHolder')} text={accountHolder} />}
      />
      <Fact
        label={t('payments.transfer.iban')}
        value={iban ? iban.replace(/.{4}(?=.)/g, '$& ') : t('payments.transfer.askIban')}
        action={!!iban && <CopyButton label={t('payments.transfer.copyIban')} text={iban} />}
      />
      <Fact
        label={t('payments.transfer.reference')}
        value={reference}
        action={<CopyButton label={t('payments.transfer.copyReference')} text={reference} />}
      />
      <Fact label={t('payments.transfer.amount')} value={formatMoney(amountCents)} />
      <TransferQr {...{ accountHolder, iban, reference, amountCents }} />
    </Section>
  );
}

const styles = StyleSheet.create({ qr: { alignItems: 'center', gap: space.s, paddingTop: space.l } });
