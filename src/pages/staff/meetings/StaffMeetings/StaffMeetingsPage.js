import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { useScope } from '#src/components/desk/ScopeChoice';
import { Toggle } from '#src/components/inputs/Toggle';
import { Table } from '#src/components/lists/Table';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { MeetingPeriodChoice } from '#src/components/meetings/MeetingPeriodChoice';
import { MeetingRow } from '#src/components/meetings/MeetingRow';
import { Screen } from '#src/components/page/Screen';
import { useGetMeetingsInfiniteQuery } from '#src/redux/meetings';
import { formatDateTime } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Meeting } from '#domain/schemas/meetings' */
/** @import { MeetingPeriod } from '#src/components/meetings/MeetingPeriodChoice' */

const open = (/** @type {Meeting} */ { id }) => openPage('StaffMeeting', { meetingId: id });

/** @param {{ meeting: Meeting, when: MeetingPeriod }} props */
function MeetingBadge({ meeting, when }) {
  const { t } = useTranslation();
  if (meeting.cancelledAt) return <StatusBadge tone="danger" label={t('meetings.cancelled')} />;
  if (when === 'upcoming') return <StatusBadge tone="info" label={t('meetings.staff.published')} />;
  return meeting.documents.some(({ kind }) => kind === 'minutes') ? (
    <StatusBadge tone="success" label={t('meetings.staff.minutesAttached')} />
  ) : (
    <StatusBadge tone="waiting" label={t('meetings.staff.minutesMissing')} />
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffMeetings'>} props */
export default function StaffMeetingsPage({ route, navigation }) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const [when, setWhen] = useState(/** @type {MeetingPeriod} */ ('upcoming'));
  useWhenAdded('publishMeeting', () => {
    setWhen('upcoming');
    navigation.setParams({ view: undefined });
  });
  const isNear = when === 'upcoming' && route.params.view === 'near';
  const scope = useScope(buildingId);
  return (
    <Screen
      title={t('menu.StaffMeetings')}
      scrolls={false}
      isFullWidth
      action={
        <Button
          icon={Plus}
          label={t('meetings.staff.publish')}
          onPress={() => openPage('StaffMeetingForm', { buildingId })}
        />
      }
    >
      <Table
        query={useGetMeetingsInfiniteQuery({ when, buildingId, isNear: isNear || undefined, scope })}
        columns={[
          { title: t('meetings.staff.date'), flex: 1.6, render: ({ startsAt }) => formatDateTime(startsAt) },
          { title: t('staff.terms.building'), flex: 1.4, render: ({ buildingName }) => buildingName },
          { title: t('meetings.staff.kind'), render: ({ kind }) => t(`meetings.shortKinds.${kind}`) },
          { title: t('meetings.place'), flex: 1.8, render: ({ location }) => location ?? t('meetings.video') },
          { title: t('staff.terms.status'), render: (meeting) => <MeetingBadge meeting={meeting} when={when} /> },
        ]}
        onPressRow={open}
        renderNarrow={(meeting) => (
          <MeetingRow
            meeting={meeting}
            badge={when === 'past' ? <MeetingBadge meeting={meeting} when={when} /> : undefined}
            onPress={() => open(meeting)}
          />
        )}
        header={
          <BuildingFilterBar isQueue addedBy="publishMeeting" buildingId={buildingId}>
            <MeetingPeriodChoice value={when} onChange={setWhen} />
            {when === 'upcoming' && (
              <Toggle
                role="checkbox"
                label={t('desk.filters.meetingsNear')}
                value={isNear}
                onChange={(isOn) => navigation.setParams({ view: isOn ? 'near' : undefined })}
              />
            )}
          </BuildingFilterBar>
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(`meetings.empty.${when}`)}
            message={t('meetings.staff.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
