import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_UPDATE_LENGTH, updateRules } from '#domain/incidents';
import { checkFields } from '#domain/validation';
import { IconButton } from '#src/components/basics/IconButton';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { Sheet } from '#src/components/sheets/Sheet';
import { useCorrectUpdateMutation, useWithdrawUpdateMutation } from '#src/redux/incidents/staffIncidents';
import { formatDateTime } from '#src/utils/format';

/** @param {{ incidentId: string, update: import('#domain/schemas/building/sharedIncidents').IncidentUpdate }} props */
export function UpdateActions({ incidentId, update }) {
  const { t } = useTranslation();
  const [correct] = useCorrectUpdateMutation();
  const [withdraw] = useWithdrawUpdateMutation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const when = formatDateTime(update.createdAt);
  const close = () => setIsCorrecting(false);

  /** @param {{ id: string }} change */
  async function save(change) {
    const { updates } = await correct({ body: update.body, ...change, incidentId }).unwrap();
    return updates.find(({ id }) => id === update.id) ?? update;
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('incidents.update.correct', { when })} onPress={() => setIsCorrecting(true)} />
      <RemoveButton
        icon={Trash}
        label={t('incidents.update.withdraw', { when })}
        title={t('incidents.update.withdrawTitle')}
        message={t('incidents.update.withdrawMessage')}
        confirmLabel={t('incidents.update.withdrawConfirm')}
        doneMessage={t('incidents.update.withdrawn')}
        onRemove={() => withdraw({ incidentId, id: update.id }).unwrap()}
      />
      <Sheet isOpen={isCorrecting} title={t('incidents.update.correctTitle')} onClose={close}>
        <RecordForm
          record={update}
          toValues={({ body }) => ({ body })}
          validate={(values) => checkFields(values, updateRules)}
          submitLabel={t('incidents.update.sendCorrection')}
          onChange={save}
          onSaved={close}
        >
          <TextField
            name="body"
            multiline
            limit={MAX_UPDATE_LENGTH}
            label={t('incidents.update.correctedText')}
            hint={t('incidents.update.hint')}
          />
        </RecordForm>
      </Sheet>
    </>
  );
}
