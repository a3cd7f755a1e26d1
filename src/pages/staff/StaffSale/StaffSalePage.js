import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '../../../../domain/dates';
import { saleRules } from '../../../../domain/sales';
import { checkFields } from '../../../../domain/validation';
import { Banner } from '../../../components/Banner';
import { Fact } from '../../../components/Fact';
import { DateField } from '../../../components/form/DateField';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { ownerOf } from '../../../components/LotRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useGetStaffLotQuery, useRecordSaleMutation } from '../../../redux/buildings';
import { formatLot } from '../../../utils/format';
import { newId } from '../../../utils/ids';
import { useExits } from '../../../utils/navigation';
import { SalePreview } from './SalePreview';

/** @import { NewSale } from '../../../../domain/schemas/sales' */

/** @param {{ lot: import('../../../../domain/schemas/buildings').StaffLot }} props */
function SaleForm({ lot }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const [id] = useState(newId);
  const [today] = useState(() => parisDateOf(new Date()));
  const [recordSale] = useRecordSaleMutation();
  const submit = async (/** @type {NewSale} */ values) => {
    await recordSale({ ...values, id, lotId: lot.id }).unwrap();
    showToast(t('desk.sale.done'));
    goBack();
  };

  return (
    <Form
      initialValues={{ saleDate: today }}
      validate={(values) => checkFields(values, saleRules({ today, ownedSince: lot.ownedSince }))}
      onSubmit={submit}
      submitLabel={t('desk.sale.submit')}
      isDestructive
    >
      <Fact label={t('desk.sale.seller')} value={ownerOf(lot)} />
      <DateField name="saleDate" label={t('desk.sale.date')} />
      <TextField name="ownerName" kind="name" label={t('desk.sale.buyer')} />
      <TextField name="email" kind="email" label={t('desk.sale.email')} hint={t('desk.sale.emailHint')} isOptional />
      <SalePreview lotId={lot.id} />
      <Banner tone="waiting" title={t('desk.sale.final')} message={t('desk.sale.consequences')} />
    </Form>
  );
}

/** @param {import('../../../utils/navigation').PageProps<{ lotId: string }>} props */
export default function StaffSalePage({ route }) {
  const { t } = useTranslation();
  const query = useGetStaffLotQuery(route.params.lotId);
  const loaded = query.currentData;
  return (
    <Screen title={t('desk.sale.title')} subtitle={loaded && `${formatLot(loaded)} · ${loaded.buildingName}`}>
      <QueryState query={query}>{(lot) => <SaleForm lot={lot} />}</QueryState>
    </Screen>
  );
}
