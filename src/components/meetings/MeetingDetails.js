import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { isMeetingOver } from '#domain/meetings';
import { Banner } from '#src/components/basics/Banner';
import { Row } from '#src/components/basics/Row';
import { showErrorToast } from '#src/components/basics/Toast';
import { Agenda } from './Agenda';
import { MeetingPlate } from './MeetingPlate';

/** @import { Meeting } from '#domain/schemas/meetings' */

/**
 * A meeting's date, place and agenda, as both co-owners and staff read them.
 * @param {{ meeting: Meeting }} props
 */
export function MeetingDetails({ meeting }) {
  const { t } = useTranslation();
  const { location, videoUrl, agenda, cancelledAt } = meeting;
  const canJoin = videoUrl && !cancelledAt && !isMeetingOver(meeting, new Date());
  return (
    <>
      {!!cancelledAt && (
        <Banner tone="danger" title={t('meetings.cancelledTitle')} message={t('meetings.cancelledMessage')} />
      )}
      <MeetingPlate key={meeting.revision} meeting={meeting} overline={t(`meetings.kinds.${meeting.kind}`)} />
      <View>
        {!!location && <Row icon={MapPin} title={location} />}
        {!!videoUrl && (
          <Row
            icon={Video}
            title={t(canJoin ? 'meetings.join' : 'meetings.video')}
            detail={new URL(videoUrl).host}
            trailingIcon={ExternalLink}
            onPress={canJoin ? () => Linking.openURL(videoUrl).catch(showErrorToast) : undefined}
          />
        )}
      </View>
      <Agenda title={t('meetings.agenda')} items={agenda} />
    </>
  );
}
