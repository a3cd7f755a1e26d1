import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { contactRules } from '#domain/property/contactRules';
import { CONTACT_CATEGORIES } from '#domain/property/contacts';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { RecordForm } from '#src/components/form/RecordForm';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useAddContactMutation, useChangeContactMutation, useGetContactQuery } from '#src/redux/buildings/contacts';
import { useExits } from '#src/utils/navigation';

/** @import { Contact, ContactFields } from '#domain/schemas/contacts' */

/** @type {(contact: Contact) => ContactFields} */
const toValues = ({ buildingId, category, label, phone, hours }) => ({
  buildingId,
  category,
  label,
  phone: formatPhone(phone),
  hours,
});

/** @param {{ buildingId?: string, contact?: Contact, onSaved: () => void }} props */
function ContactForm({ buildingId, contact, onSaved }) {
  const { t } = useTranslation();
  const [addContact] = useAddContactMutation();
  const [changeContact] = useChangeContactMutation();

  return (
    <RecordForm
      record={contact}
      initialValues={{ buildingId }}
      toValues={toValues}
      toFields={(values) => ({ ...values, buildingId: values.buildingId || null })}
      validate={(values) => checkFields(values, contactRules)}
      onCreate={(fields) => addContact(fields).unwrap()}
      onChange={(changes) => changeContact(changes).unwrap()}
      onSaved={() => {
        showToast(t(contact ? 'common.saved' : 'contacts.staff.added'));
        onSaved();
      }}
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
    </RecordForm>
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
