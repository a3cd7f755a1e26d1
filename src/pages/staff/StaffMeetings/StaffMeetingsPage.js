import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingFilterBar } from '../../../components/BuildingFilterBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { MeetingPeriodChoice } from '../../../components/MeetingPeriodChoice';
import { MeetingRow } from '../../../components/MeetingRow';
import { Screen } from '../../../components/Screen';
import { StatusBadge } from '../../../components/StatusBadge';
import { Table } from '../../../components/Table';
import { useGetMeetingsInfiniteQuery } from '../../../redux/meetings';
import { formatDateTime } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';

/** @import { Meeting } from '../../../../domain/schemas/meetings' */
/** @import { MeetingPeriod } from '../../../components/MeetingPeriodChoice' */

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

/** @param {import('../../../utils/navigation').PageProps<{ buildingId?: string }>} props */
export default function StaffMeetingsPage({ route }) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const [when, setWhen] = useState(/** @type {MeetingPeriod} */ ('upcoming'));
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
        query={useGetMeetingsInfiniteQuery({ when, buildingId })}
        columns={[
          { title: t('meetings.staff.date'), flex: 1.6, render: ({ startsAt }) => formatDateTime(startsAt) },
          { title: t('desk.terms.building'), flex: 1.4, render: ({ buildingName }) => buildingName },
          { title: t('meetings.staff.kind'), render: ({ kind }) => t(`meetings.shortKinds.${kind}`) },
          { title: t('meetings.place'), flex: 1.8, render: ({ location }) => location ?? t('meetings.video') },
          { title: t('desk.terms.status'), render: (meeting) => <MeetingBadge meeting={meeting} when={when} /> },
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
          <BuildingFilterBar buildingId={buildingId}>
            <MeetingPeriodChoice value={when} onChange={setWhen} />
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
