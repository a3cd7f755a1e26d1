import { useTranslation } from 'react-i18next';
import { Fact } from '#src/components/basics/Fact';
import { Section } from '#src/components/basics/Section';
import { formatDate } from '#src/utils/format';
import { nameOf } from './ownerLabels';

/** @param {{ sale: { sellerName: string, buyerName: string, lotNumbers: string[], saleDate: string } }} props */
export function SaleTerms({ sale: { sellerName, buyerName, lotNumbers, saleDate } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('ownership.summary')}>
      <Fact label={t('ownership.sale.lots')} value={lotNumbers.join(', ')} />
      <Fact label={t('ownership.sale.seller')} value={nameOf({ name: sellerName })} />
      <Fact label={t('ownership.sale.buyer')} value={nameOf({ name: buyerName })} />
      <Fact label={t('ownership.sale.date')} value={formatDate(saleDate)} />
    </Section>
  );
}
