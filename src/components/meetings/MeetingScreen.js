import { useTranslation } from 'react-i18next';
import { Section } from '#src/components/basics/Section';
import { DocumentRow } from '#src/components/documents/DocumentRow';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { MeetingDetails } from './MeetingDetails';

/** @import { ReactNode } from 'react' */
/** @import { Meeting } from '#domain/schemas/meetings' */

/**
 * One meeting's page, for co-owners and for staff.
 * @param {object} props
 * @param {import('#src/components/page/QueryState').Query<Meeting>} props.query
 * @param {ReactNode} [props.action]
 * @param {(document: Meeting['documents'][number]) => ReactNode} [props.renderDocumentActions]
 * @param {(meeting: Meeting) => ReactNode} props.children What follows the attachments.
 */
export function MeetingScreen({ query, action, renderDocumentActions, children }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('meetings.one')} onRefresh={query.refetch} action={action}>
      <QueryState query={query}>
        {(meeting) => (
          <>
            <MeetingDetails meeting={meeting} />
            {meeting.documents.length > 0 && (
              <Section title={t('meetings.attachments')}>
                {meeting.documents.map((document) => (
                  <DocumentRow key={document.id} document={document} actions={renderDocumentActions?.(document)} />
                ))}
              </Section>
            )}
            {children(meeting)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
