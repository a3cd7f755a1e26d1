import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '../../../domain/meetings';
import { EmptyState } from '../../components/EmptyState';
import { MeetingPeriodChoice } from '../../components/MeetingPeriodChoice';
import { MeetingPlate } from '../../components/MeetingPlate';
import { MeetingRow } from '../../components/MeetingRow';
import { itemsOf, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAskIfInView } from '../../components/useAskIfInView';
import { useWithPlate } from '../../components/useWithPlate';
import { useHasNoLot } from '../../redux/home';
import { useGetMyMeetingsInfiniteQuery } from '../../redux/meetings';
import { openPage } from '../../utils/navigation';

/** @param {import('../../../domain/schemas/meetings').Meeting} meeting */
const renderMeeting = (meeting) => (
  <MeetingRow meeting={meeting} onPress={() => openPage('Meeting', { meetingId: meeting.id })} />
);

export default function MeetingsPage() {
  const { t } = useTranslation();
  const [when, setWhen] = useState(
    /** @type {import('../../components/MeetingPeriodChoice').MeetingPeriod} */ ('upcoming'),
  );
  const asking = useAskIfInView();
  const upcoming = useGetMyMeetingsInfiniteQuery({ when: 'upcoming' }, asking);
  const query = useWithPlate(useGetMyMeetingsInfiniteQuery({ when }, asking), upcoming);
  const hasNoLot = useHasNoLot();
  // A saved list may have aged since it was fetched.
  const next = itemsOf(upcoming.currentData).find(
    (meeting) => !meeting.cancelledAt && !isMeetingOver(meeting, new Date()),
  );

  return (
    <Screen title={t('meetings.title')} scrolls={false}>
      <PagedList
        query={query}
        renderItem={renderMeeting}
        header={
          <>
            {next && <MeetingPlate key={`${next.id} ${next.revision}`} meeting={next} overline={t('meetings.next')} />}
            <MeetingPeriodChoice value={when} onChange={setWhen} />
          </>
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(`meetings.empty.${when}`)}
            message={t(hasNoLot ? 'meetings.noLots' : `meetings.emptyHint.${when}`)}
          />
        }
      />
    </Screen>
  );
}
