import { AnnouncementScreen } from '#src/components/news/AnnouncementScreen';
import { useMyAnnouncement } from '#src/redux/buildings/news';

/** @param {import('#src/utils/navigation').PageProps<'Announcement'>} props */
export default function AnnouncementPage({ route }) {
  return <AnnouncementScreen query={useMyAnnouncement(route.params.announcementId)} />;
}
