import { useTranslation } from 'react-i18next';
import { Plate } from '#src/components/basics/Plate';
import { formatMoney } from '#src/utils/format';

/**
 * Where an owner's account stands, for staff.
 * @param {{ owner: import('#domain/schemas/owners/owners').AccountFigures, title?: string, note?: string | false,
 *   children: import('react').ReactNode }} props
 */
export function OwnerPlate({ owner: { dueNowCents, creditCents, balanceCents }, title, note, children }) {
  const { t } = useTranslation();
  const isInCredit = dueNowCents === 0 && balanceCents < 0;
  const details = [
    note,
    !isInCredit && creditCents > 0 && t('till.balance.credit', { amount: formatMoney(creditCents) }),
    balanceCents > dueNowCents && t('till.balance.withLater', { amount: formatMoney(balanceCents) }),
  ];
  return (
    <Plate
      overline={t(isInCredit ? 'till.balance.inCredit' : 'till.balance.dueNow')}
      amount={formatMoney(isInCredit ? -balanceCents : dueNowCents)}
      title={title}
      detail={details.filter(Boolean).join('\n')}
    >
      {children}
    </Plate>
  );
}
