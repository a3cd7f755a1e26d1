import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { tenantRules } from '#domain/property/tenants';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { DateField } from '#src/components/form/DateField';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useMyLots } from '#src/redux/home';
import { useAddTenantMutation, useChangeTenantMutation, useTenant } from '#src/redux/tenants';
import { formatLotInBuilding } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';

/** @import { Tenant, TenantFields } from '#domain/schemas/tenants' */

/** @type {(tenant: Tenant) => TenantFields} */
const toValues = ({ firstName, lastName, phone, email, leaseStart, leaseEnd, note }) => ({
  firstName,
  lastName,
  phone: phone && formatPhone(phone),
  email,
  leaseStart,
  leaseEnd,
  note,
});

/** @param {{ lotId: string, tenant?: Tenant, onSaved: () => void }} props */
function TenantForm({ lotId, tenant, onSaved }) {
  const { t } = useTranslation();
  const [addTenant] = useAddTenantMutation();
  const [changeTenant] = useChangeTenantMutation();

  return (
    <RecordForm
      record={tenant}
      toValues={toValues}
      validate={(values) => checkFields(values, tenantRules)}
      onCreate={(fields) => addTenant({ ...fields, lotId }).unwrap()}
      onChange={(changes) => changeTenant(changes).unwrap()}
      onSaved={() => {
        showToast(t(tenant ? 'common.saved' : 'tenants.added'));
        onSaved();
      }}
      submitLabel={t('common.save')}
    >
      <TextField name="firstName" kind="name" label={t('tenants.firstName')} />
      <TextField name="lastName" kind="name" label={t('tenants.lastName')} />
      <TextField name="phone" kind="phone" label={t('tenants.phone')} hint={t('tenants.phoneHint')} />
      <TextField name="email" kind="email" label={t('tenants.email')} />
      <DateField name="leaseStart" label={t('tenants.leaseStart')} />
      <DateField name="leaseEnd" isOptional label={t('tenants.leaseEnd')} />
      <TextField
        name="note"
        isOptional
        multiline
        limit={tenantRules.note.length?.maximum}
        label={t('tenants.note')}
        hint={t('tenants.noteHint')}
      />
    </RecordForm>
  );
}

/** @param {{ tenantId: string, lotId: string, onSaved: () => void }} props */
function ExistingTenantForm({ tenantId, ...props }) {
  return <QueryState query={useTenant(tenantId)}>{(tenant) => <TenantForm {...props} tenant={tenant} />}</QueryState>;
}

/** @param {import('#src/utils/navigation').PageProps<'TenantForm'>} props */
export default function TenantFormPage({ route }) {
  const { lotId, tenantId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const lot = useMyLots().find(({ id }) => id === lotId);
  const props = { lotId, onSaved: () => popTo('Tenants', { lotId }) };
  return (
    <Screen title={t(tenantId ? 'tenants.edit' : 'tenants.add')} subtitle={lot && formatLotInBuilding(lot)}>
      {tenantId ? <ExistingTenantForm {...props} tenantId={tenantId} /> : <TenantForm {...props} />}
    </Screen>
  );
}
