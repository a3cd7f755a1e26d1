import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Euro from 'lucide-react-native/icons/euro';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '#src/components/basics/Columns';
import { Fact } from '#src/components/basics/Fact';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { ownerOf } from '#src/components/buildings/LotRow';
import { openOwner } from '#src/components/owners/ownerLabels';
import { Sales } from '#src/components/owners/Sales';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { LotTenants } from '#src/components/tenants/LotTenants';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { formatDate, formatFloor, formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { DeleteLotSheet } from './DeleteLotSheet';
import { LotAccess } from './LotAccess';
import { LotOwner } from './LotOwner';

/** @import { StaffLot } from '#domain/schemas/buildings' */

/** @param {{ lot: StaffLot }} props */
function LotFacts({ lot }) {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.building.facts')}>
      {lot.floor !== null && <Fact label={t('staff.lot.floor')} value={formatFloor(lot.floor)} />}
      {lot.surfaceM2 !== null && (
        <Fact label={t('staff.lot.surface')} value={t('staff.lot.squareMetres', { surface: lot.surfaceM2 })} />
      )}
      <Fact label={t('staff.lot.generalShares')} value={formatNumber(lot.shares)} />
      {Object.entries(lot.keys).map(([name, shares]) => (
        <Fact key={name} label={t('staff.lot.keyShares', { name })} value={formatNumber(shares)} />
      ))}
      {!!lot.ownedSince && <Fact label={t('staff.lot.ownedSince')} value={formatDate(lot.ownedSince)} />}
    </Section>
  );
}

/** @param {{ lot: StaffLot }} props */
function LotLinks({ lot }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const open = (/** @type {import('#src/utils/pageParams').PageName} */ page) => () =>
    openPage(page, { lotId: lot.id });
  return (
    <Section title={t('staff.building.manage')}>
      <Row icon={Banknote} title={t('staff.lot.calls')} onPress={open('StaffCalls')} />
      <Row icon={Euro} title={t('staff.terms.lotCall')} onPress={open('StaffCallForm')} />
      <Row icon={FileText} title={t('menu.StaffDocuments')} onPress={open('StaffDocuments')} />
      <Row
        icon={KeyRound}
        title={t('ownership.sale.title')}
        onPress={() => openPage('StaffSale', { ownerAccountId: lot.ownerAccountId, lotId: lot.id })}
      />
      <Row icon={ArrowRightLeft} title={t('ownership.move.title')} onPress={open('StaffLotMove')} />
      <Row
        icon={Building}
        title={lot.buildingName}
        onPress={() => openPage('StaffBuilding', { buildingId: lot.buildingId })}
      />
      <Row icon={Trash} title={t('removals.lot.delete')} onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteLotSheet lot={lot} onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffLot'>} props */
export default function StaffLotPage({ route }) {
  const { t } = useTranslation();
  const { lotId } = route.params;
  const query = useGetStaffLotQuery(lotId);
  const loaded = query.currentData;
  const edit = () => loaded && openPage('StaffLotForm', { buildingId: loaded.buildingId, lotId });

  return (
    <Screen
      title={loaded ? t('lots.number', { number: loaded.number }) : t('lots.label')}
      subtitle={loaded && `${t(`lots.types.${loaded.type}`)} · ${loaded.buildingName}`}
      isFullWidth
      tools={loaded && <IconButton icon={Pencil} label={t('staff.lot.editTitle')} onPress={edit} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(lot) => (
          <>
            <LotOwner ownerAccountId={lot.ownerAccountId} />
            <Columns>
              <>
                <LotAccess lot={lot} />
                <LotFacts lot={lot} />
              </>
              <>
                <LotLinks lot={lot} />
                <LotTenants lotId={lot.id} />
                <Sales lotId={lot.id} />
                {lot.pastOwners.length > 0 && (
                  <Section title={t('staff.lot.pastOwners')}>
                    {lot.pastOwners.map((past) => (
                      <Row
                        key={past.id}
                        title={ownerOf(past)}
                        detail={t('staff.lot.soldOn', { date: formatDate(past.endedOn) })}
                        onPress={() => openOwner(past.ownerAccountId)}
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
