import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { SaleTerms } from '#src/components/owners/SaleTerms';
import { CallLines } from '#src/components/owners/SummaryForm';

/** @param {{ summary: import('#domain/schemas/owners/sales').SaleSummary }} props */
export function SaleSummary({ summary }) {
  const { t } = useTranslation();
  const { passing, staying, tenants, isProcessing } = summary;
  return (
    <>
      {isProcessing && <Banner tone="danger" message={t('ownership.processing')} />}
      <SaleTerms sale={summary} />
      <Section title={t('ownership.sale.passing')}>
        {passing.length + tenants.length === 0 && <Note text={t('ownership.sale.nothingPasses')} />}
        <CallLines calls={passing} />
        {tenants.map(({ id, firstName, lastName }) => (
          <Row key={id} title={`${firstName} ${lastName}`} detail={t('ownership.sale.tenant')} />
        ))}
      </Section>
      <Section title={t('ownership.sale.staying')}>
        {staying.length === 0 && <Note text={t('ownership.sale.nothingStays')} />}
        <CallLines calls={staying} />
      </Section>
    </>
  );
}
