import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { INCIDENT_STATUSES } from '../../../../domain/incidents';
import { BuildingFilterBar } from '../../../components/BuildingFilterBar';
import { EmptyState } from '../../../components/EmptyState';
import { IncidentBadges } from '../../../components/IncidentBadges';
import { IncidentRow } from '../../../components/IncidentRow';
import { NoResults } from '../../../components/NoResults';
import { Screen } from '../../../components/Screen';
import { Select } from '../../../components/Select';
import { Table } from '../../../components/Table';
import { TwoLines } from '../../../components/TwoLines';
import { useGetIncidentQueueInfiniteQuery, WHILE_IN_VIEW } from '../../../redux/incidents';
import { formatShortDate, formatTime } from '../../../utils/format';
import { formatPlace } from '../../../utils/formatPlace';
import { openPage } from '../../../utils/navigation';

/** @import { Incident } from '../../../../domain/schemas/incidents' */

const PENDING = 'pending';

/**
 * @param {import('i18next').TFunction} t
 * @returns {import('../../../components/Table').Column<Incident>[]}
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
  { title: t('desk.terms.status'), flex: 1.5, render: (incident) => <IncidentBadges incident={incident} /> },
];

/** @param {import('../../../utils/navigation').PageProps<{ buildingId?: string, status?: string }>} props */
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
              label={t('desk.terms.status')}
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
