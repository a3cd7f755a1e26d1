import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH, reasonRules } from '#domain/accounting/calls';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { Sheet } from './Sheet';

/**
 * Confirms a withdrawal or a reversal, for which staff must say why.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {(values: { reason: string } & Record<string, any>) => Promise<unknown>} props.onConfirm
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children] Further fields.
 */
export function ReasonSheet({ title, message, confirmLabel, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Form
        isDestructive
        submitLabel={confirmLabel}
        validate={(/** @type {{ reason: string }} */ values) => checkFields(values, reasonRules)}
        onSubmit={(values) => onConfirm(values).then(onClose)}
      >
        {children}
        <TextField name="reason" label={t('moneyIn.reason')} hint={t('moneyIn.staffOnly')} limit={MAX_REASON_LENGTH} />
      </Form>
    </Sheet>
  );
}
