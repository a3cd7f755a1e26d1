import { useState } from 'react';
import { IconButton } from '#src/components/basics/IconButton';
import { showToast } from '#src/components/basics/Toast';
import { useIsOnline } from '#src/redux/offline/connection';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * A row's destructive button. It asks first, says when it is done, and is disabled offline.
 * @param {object} props
 * @param {import('#src/components/theme').Icon} props.icon
 * @param {string} props.label Names the row as well as the action.
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {string} props.doneMessage
 * @param {() => Promise<unknown>} props.onRemove
 */
export function RemoveButton({ icon, label, doneMessage, onRemove, ...question }) {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton icon={icon} color="danger" label={label} disabled={!isOnline} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          {...question}
          isOpen
          isDestructive
          onConfirm={() => onRemove().then(() => showToast(doneMessage))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
