import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parisDateOf } from '#domain/dates';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { BuildingPhoto } from '#src/components/buildings/BuildingPhoto';
import { ManagerSection } from '#src/components/buildings/ManagerSection';
import { SharedIncidents } from '#src/components/incidents/SharedIncidents';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetOverviewQuery } from '#src/redux/buildings/council';
import { useNewsOf } from '#src/redux/buildings/news';
import { useMyLots } from '#src/redux/home';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { BuildingNews } from './BuildingNews';

/** @import { BuildingOverview } from '#domain/schemas/building/overview' */
/** @typedef {Pick<BuildingOverview, 'name' | 'address' | 'managerName' | 'managerPhone'> & Partial<BuildingOverview>} Shown */

/** @param {{ members: BuildingOverview['council'] }} props */
function Council({ members }) {
  const { t } = useTranslation();
  return (
    <Section title={t('council.title')}>
      {members.map(({ name, isChair }, index) => (
        <Row key={index} title={name} detail={isChair ? t('council.chair') : undefined} />
      ))}
      <Note text={t(members.length > 0 ? 'council.role' : 'council.nobody')} />
    </Section>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'Building'>} props */
export default function BuildingPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetOverviewQuery(buildingId);
  const news = useNewsOf(buildingId);
  // Home's copy has the address and the manager, so the page opens at once, and offline.
  const known = useMyLots().find((lot) => lot.buildingId === buildingId)?.building;

  return (
    <Screen title={t('menu.Building')} onRefresh={() => Promise.all([query.refetch(), news.refetch()])}>
      <QueryState query={{ ...query, currentData: /** @type {Shown | undefined} */ (query.currentData ?? known) }}>
        {(building) => (
          <>
            <Group gap="s">
              {!!building.photoUrl && <BuildingPhoto url={building.photoUrl} />}
              <Plate title={building.name} detail={building.address} />
            </Group>
            <View>
              <Row
                icon={FileText}
                title={t('building.documents')}
                onPress={() => openPage('Documents', { buildingId })}
              />
              {!!building.ownSeatEndsOn && building.ownSeatEndsOn >= parisDateOf(new Date()) && (
                <Row
                  icon={Landmark}
                  title={t('menu.Council')}
                  detail={t('council.ownTerm', { date: formatDate(building.ownSeatEndsOn) })}
                  onPress={() => openPage('Council', { buildingId })}
                />
              )}
            </View>
            <BuildingNews query={news} />
            <SharedIncidents buildingId={buildingId} />
            <ManagerSection building={building} />
            {building.council && <Council members={building.council} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
