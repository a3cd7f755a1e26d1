import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkFields } from '#domain/validation';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';

/**
 * @typedef {object} Props
 * @property {import('#domain/validation').Rules} rules Of `body`.
 * @property {string} label
 * @property {string} hint
 * @property {string} submitLabel
 * @property {(values: { id: string, body: string }) => Promise<unknown>} onSend
 * @property {import('react').ReactNode} [children] Further fields.
 */

/** @param {Props & { onDone: () => void }} props */
function OneWriting({ rules, label, hint, submitLabel, onSend, onDone, children }) {
  const { t } = useTranslation();
  const { id, describeSaved } = useCreation((saved, savedId) => ({
    summary: [saved, ...(saved.updates ?? [])].find((text) => text.id === savedId)?.body,
    advice: t('incidents.alreadyWritten'),
  }));
  return (
    <Form
      validate={(/** @type {{ body: string }} */ values) => checkFields(values, rules)}
      describeSaved={describeSaved}
      submitLabel={submitLabel}
      onSubmit={(values) => onSend({ ...values, id }).then(onDone)}
    >
      <TextField name="body" multiline limit={rules.body.length?.maximum} label={label} hint={hint} />
      {children}
    </Form>
  );
}

/** Adds one text after another to a list: after each, it starts again, empty and with a new id. @param {Props} props */
export function WritingForm(props) {
  const [sent, setSent] = useState(0);
  return <OneWriting key={sent} {...props} onDone={() => setSent(sent + 1)} />;
}
