import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '../../../../domain/dates';
import { Banner } from '../../../components/Banner';
import { useFormValue } from '../../../components/form/useFormField';
import { Note } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useGetSalePreviewQuery } from '../../../redux/buildings';
import { formatDate, formatMoney } from '../../../utils/format';

/** @param {{ calls: import('../../../../domain/schemas/sales').SalePreview['passing'], totalCents: number }} props */
function Calls({ calls, totalCents }) {
  const { t } = useTranslation();
  return (
    <>
      {calls.map(({ id, label, dueDate, amountCents }) => (
        <Row
          key={id}
          title={label}
          detail={t('desk.terms.dueOn', { date: formatDate(dueDate) })}
          value={formatMoney(amountCents)}
        />
      ))}
      {calls.length > 1 && <Row title={t('desk.terms.total')} value={formatMoney(totalCents)} />}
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
          {isProcessing && <Banner tone="danger" message={t('desk.sale.processing')} />}
          <Section title={t('desk.sale.passing')}>
            {passing.length + tenants.length === 0 && <Note text={t('desk.sale.nothingPasses')} />}
            <Calls calls={passing} totalCents={passingCents} />
            {tenants.map(({ id, firstName, lastName }) => (
              <Row key={id} title={`${firstName} ${lastName}`} detail={t('desk.sale.tenant')} />
            ))}
          </Section>
          <Section title={t('desk.sale.staying')}>
            {staying.length === 0 && <Note text={t('desk.sale.nothingStays')} />}
            <Calls calls={staying} totalCents={stayingCents} />
          </Section>
        </>
      )}
    </QueryState>
  );
}
