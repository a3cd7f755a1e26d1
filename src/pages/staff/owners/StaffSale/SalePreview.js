import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '#domain/dates';
import { Banner } from '#src/components/basics/Banner';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { useFormValue } from '#src/components/form/useFormField';
import { QueryState } from '#src/components/page/QueryState';
import { useGetSalePreviewQuery } from '#src/redux/buildings/buildings';
import { formatDate, formatMoney } from '#src/utils/format';

/** @param {{ calls: import('#domain/schemas/sales').SalePreview['passing'], totalCents: number }} props */
function Calls({ calls, totalCents }) {
  const { t } = useTranslation();
  return (
    <>
      {calls.map(({ id, label, dueDate, amountCents }) => (
        <Row
          key={id}
          title={label}
          detail={t('staff.terms.dueOn', { date: formatDate(dueDate) })}
          value={formatMoney(amountCents)}
        />
      ))}
      {calls.length > 1 && <Row title={t('staff.terms.total')} value={formatMoney(totalCents)} />}
    </>
  );
}

/**
 * What would pass to the buyer on the date in the form.
 * @param {{ lotId: string }} props
 */
export function SalePreview({ lotId }) {
  const { t } = useTranslation();
  const saleDate = useFormValue('saleDate');
  const query = useGetSalePreviewQuery(isCalendarDate(saleDate) ? { lotId, saleDate } : skipToken);
  if (query.isUninitialized) return null;
  return (
    <QueryState query={query}>
      {({ passing, passingCents, staying, stayingCents, tenants, isProcessing }) => (
        <>
          {isProcessing && <Banner tone="danger" message={t('staff.sale.processing')} />}
          <Section title={t('staff.sale.passing')}>
            {passing.length + tenants.length === 0 && <Note text={t('staff.sale.nothingPasses')} />}
            <Calls calls={passing} totalCents={passingCents} />
            {tenants.map(({ id, firstName, lastName }) => (
              <Row key={id} title={`${firstName} ${lastName}`} detail={t('staff.sale.tenant')} />
            ))}
          </Section>
          <Section title={t('staff.sale.staying')}>
            {staying.length === 0 && <Note text={t('staff.sale.nothingStays')} />}
            <Calls calls={staying} totalCents={stayingCents} />
          </Section>
        </>
      )}
    </QueryState>
  );
}
