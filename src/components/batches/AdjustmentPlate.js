import { useTranslation } from 'react-i18next';
import { Plate } from '#src/components/basics/Plate';
import { formatDate, formatMoney } from '#src/utils/format';
import { formatOwed } from './previewedOwners';

/** @param {{ overline: string, adjustment: { totalCents: number, creditCents: number, dueDate: string, approvedOn: string } }} props */
export function AdjustmentPlate({ overline, adjustment: { totalCents, creditCents, dueDate, approvedOn } }) {
  const { t } = useTranslation();
  const lines = [
    totalCents > 0 &&
      t('callBatches.adjustment.called', { amount: formatMoney(totalCents), date: formatDate(dueDate) }),
    creditCents > 0 && t('callBatches.adjustment.credits', { amount: formatMoney(creditCents) }),
    t('callBatches.adjustment.owners', { date: formatDate(approvedOn) }),
  ];
  return (
    <Plate overline={overline} title={formatOwed(totalCents - creditCents)} detail={lines.filter(Boolean).join('\n')} />
  );
}
