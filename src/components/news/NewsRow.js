import Megaphone from 'lucide-react-native/icons/megaphone';
import { Row } from '#src/components/basics/Row';
import { formatPeriod } from '#src/utils/formatPeriod';

/**
 * An announcement in a list: its title, its dates, then `note`.
 * @param {object} props
 * @param {{ title: string } & import('#domain/property/news').Period} props.announcement
 * @param {string | false} [props.note]
 * @param {import('react').ReactNode} [props.badge]
 * @param {() => void} props.onPress
 */
export const NewsRow = ({ announcement, note, ...row }) => (
  <Row
    icon={Megaphone}
    title={announcement.title}
    detail={[formatPeriod(announcement), note].filter(Boolean).join('\n')}
    {...row}
  />
);
