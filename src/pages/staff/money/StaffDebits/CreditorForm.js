import { useTranslation } from 'react-i18next';
import { creditorRules, normalizeCode } from '#domain/accounting/debits';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useSeen } from '#src/components/form/useSeen';
import { useChangeCreditorMutation } from '#src/redux/money/debits';

/** @param {{ buildingId: string, creditorId: string | null, onSaved?: () => void }} props */
export function CreditorForm({ buildingId, creditorId, onSaved }) {
  const { t } = useTranslation();
  const [changeCreditor] = useChangeCreditorMutation();
  const withSeen = useSeen({ creditorId });

  /** @param {{ creditorId?: string }} values */
  async function save(values) {
    const change = { buildingId, creditorId: normalizeCode(values.creditorId) || null };
    await withSeen((seen) => changeCreditor({ ...change, seen }).unwrap());
    showToast(t('debits.building.saved'));
    onSaved?.();
  }

  return (
    <Form
      initialValues={{ creditorId: creditorId ?? '' }}
      validate={(values) => checkFields(values, creditorRules)}
      submitLabel={t('common.save')}
      onSubmit={save}
    >
      <TextField
        name="creditorId"
        label={t('debits.creditorId')}
        hint={t('debits.building.creditorHint')}
        kind="code"
      />
    </Form>
  );
}
