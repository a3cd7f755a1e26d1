import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Form } from '#src/components/form/Form';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { ScrollerContext } from '#src/components/page/Scroller';
import { SummaryForm } from './SummaryForm';

/** @import { ReactNode } from 'react' */

/**
 * A form that leads to a summary, and is confirmed there.
 * @template {Record<string, any>} Values
 * @template {import('./SummaryForm').Summary} Summary
 * @param {object} props
 * @param {Partial<Values>} props.initialValues
 * @param {(values: Values) => Record<string, unknown> | undefined} props.validate
 * @param {(values: Values) => Promise<Summary>} props.preview
 * @param {(summary: Summary, values: Values, revise: (changes: Partial<Values>) => void) => ReactNode} props.renderSummary
 * @param {(values: Values, seen: { fingerprint: string }) => Promise<unknown>} props.onConfirm
 * @param {string} props.confirmLabel
 * @param {import('#src/components/page/ErrorBanner').DescribeSaved} [props.describeSaved]
 * @param {ReactNode} [props.footer] Under the summary.
 * @param {ReactNode} props.children The fields.
 */
export function ReviewedForm(props) {
  const { initialValues, validate, preview, renderSummary, onConfirm, confirmLabel, describeSaved, footer } = props;
  const { t } = useTranslation();
  const [draft, setDraft] = useState(
    /** @type {{ values: Values, summary?: Summary, error?: unknown } | null} */ (null),
  );
  const review = async (/** @type {Values} */ values) => setDraft({ values, summary: await preview(values) });

  const scroller = useContext(ScrollerContext);
  const isReviewing = !!draft?.summary;
  // A summary is read from its top, wherever the form was left.
  useEffect(() => void scroller?.frame.current?.scrollTo({ y: 0, animated: false }), [scroller, isReviewing]);

  if (!draft?.summary) {
    return (
      <Form
        initialValues={draft?.values ?? initialValues}
        startsUnsaved={!!draft}
        validate={validate}
        onSubmit={review}
        submitLabel={t('ownership.review')}
      >
        {props.children}
      </Form>
    );
  }

  const { values, summary, error } = draft;
  const revise = (/** @type {Partial<Values>} */ changes) =>
    review({ ...values, ...changes }).catch((failure) => setDraft({ ...draft, error: failure }));
  return (
    <>
      <SummaryForm
        summary={summary}
        startsUnsaved
        submitLabel={confirmLabel}
        describeSaved={describeSaved}
        onConfirm={(seen) => onConfirm(values, seen)}
        onStale={() => revise({})}
        footer={
          <>
            {footer}
            <ErrorBanner error={error} />
          </>
        }
      >
        {renderSummary(summary, values, revise)}
      </SummaryForm>
      <Button variant="quiet" label={t('ownership.backToForm')} onPress={() => setDraft({ values })} />
    </>
  );
}
