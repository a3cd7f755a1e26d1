import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { guardUnload } from '../../utils/unload';
import { CloseGuardsContext } from '../closeGuards';
import { ConfirmSheet } from '../ConfirmSheet';

/** @param {import('final-form').FormApi} form */
function hasUnsavedInput(form) {
  const { dirty, submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
  return !submitting && !!(submitSucceeded ? dirtySinceLastSubmit : dirty);
}

/** Asks before a page is left, or the form closed, with something typed and not saved. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const form = useForm();
  const navigation = useContext(NavigationContext);
  const closeGuards = useContext(CloseGuardsContext);
  const [held, setHeld] = useState(/** @type {{ leave: () => void } | null} */ (null));

  useEffect(() => guardUnload(() => hasUnsavedInput(form)), [form]);
  useEffect(() => {
    /** @param {() => void} leave */
    function holds(leave) {
      const isUnsaved = hasUnsavedInput(form);
      if (isUnsaved) setHeld({ leave });
      return isUnsaved;
    }
    closeGuards?.add(holds);
    const stopListening = navigation?.addListener('beforeRemove', (event) => {
      if (holds(() => navigation.dispatch(event.data.action))) event.preventDefault();
    });
    return () => {
      closeGuards?.delete(holds);
      stopListening?.();
    };
  }, [form, navigation, closeGuards]);

  return (
    <ConfirmSheet
      isOpen={held !== null}
      isDestructive
      worksOffline
      title={t('form.leaveTitle')}
      message={t('form.leaveMessage')}
      confirmLabel={t('form.leave')}
      cancelLabel={t('form.stay')}
      onConfirm={() => held?.leave()}
      onClose={() => setHeld(null)}
    />
  );
}
