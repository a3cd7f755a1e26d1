import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '#src/redux/users/session';
import { formatDateTime } from '#src/utils/format';
import { MessageBubble } from './MessageBubble';
import { RefusedActions } from './RefusedActions';

/** @param {{ entry: import('./useThreadEntries').Entry }} props */
function Entry({ entry }) {
  const { t } = useTranslation();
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
      {entry.isRefused && <RefusedActions message={entry} />}
    </MessageBubble>
  );
}

export const ThreadEntry = memo(Entry);
