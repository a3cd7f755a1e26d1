import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { MessageBubble } from '../../components/MessageBubble';
import { messageDiscarded } from '../../redux/outbox';
import { useUser } from '../../redux/session';
import { useAppDispatch } from '../../redux/store';
import { postMessage } from '../../redux/threadConnections';
import { formatDateTime } from '../../utils/format';

/** @param {{ entry: import('./useThreadEntries').Entry }} props */
function Entry({ entry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const me = t('incidents.thread.you');

  if ('sentAt' in entry) {
    const isMine = entry.authorId === user.id;
    const author =
      entry.authorRole === 'staff' ? t('incidents.thread.fromFirm', { name: entry.authorName }) : entry.authorName;
    return (
      <MessageBubble
        isMine={isMine}
        author={isMine ? me : author}
        body={entry.body}
        footnote={formatDateTime(entry.sentAt)}
      />
    );
  }
  return (
    <MessageBubble
      isMine
      author={me}
      body={entry.body}
      footnote={t(entry.isRefused ? 'incidents.thread.refused' : 'incidents.thread.waiting')}
      hasFailed={entry.isRefused}
    >
      {entry.isRefused && (
        <Group isInline gap="s">
          <Button isCompact variant="quiet" label={t('common.retry')} onPress={() => dispatch(postMessage(entry))} />
          <Button
            isCompact
            variant="quietDanger"
            label={t('common.delete')}
            onPress={() => dispatch(messageDiscarded(entry.id))}
          />
        </Group>
      )}
    </MessageBubble>
  );
}

export const ThreadEntry = memo(Entry);
