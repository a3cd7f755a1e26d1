import i18next from 'i18next';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import Phone from 'lucide-react-native/icons/phone';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isMeetingOver } from '#domain/meetings';
import { MAX_COUNT } from '#src/components/basics/CountBadge';
import { Row } from '#src/components/basics/Row';
import { selectDrafts } from '#src/redux/incidents/drafts';
import { useListedAsUpcoming } from '#src/redux/meetings';
import { formatDateTime } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { oneForEach } from '#src/utils/oneForEach';
import { Headlines } from './Headlines';

/** @import { Home, HomeLot } from '#domain/schemas/home' */

export const describeUnread = (/** @type {number} */ count) =>
  i18next.t(count > MAX_COUNT ? 'home.manyUnread' : 'home.unreadTitle', { count });

/**
 * A saved Home may name a meeting that has been held since. The next is then in the saved list.
 * @param {Home['nextMeeting']} named
 * @param {HomeLot | undefined} lot
 */
function useNextMeeting(named, lot) {
  const { toCome } = useListedAsUpcoming();
  if (!named || !isMeetingOver(named, new Date())) return named;
  return toCome.find(({ cancelledAt, buildingId }) => !cancelledAt && (!lot || buildingId === lot.buildingId));
}

/**
 * News, the next meeting, open requests, and the way to the buildings, documents and numbers.
 * @param {{ home: Home, lot: HomeLot | undefined }} props
 */
export function FollowUp({ home, lot }) {
  const { t } = useTranslation();
  const { lots } = home;
  const { nextMeeting, openRequests, openIncidents } = lot ?? home;
  const meeting = useNextMeeting(nextMeeting, lot);
  const unsent = useSelector(selectDrafts).filter(({ isFiled }) => !isFiled);
  const refused = unsent.filter(({ refusal }) => refusal);
  const describeOpen = (/** @type {number} */ count) => t(count > 0 ? 'home.open' : 'home.noneOpen', { count });
  const hasSeveralBuildings = lots.some(({ buildingId }) => buildingId !== lots[0].buildingId);
  const meetingBuilding =
    hasSeveralBuildings && lots.find(({ buildingId }) => buildingId === meeting?.buildingId)?.building.name;

  return (
    <View>
      <Headlines home={home} lot={lot} />
      <Row
        icon={CalendarDays}
        title={t('home.nextMeeting')}
        detail={
          meeting ? [formatDateTime(meeting.startsAt), meetingBuilding].filter(Boolean).join('\n') : t('home.noMeeting')
        }
        onPress={() => (meeting ? openPage('Meeting', { meetingId: meeting.id }) : openPage('Meetings'))}
      />
      <Row
        icon={Wrench}
        title={t('home.incidents')}
        detail={
          (refused.length > 0 && t('home.refused', { count: refused.length })) ||
          (unsent.length > 0 && t('home.unsent', { count: unsent.length })) ||
          describeOpen(openIncidents)
        }
        onPress={() => openPage('Assistance')}
      />
      <Row
        icon={Inbox}
        title={t('home.requests')}
        detail={describeOpen(openRequests)}
        onPress={() => openPage('DocumentRequests')}
      />
      <Row
        icon={FileText}
        title={t('menu.Documents')}
        onPress={() => openPage('Documents', lot && { lotId: lot.id })}
      />
      {oneForEach(lot ? [lot] : lots, ({ buildingId }) => buildingId).map(({ building }) => (
        <Row
          key={building.id}
          icon={Building}
          title={t('home.building')}
          detail={hasSeveralBuildings ? building.name : t('home.buildingDetail')}
          onPress={() => openPage('Building', { buildingId: building.id })}
        />
      ))}
      <Row icon={Phone} title={t('menu.Contacts')} onPress={() => openPage('Contacts')} />
    </View>
  );
}
