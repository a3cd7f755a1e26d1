import unionBy from 'lodash/unionBy';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { MeetingPeriodChoice } from '#src/components/meetings/MeetingPeriodChoice';
import { MeetingPlate } from '#src/components/meetings/MeetingPlate';
import { MeetingRow } from '#src/components/meetings/MeetingRow';
import { Screen } from '#src/components/page/Screen';
import { useRefetchIfFocused } from '#src/components/page/useRefetchIfFocused';
import { useWithPlate } from '#src/components/page/useWithPlate';
import { useHasNoLot } from '#src/redux/home';
import { useGetMyMeetingsInfiniteQuery, useListedAsUpcoming } from '#src/redux/meetings';
import { openPage } from '#src/utils/navigation';

/** @param {import('#domain/schemas/meetings').Meeting} meeting */
const renderMeeting = (meeting) => (
  <MeetingRow meeting={meeting} onPress={() => openPage('Meeting', { meetingId: meeting.id })} />
);

export default function MeetingsPage() {
  const { t } = useTranslation();
  const [when, setWhen] = useState(
    /** @type {import('#src/components/meetings/MeetingPeriodChoice').MeetingPeriod} */ ('upcoming'),
  );
  const asking = useRefetchIfFocused();
  const upcoming = useGetMyMeetingsInfiniteQuery({ when: 'upcoming' }, asking);
  const query = useWithPlate(useGetMyMeetingsInfiniteQuery({ when }, asking), upcoming);
  const hasNoLot = useHasNoLot();
  const { held, toCome } = useListedAsUpcoming();
  const next = toCome.find((meeting) => !meeting.cancelledAt);

  return (
    <Screen title={t('meetings.title')} scrolls={false}>
      <PagedList
        query={query}
        items={when === 'upcoming' ? toCome : unionBy(held.reverse(), itemsOf(query.currentData), 'id')}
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
