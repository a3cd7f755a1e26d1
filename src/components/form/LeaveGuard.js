import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { guardUnload } from '../../utils/unload';
import { ConfirmSheet } from '../ConfirmSheet';

/** @import { NavigationAction } from '@react-navigation/native' */

/** @param {import('final-form').FormApi} form */
function hasUnsavedInput(form) {
  const { dirty, submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
  return !submitting && !!(submitSucceeded ? dirtySinceLastSubmit : dirty);
}

/** Asks before a page is left with something typed and not saved. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const form = useForm();
  const navigation = useContext(NavigationContext);
  const [heldAction, setHeldAction] = useState(/** @type {NavigationAction | null} */ (null));

  useEffect(() => guardUnload(() => hasUnsavedInput(form)), [form]);
  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        if (!hasUnsavedInput(form)) return;
        event.preventDefault();
        setHeldAction(event.data.action);
      }),
    [form, navigation],
  );

  return (
    <ConfirmSheet
      isOpen={heldAction !== null}
      isDestructive
      title={t('form.leaveTitle')}
      message={t('form.leaveMessage')}
      confirmLabel={t('form.leave')}
      cancelLabel={t('form.stay')}
      onConfirm={() => heldAction && navigation?.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
