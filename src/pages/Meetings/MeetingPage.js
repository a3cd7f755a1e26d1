import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '#domain/meetings';
import { Text } from '#src/components/basics/Text';
import { MeetingScreen } from '#src/components/meetings/MeetingScreen';
import { useMyMeeting } from '#src/redux/meetings';

/** @param {import('#src/utils/navigation').PageProps<'Meeting'>} props */
export default function MeetingPage({ route }) {
  const { t } = useTranslation();
  return (
    <MeetingScreen query={useMyMeeting(route.params.meetingId)}>
      {(meeting) =>
        !meeting.cancelledAt &&
        !isMeetingOver(meeting, new Date()) && (
          <Text variant="detail" color="secondary">
            {t('meetings.notAConvocation')}
          </Text>
        )
      }
    </MeetingScreen>
  );
}
