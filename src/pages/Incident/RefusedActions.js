import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Group } from '../../components/Group';
import { messageDiscarded } from '../../redux/outbox';
import { useAppDispatch } from '../../redux/store';
import { postMessage } from '../../redux/threadConnections';

/** @param {{ message: import('../../redux/outbox').Outgoing }} props */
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
