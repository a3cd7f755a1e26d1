import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { contactRules } from '#domain/contactRules';
import { CONTACT_CATEGORIES } from '#domain/contacts';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { changesOf } from '#src/components/form/changesOf';
import { Form } from '#src/components/form/Form';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useAddContactMutation, useChangeContactMutation, useGetContactQuery } from '#src/redux/buildings/contacts';
import { newId } from '#src/utils/ids';
import { useExits } from '#src/utils/navigation';

/** @import { Contact, ContactFields } from '#domain/schemas/contacts' */

/** @param {{ buildingId?: string, contact?: Contact, onSaved: () => void }} props */
function ContactForm({ buildingId, contact, onSaved }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [addContact] = useAddContactMutation();
  const [changeContact] = useChangeContactMutation();

  /** @type {(values: ContactFields, form: import('final-form').FormApi<ContactFields>) => Promise<void>} */
  const save = async (values, form) => {
    const fields = { ...values, buildingId: values.buildingId || null };
    await (
      contact ? changeContact({ ...changesOf(fields, form), id: contact.id }) : addContact({ ...fields, id })
    ).unwrap();
    showToast(t(contact ? 'common.saved' : 'contacts.staff.added'));
    onSaved();
  };

  return (
    <Form
      initialValues={contact ? { ...contact, phone: contact.displayPhone } : { buildingId }}
      validate={(values) => checkFields(values, contactRules)}
      onSubmit={save}
      submitLabel={t('common.save')}
    >
      <TextField name="label" label={t('contacts.staff.label')} hint={t('contacts.staff.labelHint')} />
      <TextField name="phone" kind="phone" label={t('contacts.staff.phone')} hint={t('contacts.staff.phoneHint')} />
      <SelectField
        name="category"
        label={t('contacts.staff.category')}
        options={CONTACT_CATEGORIES.map((value) => ({ value, label: t(`contacts.categories.${value}`) }))}
      />
      <BuildingField name="buildingId" noneLabel={t('staff.terms.allBuildings')} />
      <TextField name="hours" isOptional label={t('contacts.staff.hours')} />
    </Form>
  );
}

/** @param {{ contactId: string, onSaved: () => void }} props */
function ExistingContactForm({ contactId, onSaved }) {
  return (
    <QueryState query={useGetContactQuery(contactId)}>
      {(contact) => <ContactForm contact={contact} onSaved={onSaved} />}
    </QueryState>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffContactForm'>} props */
export default function StaffContactFormPage({ route }) {
  const { contactId, buildingId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const showList = () => popTo('StaffContacts', {}, { merge: true });
  return (
    <Screen title={t(contactId ? 'contacts.staff.edit' : 'contacts.staff.add')}>
      {contactId ? (
        <ExistingContactForm contactId={contactId} onSaved={showList} />
      ) : (
        <ContactForm buildingId={buildingId} onSaved={showList} />
      )}
    </Screen>
  );
}
