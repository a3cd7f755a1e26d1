import { useTranslation } from 'react-i18next';
import { isMeetingOver } from '../../domain/meetings';
import { formatDateTime, formatWhen } from '../utils/format';
import { SmallPlate } from './Plate';
import { Row } from './Row';
import { StatusBadge } from './StatusBadge';

/** @param {{ meeting: import('../../domain/schemas/meetings').Meeting, onPress: () => void }} props */
export function MeetingRow({ meeting, onPress }) {
  const { t } = useTranslation();
  const { startsAt, cancelledAt } = meeting;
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
      {!!cancelledAt && <StatusBadge tone="danger" label={t('meetings.cancelled')} />}
    </Row>
  );
}
