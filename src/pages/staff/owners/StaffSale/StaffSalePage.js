import max from 'lodash/max';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parisDateOf } from '#domain/dates';
import { saleRules } from '#domain/property/sales';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { showToast } from '#src/components/basics/Toast';
import { DateField } from '#src/components/form/DateField';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { useFormField } from '#src/components/form/useFormField';
import { Labelled } from '#src/components/inputs/Labelled';
import { Toggle } from '#src/components/inputs/Toggle';
import { nameOf } from '#src/components/owners/ownerLabels';
import { receiverFieldRules, ReceiverFields, receiverOf } from '#src/components/owners/ReceiverFields';
import { ReviewedForm } from '#src/components/owners/ReviewedForm';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { usePreviewSaleMutation, useRecordSaleMutation } from '#src/redux/buildings/ownership';
import { formatDate, formatLot } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';
import { SaleSummary } from './SaleSummary';

/** @import { StaffOwner } from '#domain/schemas/owners/ownerRecord' */
/** @import { ReceiverValues } from '#src/components/owners/ReceiverFields' */

/** @typedef {ReceiverValues & { lotIds: string[], saleDate: string, email?: string }} Values */

/** @param {{ lots: StaffOwner['lots'] }} props */
function SoldLotsField({ lots }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField('lotIds');
  return (
    <Labelled label={t('ownership.sale.lots')} error={error}>
      <View>
        {lots.map((lot) => (
          <Toggle
            key={lot.id}
            role="checkbox"
            label={formatLot(lot)}
            value={value.includes(lot.id)}
            onChange={() => onChange(xor(value, [lot.id]))}
          />
        ))}
      </View>
    </Labelled>
  );
}

/** @param {{ seller: StaffOwner, lotId?: string }} props */
function SaleForm({ seller, lotId }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const { id, describeSaved } = useCreation((sale) => ({
    summary: t('conflicts.sale', { name: sale.buyerName, date: formatDate(sale.saleDate) }),
    advice: t('conflicts.advice.sale'),
    page: ['StaffOwner', { ownerAccountId: sale.sellerId }],
  }));
  // As they were, so that a lot which a colleague has just sold can still be unticked.
  const [lots] = useState(() => seller.lots.filter(({ soldOn }) => !soldOn));
  const [today] = useState(() => parisDateOf(new Date()));
  const [preview] = usePreviewSaleMutation();
  const [recordSale] = useRecordSaleMutation();
  const lotIds = lots.map((lot) => lot.id).filter((one) => !lotId || one === lotId);

  function validate(/** @type {Values} */ values) {
    const sold = lots.filter((lot) => values.lotIds.includes(lot.id));
    const ownedSince = max(sold.map((lot) => lot.ownedSince)) ?? null;
    return checkFields(values, { ...saleRules({ today, ownedSince }), ...receiverFieldRules(values) });
  }
  function draftOf(/** @type {Values} */ values) {
    const { saleDate, email } = values;
    return { ...receiverOf(values), lotIds: values.lotIds, saleDate, email, sellerId: seller.id };
  }

  return (
    <ReviewedForm
      initialValues={/** @type {Values} */ ({ lotIds, saleDate: today, receiver: 'new' })}
      validate={validate}
      preview={(values) => preview(draftOf(values)).unwrap()}
      renderSummary={(summary) => <SaleSummary summary={summary} />}
      footer={<Banner message={t('ownership.sale.consequences')} />}
      confirmLabel={t('ownership.sale.submit')}
      describeSaved={describeSaved}
      onConfirm={async (values, seen) => {
        await recordSale({ ...draftOf(values), id, seen }).unwrap();
        showToast(t('ownership.sale.done'));
        goBack();
      }}
    >
      <Fact label={t('ownership.sale.seller')} value={nameOf(seller)} />
      <SoldLotsField lots={lots} />
      <DateField name="saleDate" label={t('ownership.sale.date')} />
      <ReceiverFields
        buildingId={seller.buildingId}
        giverId={seller.id}
        label={t('ownership.sale.buyer')}
        nameLabel={t('ownership.sale.name')}
      />
      <TextField
        name="email"
        kind="email"
        label={t('ownership.sale.email')}
        hint={t('ownership.sale.emailHint')}
        isOptional
      />
    </ReviewedForm>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffSale'>} props */
export default function StaffSalePage({ route }) {
  const { t } = useTranslation();
  const { ownerAccountId, lotId } = route.params;
  const query = useGetStaffOwnerQuery(ownerAccountId);
  return (
    <Screen title={t('ownership.sale.title')} subtitle={query.currentData?.buildingName}>
      <QueryState query={query}>{(seller) => <SaleForm seller={seller} lotId={lotId} />}</QueryState>
    </Screen>
  );
}
