import { skipToken } from '@reduxjs/toolkit/query';
import { friendlyFormatIBAN } from 'ibantools';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { buildingRules } from '#domain/property/buildings';
import { CARD_PAYEES } from '#domain/property/lots';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { showToast } from '#src/components/basics/Toast';
import { TwinBanner } from '#src/components/buildings/TwinBanner';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { Toggle } from '#src/components/inputs/Toggle';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import {
  useCreateBuildingMutation,
  useGetBuildingQuery,
  useUpdateBuildingMutation,
} from '#src/redux/buildings/buildings';
import { usePortal, useUser } from '#src/redux/users/session';
import { codeOf, currentOf } from '#src/utils/errors';
import { useExits } from '#src/utils/navigation';

/** @import { BuildingDetail, NewBuilding } from '#domain/schemas/buildings' */

const validate = (/** @type {NewBuilding} */ values) => checkFields(values, buildingRules);

function CardPayeeFields() {
  const { t } = useTranslation();
  const payee = useFormValue('cardPayee');
  const isStripeOff = usePortal()?.cardPayments === null;
  const options = [...CARD_PAYEES].reverse().map((value) => ({
    value,
    label: t(`staff.building.payees.${value}`),
    detail: t(`staff.building.payeeDetails.${value}`),
  }));
  return (
    <>
      <ChoiceField
        name="cardPayee"
        label={t('staff.building.cardPayee')}
        options={options}
        hint={isStripeOff ? t('staff.building.stripeOff') : undefined}
      />
      {payee === 'connected' && (
        <TextField
          name="stripeAccountId"
          label={t('staff.building.stripeAccountId')}
          hint={t('staff.building.stripeAccountHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}

function Fields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" kind="name" label={t('staff.building.name')} />
      <TextField name="address" label={t('staff.building.address')} />
      <TextField name="managerName" kind="name" label={t('staff.building.manager')} />
      <TextField name="managerPhone" kind="phone" label={t('staff.building.managerPhone')} />
      <TextField
        name="iban"
        kind="code"
        label={t('staff.building.iban')}
        hint={t('staff.building.ibanHint')}
        isOptional
      />
      <TextField
        name="accountHolder"
        label={t('staff.building.accountHolder')}
        hint={t('staff.building.accountHolderHint')}
        autoCorrect={false}
        isOptional
      />
      <CardPayeeFields />
    </>
  );
}

/** @type {(building: BuildingDetail) => NewBuilding} */
const toValues = (building) => ({
  ...pick(building, 'name', 'address', 'managerName', 'accountHolder', 'cardPayee', 'stripeAccountId'),
  managerPhone: formatPhone(building.managerPhone),
  iban: friendlyFormatIBAN(building.iban ?? undefined),
});

/** @param {{ building?: BuildingDetail }} props */
function BuildingForm({ building }) {
  const { t } = useTranslation();
  const { goBack, replacePage } = useExits();
  const user = useUser();
  const [create] = useCreateBuildingMutation();
  const [update] = useUpdateBuildingMutation();
  const [twinId, setTwinId] = useState('');
  const [insists, setInsists] = useState(false);

  const add = (/** @type {NewBuilding} */ fields) =>
    create({ ...fields, refuseTwin: !insists })
      .unwrap()
      .catch((error) => {
        if (codeOf(error) === 'building_exists') setTwinId(Object(currentOf(error)).twinId);
        throw error;
      });
  return (
    <RecordForm
      record={building}
      initialValues={{ managerName: user.displayName, managerPhone: user.phone ? formatPhone(user.phone) : '' }}
      toValues={toValues}
      validate={validate}
      onCreate={add}
      onChange={(changes) => update(changes).unwrap()}
      onSaved={({ id }) => {
        if (!building) return replacePage('StaffBuilding', { buildingId: id });
        showToast(t('common.saved'));
        return goBack();
      }}
      submitLabel={t('common.save')}
    >
      <Fields />
      {!!twinId && (
        <>
          <TwinBanner twinId={twinId} />
          <Toggle role="checkbox" label={t('removals.twin.insist')} value={insists} onChange={setInsists} />
        </>
      )}
      {building && <Banner message={t('staff.building.payeeNotice')} />}
    </RecordForm>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffBuildingForm'>} props */
export default function StaffBuildingFormPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetBuildingQuery(buildingId ?? skipToken);
  return (
    <Screen title={t(buildingId ? 'staff.building.editTitle' : 'staff.building.newTitle')}>
      {buildingId ? (
        <QueryState query={query}>{(building) => <BuildingForm building={building} />}</QueryState>
      ) : (
        <BuildingForm />
      )}
    </Screen>
  );
}
