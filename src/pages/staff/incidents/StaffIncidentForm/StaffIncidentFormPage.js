import { useTranslation } from 'react-i18next';
import { enteredIncidentRules } from '#domain/incidents';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { LotField } from '#src/components/buildings/LotField';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { Form } from '#src/components/form/Form';
import { useCreation } from '#src/components/form/useCreation';
import { useFormValue } from '#src/components/form/useFormField';
import { CategoryFields } from '#src/components/incidents/CategoryFields';
import { EntryFields } from '#src/components/incidents/EntryFields';
import { Screen } from '#src/components/page/Screen';
import { useEnterIncidentMutation } from '#src/redux/incidents/staffIncidents';
import { formatPlace } from '#src/utils/formatPlace';
import { useExits } from '#src/utils/navigation';

/** @typedef {import('#domain/schemas/incidents').NewIncident & { place: string }} Values */

/** @param {Values} values */
const toReport = ({ place, lotId, buildingId, ...report }) => ({
  ...report,
  ...(place === 'lot' ? { lotId } : { buildingId }),
});

/** @param {Values} values */
function validate(values) {
  const { buildingId, ...errors } = checkFields(toReport(values), enteredIncidentRules) ?? {};
  return buildingId ? { ...errors, [values.place === 'lot' ? 'lotId' : 'buildingId']: buildingId } : errors;
}

function Fields() {
  const { t } = useTranslation();
  const place = useFormValue('place');
  return (
    <>
      <ChoiceField
        name="place"
        label={t('incidents.entry.place')}
        options={['common', 'lot'].map((value) => ({ value, label: t(`incidents.entry.places.${value}`) }))}
      />
      {place === 'lot' ? <LotField name="lotId" /> : <BuildingField name="buildingId" />}
      <CategoryFields />
      <EntryFields isOfLot={place === 'lot'} />
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffIncidentForm'>} props */
export default function StaffIncidentFormPage({ route: { params } }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const [enter] = useEnterIncidentMutation();
  const { id, describeSaved } = useCreation((saved) => ({
    summary: `${formatPlace(saved)} · ${saved.description}`,
    advice: t('incidents.entry.alreadySaved'),
    page: ['Incident', { incidentId: saved.id }],
  }));
  const { lotId, buildingId } = params;

  return (
    <Screen title={t('incidents.entry.title')}>
      <Form
        initialValues={
          /** @type {Partial<Values>} */ ({ place: lotId ? 'lot' : 'common', lotId, buildingId, urgency: 'normal' })
        }
        validate={validate}
        describeSaved={describeSaved}
        submitLabel={t('incidents.entry.submit')}
        onSubmit={async (values) => {
          await enter({ ...toReport(values), id }).unwrap();
          showToast(t('incidents.entry.done'));
          replacePage('Incident', { incidentId: id });
        }}
      >
        <Fields />
      </Form>
    </Screen>
  );
}
