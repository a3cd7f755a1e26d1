import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '../../../domain/meetings';
import { DocumentRow } from '../../components/DocumentRow';
import { MeetingDetails } from '../../components/MeetingDetails';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useMyMeeting } from '../../redux/meetings';

/** @param {import('../../utils/navigation').PageProps<{ meetingId: string }>} props */
export default function MeetingPage({ route }) {
  const { t } = useTranslation();
  const query = useMyMeeting(route.params.meetingId);
  return (
    <Screen title={t('meetings.one')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(meeting) => (
          <>
            <MeetingDetails meeting={meeting} />
            {meeting.documents.length > 0 && (
              <Section title={t('meetings.attachments')}>
                {meeting.documents.map((document) => (
                  <DocumentRow key={document.id} document={document} />
                ))}
              </Section>
            )}
            {!meeting.cancelledAt && !isMeetingOver(meeting, new Date()) && (
              <Text variant="detail" color="secondary">
                {t('meetings.notAConvocation')}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
