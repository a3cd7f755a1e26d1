import Building from 'lucide-react-native/icons/building';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { figureOn, narrowToLot } from '#domain/accounting/standing';
import { parisDateOf } from '#domain/dates';
import { Fact } from '#src/components/basics/Fact';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { ManagerSection } from '#src/components/buildings/ManagerSection';
import { wordFigure } from '#src/components/money/FigurePlate';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { AS_LOADED } from '#src/redux/api';
import { useGetLotQuery } from '#src/redux/buildings/lots';
import { useGetHomeQuery, useMyLots } from '#src/redux/home';
import { formatFloor, formatLot, formatNumber, formatShareKey } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @typedef {import('#domain/schemas/lots').Lot & { totalShares?: number }} ShownLot */

/** @param {{ lot: ShownLot }} props */
function Description({ lot }) {
  const { t } = useTranslation();
  const shares = [lot.shares, lot.totalShares]
    .filter((count) => count !== undefined)
    .map(formatNumber)
    .join(' / ');
  return (
    <Section title={t('lotDetail.description')}>
      <Fact label={t('lotDetail.number')} value={lot.number} />
      <Fact label={t('lotDetail.type')} value={t(`lots.types.${lot.type}`)} />
      <Fact
        label={t('lotDetail.floor')}
        value={lot.floor === null ? t('lotDetail.notGiven') : formatFloor(lot.floor)}
      />
      <Fact
        label={t('lotDetail.surface')}
        value={lot.surfaceM2 === null ? t('lotDetail.notGiven') : `${formatNumber(lot.surfaceM2)}\u00a0m²`}
      />
      <Fact label={t('lotDetail.shares')} value={shares} />
      {Object.entries(lot.keys).map(([key, count]) => (
        <Fact key={key} label={t('lotDetail.keyShares', { key: formatShareKey(key) })} value={formatNumber(count)} />
      ))}
      <Fact label={t('lotDetail.owner')} value={lot.ownerName || t('lotDetail.notGiven')} />
    </Section>
  );
}

/** The same figure as Home's for this lot. @param {{ lot: import('#domain/schemas/home').HomeLot }} props */
function BalanceRow({ lot }) {
  const { t } = useTranslation();
  const accounts = useGetHomeQuery(undefined, AS_LOADED).data?.accounts ?? [];
  const { title, amount, detail, notes } = wordFigure(
    t,
    figureOn(narrowToLot(accounts, lot), parisDateOf(new Date())),
    'lotSettled',
  );
  return (
    <Row
      icon={CreditCard}
      title={title}
      detail={[detail, ...notes].filter(Boolean).join('\n')}
      value={amount}
      onPress={() => openPage('Payments', { lotId: lot.id })}
    />
  );
}

/** @param {import('#src/utils/navigation').PageProps<'LotDetail'>} props */
export default function LotDetailPage({ route }) {
  const { t } = useTranslation();
  const { lotId } = route.params;
  const query = useGetLotQuery(lotId);
  // Home's copy has all but the building's total, so the page opens at once, and offline.
  const homeLot = useMyLots().find((lot) => lot.id === lotId);

  return (
    <Screen title={t('lotDetail.title')} onRefresh={query.refetch}>
      <QueryState query={{ ...query, currentData: /** @type {ShownLot | undefined} */ (query.currentData ?? homeLot) }}>
        {(lot) => (
          <>
            <Plate overline={formatLot(lot)} title={lot.building.name} detail={lot.building.address} />
            <View>
              {homeLot && <BalanceRow lot={homeLot} />}
              <Row icon={Users} title={t('lotDetail.tenants')} onPress={() => openPage('Tenants', { lotId })} />
              <Row icon={FileText} title={t('lotDetail.documents')} onPress={() => openPage('Documents', { lotId })} />
              <Row
                icon={Wrench}
                title={t('lotDetail.reportIncident')}
                onPress={() => openPage('IncidentForm', { lotId })}
              />
              <Row
                icon={Building}
                title={t('menu.Building')}
                onPress={() => openPage('Building', { buildingId: lot.buildingId })}
              />
            </View>
            <Description lot={lot} />
            <ManagerSection building={lot.building} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
