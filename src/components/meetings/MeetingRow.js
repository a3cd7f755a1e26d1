import { useTranslation } from 'react-i18next';
import { isMeetingOver, meetingMoveOf } from '#domain/meetings';
import { SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { formatDateTime, formatWhen } from '#src/utils/format';

/**
 * @param {object} props
 * @param {import('#domain/schemas/meetings').Meeting} props.meeting
 * @param {import('react').ReactNode} [props.badge] In place of the one that marks a cancelled meeting.
 * @param {() => void} props.onPress
 */
export function MeetingRow({ meeting, badge, onPress }) {
  const { t } = useTranslation();
  const { startsAt, formerStartsAt, cancelledAt } = meeting;
  return (
    <Row
      leading={
        <SmallPlate
          text={formatWhen(startsAt, 'D')}
          caption={formatWhen(startsAt, 'MMM')}
          isMuted={!!cancelledAt || isMeetingOver(meeting, new Date())}
        />
      }
      title={meeting.buildingName}
      detail={`${t(`meetings.kinds.${meeting.kind}`)}\n${formatDateTime(startsAt)}`}
      onPress={onPress}
    >
      {!!formerStartsAt && !cancelledAt && (
        <Text variant="detail" color="secondary">
          {t(`meetings.movedFrom.${meetingMoveOf(meeting)}`, { when: formatDateTime(formerStartsAt) })}
        </Text>
      )}
      {badge ?? (!!cancelledAt && <StatusBadge tone="danger" label={t('meetings.cancelled')} />)}
    </Row>
  );
}
