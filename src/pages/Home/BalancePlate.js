import { useTranslation } from 'react-i18next';
import { figureOn, narrowToLot } from '#domain/accounting/standing';
import { parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { FigurePlate } from '#src/components/money/FigurePlate';
import { openPage } from '#src/utils/navigation';

/** @import { Home, HomeLot } from '#domain/schemas/home' */

/** @param {{ accounts: Home['accounts'], lot: HomeLot | undefined }} props */
export function BalancePlate({ accounts, lot }) {
  const { t } = useTranslation();
  const figure = figureOn(narrowToLot(accounts, lot), parisDateOf(new Date()));
  return (
    <FigurePlate figure={figure} isOneLot={!!lot}>
      <Button
        label={t(figure.parts.length > 0 ? 'home.pay' : 'home.seePayments')}
        onPress={() => openPage('Payments', lot ? { lotId: lot.id } : {})}
      />
    </FigurePlate>
  );
}
