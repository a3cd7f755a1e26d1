import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Phone from 'lucide-react-native/icons/phone';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { figureOn } from '#domain/accounting/standing';
import { parisDateOf } from '#domain/dates';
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

/** @import { Home, HomeLot } from '#domain/schemas/home' */

/** @param {{ lot: HomeLot, dueCents: number | undefined }} props */
function LotRow({ lot, dueCents }) {
  const { t } = useTranslation();
  const value = dueCents ? formatMoney(dueCents) : undefined;
  return (
    <Row
      leading={<SmallPlate text={lot.number} />}
      title={t(`lots.types.${lot.type}`)}
      detail={lot.building.name}
      value={value}
      spokenLabel={[formatLot(lot), lot.building.name, value].filter(Boolean).join(', ')}
      onPress={() => openPage('LotDetail', { lotId: lot.id })}
    />
  );
}

/**
 * Each lot's part of the calls behind the plate's figure. Credit is the account's, and comes off on the plate alone.
 * @param {Home['accounts']} accounts
 * @param {string} today
 */
function sumByLot(accounts, today) {
  /** @type {Map<string | null, number>} */
  const sums = new Map();
  for (const { lotId, amountCents } of figureOn(accounts, today).parts.flatMap(({ calls }) => calls))
    sums.set(lotId, (sums.get(lotId) ?? 0) + amountCents);
  return sums;
}

export default function HomePage() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useGetHomeQuery(undefined, AS_LOADED);
  const [lotId, setLotId] = useState(/** @type {string | undefined} */ (undefined));

  const home = query.currentData;
  const chosenLot = home?.lots.find((lot) => lot.id === lotId);
  const lots = chosenLot ? [chosenLot] : (home?.lots ?? []);
  const titleOfLots = useCallback(() => t('home.lots', { count: lots.length }), [t, lots.length]);
  const today = parisDateOf(new Date());
  // For a single lot, the plate says it all.
  const accounts = lots.length > 1 ? home?.accounts : undefined;
  const renderLot = useMemo(() => {
    const sums = sumByLot(accounts ?? [], today);
    return function drawLot(/** @type {HomeLot} */ lot) {
      return <LotRow lot={lot} dueCents={sums.get(lot.id)} />;
    };
  }, [accounts, today]);
  const hasSold = !!home?.hasStatement && lots.length === 0;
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
          (lots.length > 0 || hasSold) && (
            <Group gap="l">
              <LotSelect value={chosenLot?.id} onChange={setLotId} />
              <BalancePlate accounts={home.accounts} lot={chosenLot} />
              {!hasSold && <FollowUp home={home} lot={chosenLot} />}
            </Group>
          )
        }
        empty={
          <EmptyState
            icon={Building}
            title={t(hasSold ? 'home.soldTitle' : 'home.emptyTitle')}
            message={t(hasSold ? 'home.soldMessage' : 'home.emptyMessage')}
          >
            {hasSold && (
              <Button variant="secondary" label={t('home.statement')} onPress={() => openPage('Statement')} />
            )}
            <Button variant="secondary" icon={Phone} label={t('menu.Contacts')} onPress={() => openPage('Contacts')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
