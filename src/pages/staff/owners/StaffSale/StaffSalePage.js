import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { saleRules } from '#domain/sales';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffLotQuery, useRecordSaleMutation } from '#src/redux/buildings/buildings';
import { formatDate, formatLot } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';
import { SalePreview } from './SalePreview';

/** @import { NewSale } from '#domain/schemas/sales' */

/** @param {{ lot: import('#domain/schemas/buildings').StaffLot }} props */
function SaleForm({ lot }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const { id, describeSaved } = useCreation((sold) => ({
    summary: t('conflicts.sale', { name: sold.ownerName, date: formatDate(sold.ownedSince) }),
    advice: t('conflicts.advice.sale'),
    page: ['StaffLot', { lotId: sold.id }],
  }));
  // Even after a refusal: sent again, this form would have the buyer sell to themselves.
  const [seen] = useState({ holdingId: lot.holdingId });
  const [ownedSince] = useState(lot.ownedSince);
  const [today] = useState(() => parisDateOf(new Date()));
  const [recordSale] = useRecordSaleMutation();
  const submit = async (/** @type {NewSale} */ values) => {
    await recordSale({ ...values, id, seen, lotId: lot.id }).unwrap();
    showToast(t('staff.sale.done'));
    goBack();
  };

  return (
    <Form
      initialValues={{ saleDate: today }}
      validate={(values) => checkFields(values, saleRules({ today, ownedSince }))}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t('staff.sale.submit')}
      isDestructive
    >
      <Fact label={t('staff.sale.seller')} value={ownerOf(lot)} />
      <DateField name="saleDate" label={t('staff.sale.date')} />
      <TextField name="ownerName" kind="name" label={t('staff.sale.buyer')} />
      <TextField name="email" kind="email" label={t('staff.sale.email')} hint={t('staff.sale.emailHint')} isOptional />
      <SalePreview lotId={lot.id} />
      <Banner tone="waiting" title={t('staff.sale.final')} message={t('staff.sale.consequences')} />
    </Form>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffSale'>} props */
export default function StaffSalePage({ route }) {
  const { t } = useTranslation();
  const query = useGetStaffLotQuery(route.params.lotId);
  const loaded = query.currentData;
  return (
    <Screen title={t('staff.sale.title')} subtitle={loaded && `${formatLot(loaded)} · ${loaded.buildingName}`}>
      <QueryState query={query}>{(lot) => <SaleForm lot={lot} />}</QueryState>
    </Screen>
  );
}
