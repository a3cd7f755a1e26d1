import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { INCIDENT_STATUSES } from '../../../../domain/incidents';
import { BuildingSelect } from '../../../components/BuildingField';
import { Choice } from '../../../components/Choice';
import { EmptyState } from '../../../components/EmptyState';
import { IncidentBadges } from '../../../components/IncidentBadges';
import { IncidentRow } from '../../../components/IncidentRow';
import { Screen } from '../../../components/Screen';
import { Table } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { useGetIncidentQueueInfiniteQuery, WHILE_IN_VIEW } from '../../../redux/incidents';
import { formatShortDate, formatTime } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';

/** @import { Incident } from '../../../../domain/schemas/incidents' */

const PENDING = 'pending';

/** @param {{ title: string, detail: string | null }} props */
function TwoLines({ title, detail }) {
  return (
    <>
      <Text variant="label">{title}</Text>
      <Text variant="detail" color="secondary" numberOfLines={2}>
        {detail}
      </Text>
    </>
  );
}

/**
 * @param {import('i18next').TFunction} t
 * @returns {import('../../../components/Table').Column<Incident>[]}
 */
const columnsIn = (t) => [
  {
    title: t('incidents.incident'),
    flex: 3,
    render: ({ category, description }) => (
      <TwoLines title={t(`incidents.categories.${category}`)} detail={description} />
    ),
  },
  {
    title: t('lots.label'),
    flex: 2,
    render: ({ lotNumber, buildingName, ownerName }) => (
      <TwoLines title={t('incidents.place', { lotNumber, buildingName })} detail={ownerName} />
    ),
  },
  {
    title: t('incidents.queue.reportedAt'),
    render: ({ createdAt }) => `${formatShortDate(createdAt)}\n${formatTime(createdAt)}`,
  },
  { title: t('incidents.queue.status'), flex: 1.5, render: (incident) => <IncidentBadges incident={incident} /> },
];

/** @param {import('../../../utils/navigation').PageProps<{ buildingId?: string, status?: string }>} props */
export default function StaffIncidentsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const status = INCIDENT_STATUSES.find((known) => known === route.params.status);
  const query = useGetIncidentQueueInfiniteQuery({ buildingId, status }, WHILE_IN_VIEW);
  const empty = status || buildingId ? 'noMatch' : 'empty';

  return (
    <Screen title={t('menu.StaffIncidents')} scrolls={false} isFullWidth>
      <Table
        query={query}
        columns={columnsIn(t)}
        onPressRow={({ id }) => openPage('Incident', { incidentId: id })}
        renderNarrow={(incident) => <IncidentRow incident={incident} />}
        header={
          <>
            <BuildingSelect
              isLabelHidden
              noneLabel={t('incidents.queue.allBuildings')}
              value={buildingId}
              onChange={(chosen) => navigation.setParams({ buildingId: chosen || undefined })}
            />
            <Choice
              isLabelHidden
              label={t('incidents.queue.status')}
              options={[
                { value: PENDING, label: t('incidents.queue.pending') },
                ...INCIDENT_STATUSES.map((value) => ({ value, label: t(`incidents.statuses.${value}`) })),
              ]}
              value={status ?? PENDING}
              onChange={(chosen) => navigation.setParams({ status: chosen === PENDING ? undefined : chosen })}
            />
          </>
        }
        empty={
          <EmptyState
            icon={Wrench}
            title={t(`incidents.queue.${empty}Title`)}
            message={t(`incidents.queue.${empty}Message`)}
          />
        }
      />
    </Screen>
  );
}
