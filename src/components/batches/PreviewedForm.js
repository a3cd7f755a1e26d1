import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '#src/components/form/Form';
import { useCreation } from '#src/components/form/useCreation';
import { Screen } from '#src/components/page/Screen';
import { formatDate, formatMoney } from '#src/utils/format';

/**
 * What the second step gets, to hand to PreviewScreen.
 * @typedef {ReturnType<typeof useCreation> & { onEdit: () => void }} Step
 */

/**
 * A batch is typed, then previewed, and only then issued. Coming back from the preview finds what was typed.
 * @template {Record<string, any>} Values
 * @template Preview
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} props.submitLabel
 * @param {Values} props.initialValues
 * @param {(values: Values) => Record<string, unknown>} props.validate
 * @param {(values: Values) => Promise<Preview>} props.onPreview
 * @param {(values: Values, preview: Preview, step: Step) => import('react').ReactElement} props.renderPreview
 * @param {import('react').ReactNode} props.children
 */
export function PreviewedForm({ title, subtitle, initialValues, onPreview, renderPreview, children, ...formProps }) {
  const { t } = useTranslation();
  const creation = useCreation((batch) => ({
    summary: `${batch.buildingName} · ${t('conflicts.due', { label: batch.label, amount: formatMoney(batch.totalCents), date: formatDate(batch.dueDate) })}`,
    advice: t('conflicts.advice.call'),
    page: ['StaffCallBatch', { batchId: batch.id }],
  }));
  const [typed, setTyped] = useState(/** @type {Values | undefined} */ (undefined));
  const [preview, setPreview] = useState(/** @type {Preview | undefined} */ (undefined));

  if (typed && preview) return renderPreview(typed, preview, { ...creation, onEdit: () => setPreview(undefined) });

  /** @param {Values} values */
  async function showPreview(values) {
    setTyped(values);
    setPreview(await onPreview(values));
  }

  return (
    <Screen title={title} subtitle={subtitle}>
      <Form {...formProps} initialValues={typed ?? initialValues} startsUnsaved={!!typed} onSubmit={showPreview}>
        {children}
      </Form>
    </Screen>
  );
}
