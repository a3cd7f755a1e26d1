import { FORM_ERROR } from 'final-form';
import isEqual from 'lodash/isEqual';
import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Form as FinalForm, useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { FieldsContext } from '#src/components/inputs/Labelled';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { ScrollerContext } from '#src/components/page/Scroller';
import { useLastingRefusal } from '#src/components/page/useLastingRefusal';
import { space } from '#src/components/theme';
import { useIsOnline } from '#src/redux/offline/connection';
import { focusFirstError } from '#src/utils/device/input/formKeys';
import { fieldErrorsOf } from '#src/utils/errors';
import { LeaveGuard } from './LeaveGuard';

/**
 * @typedef {object} SubmitProps
 * @property {string} submitLabel
 * @property {import('#src/components/theme').Icon} [submitIcon]
 * @property {boolean} [isDestructive] Only its button sends it, never Enter in a field.
 * @property {boolean} [isSubmitDisabled] While there is nothing to send, as when no row is ticked.
 * @property {boolean} [worksOffline] Otherwise the button is disabled offline, with the reason.
 * @property {import('#src/components/page/ErrorBanner').DescribeSaved} [describeSaved] For a form that creates a record.
 */

const NO_SUBSCRIPTION = /** @type {import('final-form').FormSubscription} */ ({});

/** Submits the enclosing form from a field; undefined where that may not be done. */
export const SubmitContext = createContext(/** @type {(() => void) | undefined} */ (undefined));

/** @param {SubmitProps & { children: import('react').ReactNode }} props */
function Body({ submitLabel, submitIcon, isDestructive, isSubmitDisabled, worksOffline, describeSaved, children }) {
  const { t } = useTranslation();
  const form = useForm();
  const view = useRef(null);
  const scroller = useContext(ScrollerContext);
  const [fields] = useState(() => /** @type {Set<import('#src/utils/device/input/formKeys').Field>} */ (new Set()));
  const [refusals, setRefusals] = useState(0);
  const canSend = useIsOnline() || worksOffline;
  const { submitting, submitError, submitFailed, hasValidationErrors } = useFormState({
    subscription: { submitting: true, submitError: true, submitFailed: true, hasValidationErrors: true },
  });
  const submit = useCallback(async () => {
    await form.submit();
    if (form.getState().submitFailed) setRefusals((count) => count + 1);
  }, [form]);
  // In an effect, so that the errors are drawn by then.
  useEffect(() => {
    if (refusals > 0) focusFirstError({ view: view.current, fields, scroller });
  }, [refusals, fields, scroller]);

  return (
    <View ref={view} style={{ gap: space.page }}>
      <SubmitContext value={canSend && !isDestructive ? submit : undefined}>
        <FieldsContext value={fields}>{children}</FieldsContext>
      </SubmitContext>
      <Group>
        {submitFailed && hasValidationErrors ? (
          <Banner tone="danger" message={t('form.checkFields')} />
        ) : (
          <ErrorBanner error={submitError} describeSaved={describeSaved} />
        )}
        {!worksOffline && <OfflineNotice message={t('offline.formDisabled')} />}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          icon={submitIcon}
          isBusy={submitting}
          disabled={!canSend || isSubmitDisabled}
          onPress={submit}
        />
      </Group>
    </View>
  );
}

/** @param {{ startsUnsaved?: boolean, onLeaving: () => void }} props */
function FormLeaveGuard({ startsUnsaved, onLeaving }) {
  const form = useForm();
  /** @param {string} way */
  function wouldLoseInput(way) {
    onLeaving();
    const { dirty, submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
    // A save outlives its page, but not its browser tab.
    if (submitting) return way === 'unload';
    return !!(submitSucceeded ? dirtySinceLastSubmit : dirty || startsUnsaved);
  }
  return <LeaveGuard wouldLoseInput={wouldLoseInput} />;
}

/**
 * Fields, then the server's error, then the button. Typing redraws only the field typed in.
 * `validate` returns error codes by field. If `onSubmit` throws, the error is shown and what was typed stays.
 * @template {Record<string, any>} Values
 * @param {SubmitProps & {
 *   initialValues?: Partial<Values>,
 *   startsUnsaved?: boolean,
 *   validate?: (values: Values) => Record<string, unknown> | undefined,
 *   onSubmit: (values: Values, form: import('final-form').FormApi<Values>) => unknown,
 *   children: import('react').ReactNode,
 * }} props `startsUnsaved` is for initial values that were typed earlier.
 */
export function Form({ initialValues, startsUnsaved, validate, onSubmit, children, ...submitProps }) {
  const refusal = useLastingRefusal();

  /** @type {import('final-form').Config<Values>['onSubmit']} */
  const submit = async (values, form) => {
    refusal.forget();
    try {
      await onSubmit(values, form);
      return undefined;
    } catch (error) {
      refusal.keep(error);
      return { ...fieldErrorsOf(error), [FORM_ERROR]: error };
    }
  };

  return (
    <FinalForm
      initialValues={initialValues}
      initialValuesEqual={isEqual}
      keepDirtyOnReinitialize
      validate={validate}
      onSubmit={submit}
      subscription={NO_SUBSCRIPTION}
      render={() => (
        <>
          <Body {...submitProps}>{children}</Body>
          <FormLeaveGuard startsUnsaved={startsUnsaved} onLeaving={refusal.forget} />
        </>
      )}
    />
  );
}
