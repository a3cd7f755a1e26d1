import upperFirst from 'lodash/upperFirst';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { calendarEventOf, isMeetingOver, meetingMoveOf } from '#domain/meetings';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Plate } from '#src/components/basics/Plate';
import { showErrorToast } from '#src/components/basics/Toast';
import { useOpenFileMutation } from '#src/redux/files';
import { addToCalendar } from '#src/utils/device/calendar';
import { formatDate, formatDateTime, formatTime, formatWhen } from '#src/utils/format';

/** @import { Meeting } from '#domain/schemas/meetings' */
/** @import { CalendarOutcome } from '#src/utils/device/calendar' */

/** @param {Meeting} meeting */
function useAddToCalendar(meeting) {
  const { t } = useTranslation();
  const [download] = useOpenFileMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [outcome, setOutcome] = useState(/** @type {CalendarOutcome | null} */ (null));

  const add = async () => {
    const kindName = t(`meetings.kinds.${meeting.kind}`);
    const file = {
      path: `/meetings/${meeting.id}/calendar`,
      fileName: `${kindName} ${parisDateOf(meeting.startsAt)}.ics`,
    };
    setIsAdding(true);
    setOutcome(null);
    await addToCalendar({ id: meeting.id, ...calendarEventOf(meeting, kindName) }, () => download(file).unwrap())
      .then(setOutcome, showErrorToast)
      .finally(() => setIsAdding(false));
  };
  return { add, isAdding, outcome };
}

/**
 * When a meeting is held, with "Add to calendar" while that is of use.
 * @param {{ meeting: Meeting, overline: string }} props
 */
export function MeetingPlate({ meeting, overline }) {
  const { t } = useTranslation();
  const { add, isAdding, outcome } = useAddToCalendar(meeting);
  const { startsAt, formerStartsAt, buildingName } = meeting;
  const isComing = !meeting.cancelledAt && !isMeetingOver(meeting, new Date());
  return (
    <Group>
      <Plate
        overline={overline}
        title={`${upperFirst(formatWhen(startsAt, 'dddd'))} ${formatDate(startsAt)}`}
        detail={`${t('meetings.parisTime', { time: formatTime(startsAt) })}\n${buildingName}`}
      >
        {isComing && <Button icon={CalendarPlus} label={t('meetings.addToCalendar')} isBusy={isAdding} onPress={add} />}
      </Plate>
      {isComing && !!formerStartsAt && (
        <Banner
          tone="waiting"
          title={t(`meetings.moved.${meetingMoveOf(meeting)}`)}
          message={t('meetings.formerDate', { when: formatDateTime(formerStartsAt) })}
        />
      )}
      {outcome && (
        <Banner
          tone={outcome === 'refused' || outcome === 'noCalendar' ? 'waiting' : 'success'}
          message={t(`meetings.calendar.${outcome}`)}
        />
      )}
    </Group>
  );
}
