import { useTranslation } from 'react-i18next';
import { receiverRules } from '#domain/property/sales';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { TextField } from '#src/components/form/TextField';
import { useFormField, useFormValue } from '#src/components/form/useFormField';
import { OwnerPicker } from './OwnerPicker';

/** @typedef {{ receiver: string, ownerAccountId?: string | null, ownerName?: string }} ReceiverValues */

/** What the server is sent of these fields. @param {ReceiverValues} values */
export const receiverOf = ({ receiver, ownerAccountId, ownerName }) =>
  receiver === 'new' ? { ownerName } : { ownerAccountId };

/** @param {ReceiverValues} values */
export const receiverFieldRules = ({ receiver }) =>
  receiver === 'new' ? receiverRules({}) : { ownerAccountId: { presence: true } };

/**
 * The owner whom lots go to: a new one, or another of the building.
 * @param {{ buildingId: string, giverId: string, label: string, nameLabel: string }} props
 */
export function ReceiverFields({ buildingId, giverId, label, nameLabel }) {
  const { t } = useTranslation();
  const isNew = useFormValue('receiver') === 'new';
  const { value, onChange, error } = useFormField('ownerAccountId');
  const options = ['new', 'existing'].map((kind) => ({ value: kind, label: t(`ownership.receiver.${kind}`) }));
  return (
    <>
      <ChoiceField name="receiver" label={label} options={options} />
      {isNew ? (
        <TextField name="ownerName" kind="name" label={nameLabel} />
      ) : (
        <OwnerPicker
          label={t('ownership.receiver.which')}
          buildingId={buildingId}
          exceptIds={[giverId]}
          value={value}
          error={error}
          onChoose={onChange}
        />
      )}
    </>
  );
}
