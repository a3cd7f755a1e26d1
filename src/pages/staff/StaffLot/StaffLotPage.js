import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Euro from 'lucide-react-native/icons/euro';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/Columns';
import { Fact } from '../../../components/Fact';
import { IconButton } from '../../../components/IconButton';
import { ownerOf } from '../../../components/LotRow';
import { Plate } from '../../../components/Plate';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useGetStaffLotQuery } from '../../../redux/buildings';
import { formatDate, formatFloor, formatLot, formatNumber } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';
import { LotAccess } from './LotAccess';

/** @import { StaffLot } from '../../../../domain/schemas/buildings' */

/** @param {{ lot: StaffLot }} props */
function LotFacts({ lot }) {
  const { t } = useTranslation();
  return (
    <Section title={t('desk.building.facts')}>
      {lot.floor !== null && <Fact label={t('desk.lot.floor')} value={formatFloor(lot.floor)} />}
      {lot.surfaceM2 !== null && (
        <Fact label={t('desk.lot.surface')} value={t('desk.lot.squareMetres', { surface: lot.surfaceM2 })} />
      )}
      <Fact label={t('desk.lot.generalShares')} value={formatNumber(lot.shares)} />
      {Object.entries(lot.keys).map(([name, shares]) => (
        <Fact key={name} label={t('desk.lot.keyShares', { name })} value={formatNumber(shares)} />
      ))}
      {!!lot.ownedSince && <Fact label={t('desk.lot.ownedSince')} value={formatDate(lot.ownedSince)} />}
    </Section>
  );
}

/** @param {{ lot: StaffLot }} props */
function LotLinks({ lot }) {
  const { t } = useTranslation();
  const open = (/** @type {string} */ page) => () => openPage(page, { lotId: lot.id });
  return (
    <Section title={t('desk.building.manage')}>
      <Row icon={Banknote} title={t('desk.lot.calls')} onPress={open('StaffCalls')} />
      <Row icon={Euro} title={t('desk.terms.lotCall')} onPress={open('StaffCallForm')} />
      <Row icon={FileText} title={t('menu.StaffDocuments')} onPress={open('StaffDocuments')} />
      <Row icon={KeyRound} title={t('desk.sale.title')} onPress={open('StaffSale')} />
      <Row
        icon={Building}
        title={lot.buildingName}
        onPress={() => openPage('StaffBuilding', { buildingId: lot.buildingId })}
      />
    </Section>
  );
}

/** @param {import('../../../utils/navigation').PageProps<{ lotId: string }>} props */
export default function StaffLotPage({ route }) {
  const { t } = useTranslation();
  const { lotId } = route.params;
  const query = useGetStaffLotQuery(lotId);
  const loaded = query.currentData;
  const edit = () => openPage('StaffLotForm', { buildingId: loaded?.buildingId, lotId });

  return (
    <Screen
      title={loaded ? t('lots.number', { number: loaded.number }) : t('lots.label')}
      isFullWidth
      tools={loaded && <IconButton icon={Pencil} label={t('desk.lot.editTitle')} onPress={edit} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(lot) => (
          <>
            <Plate overline={lot.buildingName} title={formatLot(lot)} detail={ownerOf(lot)} />
            <Columns>
              <>
                <LotAccess lot={lot} />
                <LotFacts lot={lot} />
              </>
              <>
                <LotLinks lot={lot} />
                {lot.pastOwners.length > 0 && (
                  <Section title={t('desk.lot.pastOwners')}>
                    {lot.pastOwners.map((past) => (
                      <Row
                        key={past.id}
                        title={ownerOf(past)}
                        detail={t('desk.lot.soldOn', { date: formatDate(past.endedOn) })}
                      />
                    ))}
                  </Section>
                )}
              </>
            </Columns>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
