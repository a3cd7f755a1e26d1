import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Euro from 'lucide-react-native/icons/euro';
import FileText from 'lucide-react-native/icons/file-text';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Siren from 'lucide-react-native/icons/siren';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '#src/components/basics/Glyph';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { makeStyles, radius, size } from '#src/components/theme';
import { formatDateTime, keepNumbersAttached, widenGaps } from '#src/utils/format';

/** @import { Notification } from '#domain/schemas/notifications' */
/** @import { Icon } from '#src/components/theme' */

/** @type {Partial<Record<Notification['kind'], Icon>>} */
const ICON_BY_KIND = { messageReceived: MessageSquare, urgentIncidentReported: Siren };

/** @type {Record<Notification['targetType'], Icon>} */
const ICON_BY_TARGET = {
  announcement: Megaphone,
  building: Building,
  call: Euro,
  balance: Euro,
  callGroup: Euro,
  deletionRequest: UserX,
  document: FileText,
  documentGroup: FileText,
  documentList: FileText,
  documentRequest: FileText,
  incident: Wrench,
  incidentList: Wrench,
  sharedIncident: Wrench,
  lotList: Building,
  meeting: CalendarDays,
  newsList: Megaphone,
  payment: Euro,
  requestList: FileText,
};

/** @param {{ notification: Notification, onOpen: () => void, onMarkRead: () => void }} props */
export function NotificationRow({ notification, onOpen, onMarkRead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, targetType, title, body, read, createdAt } = notification;
  const icon = ICON_BY_KIND[kind] ?? ICON_BY_TARGET[targetType] ?? Bell;
  const unreadStyle = kind === 'urgentIncidentReported' ? styles.urgent : styles.unread;

  return (
    <Row
      title={title}
      detail={keepNumbersAttached(widenGaps(body))}
      leading={
        <View style={[styles.tile, !read && unreadStyle]}>
          <Glyph icon={icon} color={read ? 'secondary' : 'onPlate'} />
        </View>
      }
      trailingIcon={read ? undefined : null}
      onPress={onOpen}
      actions={
        !read && <IconButton icon={MailOpen} label={t('notifications.markRead', { title })} onPress={onMarkRead} />
      }
    >
      <Text variant={read ? 'detail' : 'label'} color={read ? 'secondary' : 'action'}>
        {read ? formatDateTime(createdAt) : `${t('notifications.unread')} · ${formatDateTime(createdAt)}`}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    width: size.target,
    height: size.target,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  unread: { backgroundColor: colors.plate },
  urgent: { backgroundColor: colors.emergencyPlate },
}));
