import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { useLastingRefusal } from '#src/components/page/useLastingRefusal';
import { useIsOnline } from '#src/redux/offline/connection';
import { Sheet } from './Sheet';

/**
 * Asks before acting. It waits for `onConfirm`, closes once that succeeds, and shows the error if it throws.
 * Meanwhile it cannot be closed, since that would cancel nothing.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.worksOffline] Otherwise the button is disabled offline, with the reason.
 * @param {() => unknown} props.onConfirm
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children]
 */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  worksOffline,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const canConfirm = useIsOnline() || worksOffline;
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(/** @type {unknown} */ (null));
  const refusal = useLastingRefusal();

  const close = () => {
    refusal.forget();
    setError(null);
    onClose();
  };
  const confirm = async () => {
    refusal.forget();
    setError(null);
    setIsBusy(true);
    try {
      await onConfirm();
      close();
    } catch (failure) {
      setError(failure);
      refusal.keep(failure);
    } finally {
      setIsBusy(false);
    }
  };

  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => isBusy || close()}>
      {!!message && <Text>{message}</Text>}
      {children}
      <ErrorBanner error={error} />
      {!worksOffline && <OfflineNotice />}
      <Group gap="s">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          disabled={!canConfirm}
          onPress={confirm}
        />
        <Button variant="quiet" label={cancelLabel ?? t('common.cancel')} disabled={isBusy} onPress={close} />
      </Group>
    </Sheet>
  );
}
