import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { formatDate, formatMoney, unbroken } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @typedef {Pick<import('#domain/schemas/home').Home, 'balanceCents' | 'processingCents' | 'nextDueDate'>} Totals */

const isPast = (/** @type {string} */ date) => date < parisDateOf(new Date());

/** @param {{ totals: Totals, lotId: string | undefined }} props */
export function BalancePlate({ totals: { balanceCents, processingCents, nextDueDate }, lotId }) {
  const { t } = useTranslation();
  const isSettled = balanceCents === 0 && processingCents === 0;
  const deadline =
    nextDueDate &&
    t(isPast(nextDueDate) ? 'home.overdueSince' : 'home.dueBy', {
      date: unbroken(formatDate(nextDueDate)),
    });
  return (
    <Plate
      overline={t('home.totalDue')}
      amount={formatMoney(balanceCents)}
      detail={isSettled ? t('home.upToDate') : (deadline ?? undefined)}
    >
      {processingCents > 0 && (
        <Text variant="detail" align="center">
          {t('home.processing', { amount: formatMoney(processingCents) })}
        </Text>
      )}
      <Button
        label={t(balanceCents > 0 ? 'home.pay' : 'home.seePayments')}
        onPress={() => openPage('Payments', lotId ? { lotId } : {})}
      />
    </Plate>
  );
}
