import { View } from 'react-native';
import { parisDateOf } from '#domain/dates';
import { NewsRow } from '#src/components/news/NewsRow';
import { openPage } from '#src/utils/navigation';
import { oneForEach } from '#src/utils/oneForEach';

/** @import { Home, HomeLot } from '#domain/schemas/home' */

/**
 * The announcements that matter today. A saved Home may hold some that are over, or predate news altogether.
 * @param {{ home: Home, lot: HomeLot | undefined }} props
 */
export function Headlines({ home: { news = [], lots }, lot }) {
  const today = parisDateOf(new Date());
  const current = news.filter(
    ({ shownUntil, buildingId }) => shownUntil >= today && (!lot || lot.buildingId === buildingId),
  );
  if (current.length === 0) return null;
  const names = new Map(lots.map(({ building }) => [building.id, building.name]));
  const placeOf = (/** @type {string} */ id) =>
    current.flatMap((item) => (item.id === id ? names.get(item.buildingId) : [])).join(', ');
  return (
    <View>
      {oneForEach(current, ({ id }) => id).map((item) => (
        <NewsRow
          key={item.id}
          announcement={item}
          note={names.size > 1 && placeOf(item.id)}
          onPress={() => openPage('Announcement', { announcementId: item.id })}
        />
      ))}
    </View>
  );
}
