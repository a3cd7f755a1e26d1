import { useTranslation } from 'react-i18next';
import { entryRules } from '#domain/incidents';
import { checkFields } from '#domain/validation';
import { Note } from '#src/components/basics/Note';
import { showToast } from '#src/components/basics/Toast';
import { RecordForm } from '#src/components/form/RecordForm';
import { CategoryFields } from '#src/components/incidents/CategoryFields';
import { EntryFields } from '#src/components/incidents/EntryFields';
import { Sheet } from '#src/components/sheets/Sheet';
import { useCorrectEntryMutation } from '#src/redux/incidents/staffIncidents';

/** @param {import('./StaffTools').SheetProps} props */
export function CorrectSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const [correct] = useCorrectEntryMutation();
  return (
    <Sheet isOpen title={t('incidents.entry.correct')} onClose={onClose}>
      <RecordForm
        record={incident}
        toValues={({ category, urgency, description, reportedBy }) => ({ category, urgency, description, reportedBy })}
        toFields={(values) => ({ ...values, reportedBy: values.reportedBy || null })}
        validate={(values) => checkFields(values, entryRules)}
        submitLabel={t('incidents.move.confirm')}
        onChange={({ id, ...changes }) => correct({ ...changes, incidentId: id }).unwrap()}
        onSaved={() => {
          showToast(t('incidents.entry.corrected'));
          onClose();
        }}
      >
        {incident.kind === 'incident' && <CategoryFields />}
        <EntryFields isOfLot={!!incident.lotId} />
        <Note text={t('incidents.entry.wrongPlace')} />
      </RecordForm>
    </Sheet>
  );
}
