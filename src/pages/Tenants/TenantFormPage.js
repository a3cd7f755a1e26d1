import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { tenantRules } from '#domain/tenants';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { changesOf } from '#src/components/form/changesOf';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useMyLots } from '#src/redux/home';
import { useAddTenantMutation, useChangeTenantMutation, useTenant } from '#src/redux/tenants';
import { formatLotInBuilding } from '#src/utils/format';
import { newId } from '#src/utils/ids';
import { useExits } from '#src/utils/navigation';

/** @import { Tenant, TenantFields } from '#domain/schemas/tenants' */

/** @param {{ lotId: string, tenant?: Tenant, onSaved: () => void }} props */
function TenantForm({ lotId, tenant, onSaved }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [addTenant] = useAddTenantMutation();
  const [changeTenant] = useChangeTenantMutation();

  /** @type {(values: TenantFields, form: import('final-form').FormApi<TenantFields>) => Promise<void>} */
  const save = async (values, form) => {
    await (
      tenant ? changeTenant({ ...changesOf(values, form), id: tenant.id }) : addTenant({ ...values, id, lotId })
    ).unwrap();
    showToast(t(tenant ? 'common.saved' : 'tenants.added'));
    onSaved();
  };

  return (
    <Form
      initialValues={tenant && { ...tenant, phone: tenant.phone && formatPhone(tenant.phone) }}
      validate={(values) => checkFields(values, tenantRules)}
      onSubmit={save}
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
    </Form>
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
