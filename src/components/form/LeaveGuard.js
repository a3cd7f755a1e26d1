import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseGuardsContext } from '#src/components/sheets/closeGuards';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { guardUnload } from '#src/utils/device/runtime/unload';

/**
 * Asks before a page is left, or its form closed, with something typed and not saved.
 * @param {{ wouldLoseInput: (way: string) => boolean }} props `way` is "unload", "close" or a navigation action's type.
 */
export function LeaveGuard({ wouldLoseInput }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const closeGuards = useContext(CloseGuardsContext);
  const [held, setHeld] = useState(/** @type {{ leave: () => void } | null} */ (null));
  const isAtRisk = useEffectEvent(wouldLoseInput);

  useEffect(() => guardUnload(() => isAtRisk('unload')), []);
  useEffect(() => {
    /** @param {() => void} leave */
    function holds(leave, way = 'close') {
      const mustAsk = isAtRisk(way);
      if (mustAsk) setHeld({ leave });
      return mustAsk;
    }
    closeGuards?.add(holds);
    const stopListening = navigation?.addListener('beforeRemove', (event) => {
      const { action } = event.data;
      if (holds(() => navigation.dispatch(action), action.type)) event.preventDefault();
    });
    return () => {
      closeGuards?.delete(holds);
      stopListening?.();
    };
  }, [navigation, closeGuards]);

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
