import { useTranslation } from 'react-i18next';
import { sharingRules } from '#domain/incidents';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { Sheet } from '#src/components/sheets/Sheet';
import {
  useAttachIncidentsMutation,
  useRetitleIncidentMutation,
  useUnshareIncidentMutation,
} from '#src/redux/incidents/staffIncidents';
import { statusOf } from '#src/utils/errors';
import { useExits } from '#src/utils/navigation';
import { Duplicates, useDuplicates } from './Duplicates';

/** @import { SheetProps } from './StaffTools' */

/** @param {SheetProps} props */
export function AttachSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const [attach] = useAttachIncidentsMutation();
  const duplicates = useDuplicates(incident);
  const { incidentIds } = duplicates;
  const count = incidentIds.length;

  async function submit() {
    await attach({ incidentId: incident.id, incidentIds }).unwrap();
    showToast(t('incidents.sharing.attached', { count }));
    onClose();
  }

  return (
    <Sheet isOpen title={t('incidents.sharing.attach')} onClose={onClose}>
      <Text>{t('incidents.sharing.attachMessage')}</Text>
      <Form
        isSubmitDisabled={count === 0}
        submitLabel={t('incidents.sharing.attachCount', { count })}
        onSubmit={submit}
      >
        <Duplicates duplicates={duplicates} />
      </Form>
    </Sheet>
  );
}

/** @param {SheetProps} props */
export function RetitleSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const [retitle] = useRetitleIncidentMutation();
  return (
    <Sheet isOpen title={t('incidents.sharing.retitle')} onClose={onClose}>
      <RecordForm
        record={/** @type {{ id: string, title: string | null }} */ (incident)}
        toValues={({ title }) => ({ title })}
        validate={(values) => checkFields(values, sharingRules)}
        submitLabel={t('incidents.move.confirm')}
        onChange={({ id, ...change }) => retitle({ title: incident.title, ...change, incidentId: id }).unwrap()}
        onSaved={onClose}
      >
        <TextField name="title" label={t('incidents.sharing.title')} hint={t('incidents.sharing.titleHint')} />
      </RecordForm>
    </Sheet>
  );
}

/** @param {SheetProps} props */
export function UnshareSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const [unshare] = useUnshareIncidentMutation();

  async function confirm() {
    const { error } = await unshare({ incidentId: incident.id });
    // Not found: a colleague, or a first attempt whose reply was lost, has done it.
    if (error && statusOf(error) !== 404) throw error;
    showToast(t('incidents.sharing.unshared'));
    popTo('StaffIncidents', {});
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('incidents.sharing.unshareTitle')}
      message={t('incidents.sharing.unshareMessage')}
      confirmLabel={t('incidents.sharing.unshareConfirm')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
