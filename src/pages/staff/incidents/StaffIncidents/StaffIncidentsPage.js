import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { INCIDENT_STATUSES } from '#domain/incidents';
import { EmptyState } from '#src/components/basics/EmptyState';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { IncidentBadges } from '#src/components/incidents/IncidentBadges';
import { IncidentRow } from '#src/components/incidents/IncidentRow';
import { Select } from '#src/components/inputs/Select';
import { NoResults } from '#src/components/lists/NoResults';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { Screen } from '#src/components/page/Screen';
import { useGetIncidentQueueInfiniteQuery, WHILE_IN_VIEW } from '#src/redux/incidents/incidents';
import { formatShortDate, formatTime } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';

/** @import { Incident } from '#domain/schemas/incidents' */

const PENDING = 'pending';

/**
 * @param {import('i18next').TFunction} t
 * @returns {import('#src/components/lists/Table').Column<Incident>[]}
 */
const columnsIn = (t) => [
  {
    title: t('incidents.incident'),
    flex: 3,
    render: ({ category, description }) => (
      <TwoLines isName text={t(`incidents.categories.${category}`)} detail={description} />
    ),
  },
  {
    title: t('lots.label'),
    flex: 2,
    render: (incident) => <TwoLines text={formatPlace(incident)} detail={incident.ownerName} />,
  },
  {
    title: t('incidents.queue.reportedAt'),
    render: ({ createdAt }) => <TwoLines text={formatShortDate(createdAt)} detail={formatTime(createdAt)} />,
  },
  { title: t('staff.terms.status'), flex: 1.5, render: (incident) => <IncidentBadges incident={incident} /> },
];

/** @param {import('#src/utils/navigation').PageProps<'StaffIncidents'>} props */
export default function StaffIncidentsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const status = INCIDENT_STATUSES.find((known) => known === route.params.status);
  const query = useGetIncidentQueueInfiniteQuery({ buildingId, status }, WHILE_IN_VIEW);

  return (
    <Screen title={t('menu.StaffIncidents')} scrolls={false} isFullWidth>
      <Table
        query={query}
        columns={columnsIn(t)}
        onPressRow={({ id }) => openPage('Incident', { incidentId: id })}
        renderNarrow={(incident) => <IncidentRow incident={incident} />}
        header={
          <BuildingFilterBar buildingId={buildingId}>
            <Select
              isLabelHidden
              label={t('staff.terms.status')}
              options={[
                { value: PENDING, label: t('incidents.queue.pending') },
                ...INCIDENT_STATUSES.map((value) => ({ value, label: t(`incidents.statuses.${value}`) })),
              ]}
              value={status ?? PENDING}
              onChange={(chosen) => navigation.setParams({ status: chosen === PENDING ? undefined : chosen })}
            />
          </BuildingFilterBar>
        }
        empty={
          status || buildingId ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={Wrench}
              title={t('incidents.queue.emptyTitle')}
              message={t('incidents.queue.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
