import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { formatMoney } from '#src/utils/format';

/** @import { Balance } from '#domain/schemas/calls' */

/**
 * What is due. It has a button only when one payment can settle it all, since each building is paid separately.
 * @param {{ title?: string, balances: Balance[], onPay: (balance: Balance) => void }} props
 */
export function DuePlate({ title, balances, onPay }) {
  const { t } = useTranslation();
  const owed = balances.filter((balance) => balance.dueCents > 0);
  const processingCents = sumBy(balances, 'processingCents');
  const detail = owed.length === 1 ? owed[0].buildingName : t('payments.inBuildings', { count: owed.length });

  return (
    <Plate
      overline={title ?? t('home.totalDue')}
      amount={formatMoney(sumBy(owed, 'dueCents'))}
      detail={owed.length > 0 ? detail : undefined}
    >
      {processingCents > 0 && (
        <Text align="center">{t('home.processing', { amount: formatMoney(processingCents) })}</Text>
      )}
      {owed.length === 1 && (
        <Button
          label={t(owed[0].payableCallIds.length > 1 ? 'payments.settleAll' : 'payments.settle')}
          onPress={() => onPay(owed[0])}
        />
      )}
    </Plate>
  );
}
