import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '../../../domain/meetings';
import { MeetingScreen } from '../../components/MeetingScreen';
import { Text } from '../../components/Text';
import { useMyMeeting } from '../../redux/meetings';

/** @param {import('../../utils/navigation').PageProps<{ meetingId: string }>} props */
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
