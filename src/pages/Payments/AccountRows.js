import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { figureOn, payableOf } from '#domain/accounting/standing';
import { parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { wordFigure } from '#src/components/money/FigurePlate';
import { space } from '#src/components/theme';

/** @import { Balance } from '#domain/schemas/money/calls' */
/** @import { Bill } from './BalanceSheet' */

const figureOf = (/** @type {Balance} */ account) => figureOn([account], parisDateOf(new Date()));
export const canPayAhead = (/** @type {Balance} */ account) => figureOf(account).laterCents > 0;

/**
 * One of several accounts that have something to pay.
 * @param {{ account: Balance, isNamed: boolean, onPay: (bill: Bill) => void }} props
 */
export function AccountRow({ account, isNamed, onPay }) {
  const { t } = useTranslation();
  const figure = figureOf(account);
  const { amount, detail, notes } = wordFigure(t, figure);
  const label = t('payments.settle');
  return (
    <Row
      title={account.buildingName}
      detail={[isNamed && account.ownerName, detail, ...notes].filter(Boolean).join('\n')}
      value={amount}
      actions={
        <View style={{ marginLeft: space.s }}>
          <Button
            isCompact
            variant={figure.kind === 'due' ? 'primary' : 'secondary'}
            label={label}
            spokenLabel={`${label}, ${account.buildingName}, ${amount}`}
            onPress={() => onPay(figure.parts[0])}
          />
        </View>
      }
      footer={canPayAhead(account) && <PayAhead isCompact account={account} onPay={onPay} />}
    />
  );
}

/**
 * One payment of everything, for an account with later calls.
 * @param {{ account: Balance, isCompact?: boolean, onPay: (bill: Bill) => void }} props
 */
export function PayAhead({ account, isCompact, onPay }) {
  const { t } = useTranslation();
  const label = t('payments.payAhead');
  return (
    <Button
      variant="quiet"
      isCompact={isCompact}
      label={label}
      spokenLabel={`${label}, ${account.buildingName}`}
      onPress={() => onPay({ account, calls: payableOf(account) })}
    />
  );
}
