import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { messageDiscarded } from '#src/redux/incidents/outbox';
import { postMessage } from '#src/redux/incidents/threadConnections';
import { useAppDispatch } from '#src/redux/store';

/** @param {{ message: import('#src/redux/incidents/outbox').Outgoing }} props */
export function RefusedActions({ message }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Group isInline gap="s">
      <Button isCompact variant="quiet" label={t('common.retry')} onPress={() => dispatch(postMessage(message))} />
      <Button isCompact variant="quietDanger" label={t('common.delete')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        isOpen={isAsking}
        isDestructive
        worksOffline
        title={t('incidents.thread.discard.title')}
        message={t('incidents.thread.discard.message')}
        confirmLabel={t('incidents.thread.discard.confirm')}
        onConfirm={() => dispatch(messageDiscarded(message.id))}
        onClose={() => setIsAsking(false)}
      />
    </Group>
  );
}
