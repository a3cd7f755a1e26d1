import { useTranslation } from 'react-i18next';
import { figureOn } from '#domain/accounting/standing';
import { parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { FigurePlate } from '#src/components/money/FigurePlate';

/** @import { Balance } from '#domain/schemas/money/calls' */
/** @import { Bill } from './BalanceSheet' */

/**
 * It has a button only when one payment can settle its figure, since each account is paid separately.
 * @param {{ title?: string, balances: Balance[], isOneLot?: boolean, onPay: (bill: Bill) => void }} props
 */
export function DuePlate({ title, balances, isOneLot, onPay }) {
  const { t } = useTranslation();
  const figure = figureOn(balances, parisDateOf(new Date()));
  const [bill, ...others] = figure.parts;
  return (
    <FigurePlate figure={figure} title={title} isOneLot={isOneLot}>
      {bill && others.length === 0 && (
        <Button
          label={t(bill.calls.length > 1 && figure.laterCents === 0 ? 'payments.settleAll' : 'payments.settle')}
          onPress={() => onPay(bill)}
        />
      )}
    </FigurePlate>
  );
}
