import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Phone from 'lucide-react-native/icons/phone';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { IconButton } from '#src/components/basics/IconButton';
import { SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { LotSelect } from '#src/components/buildings/LotSelect';
import { PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import { AS_LOADED } from '#src/redux/api';
import { useGetHomeQuery } from '#src/redux/home';
import { useUser } from '#src/redux/users/session';
import { formatLot, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { BalancePlate } from './BalancePlate';
import { describeUnread, FollowUp } from './FollowUp';

/** @import { HomeLot } from '#domain/schemas/home' */

/** @param {{ lot: HomeLot }} props */
function LotRow({ lot }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<SmallPlate text={lot.number} />}
      title={t(`lots.types.${lot.type}`)}
      detail={lot.building.name}
      value={lot.balanceCents > 0 ? formatMoney(lot.balanceCents) : undefined}
      spokenLabel={[formatLot(lot), lot.building.name, lot.balanceCents > 0 && formatMoney(lot.balanceCents)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openPage('LotDetail', { lotId: lot.id })}
    />
  );
}

const renderLot = (/** @type {HomeLot} */ lot) => <LotRow lot={lot} />;

export default function HomePage() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useGetHomeQuery(undefined, AS_LOADED);
  const [lotId, setLotId] = useState(/** @type {string | undefined} */ (undefined));

  const home = query.currentData;
  const chosenLot = home?.lots.find((lot) => lot.id === lotId);
  const lots = chosenLot ? [chosenLot] : (home?.lots ?? []);
  const titleOfLots = useCallback(() => t('home.lots', { count: lots.length }), [t, lots.length]);
  const unread = home?.unreadNotifications ?? 0;

  return (
    <Screen
      title={t('menu.Home')}
      subtitle={t('home.greeting', { name: user.displayName === user.email ? '' : user.displayName })}
      scrolls={false}
      tools={
        <>
          <IconButton
            icon={Bell}
            count={unread}
            label={unread > 0 ? describeUnread(unread) : t('menu.Notifications')}
            onPress={() => openPage('Notifications')}
          />
          <IconButton icon={CircleUser} label={t('menu.Profile')} onPress={() => openPage('Profile')} />
        </>
      }
    >
      <PagedList
        query={{ ...query, currentData: home && { items: lots } }}
        sectionOf={titleOfLots}
        renderItem={renderLot}
        header={
          home &&
          lots.length > 0 && (
            <Group gap="l">
              <LotSelect value={chosenLot?.id} onChange={setLotId} />
              <BalancePlate totals={chosenLot ?? home} lotId={chosenLot?.id} />
              <FollowUp home={home} lot={chosenLot} />
            </Group>
          )
        }
        empty={
          <EmptyState icon={Building} title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
            <Button variant="secondary" icon={Phone} label={t('menu.Contacts')} onPress={() => openPage('Contacts')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
