import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { INCIDENT_STATUSES } from '#domain/incidents';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { useScope } from '#src/components/desk/ScopeChoice';
import { IncidentBadges } from '#src/components/incidents/IncidentBadges';
import { IncidentRow, nameOfIncident } from '#src/components/incidents/IncidentRow';
import { Select } from '#src/components/inputs/Select';
import { Toggle } from '#src/components/inputs/Toggle';
import { NoResults } from '#src/components/lists/NoResults';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { Screen } from '#src/components/page/Screen';
import { useGetIncidentQueueInfiniteQuery, WHILE_IN_VIEW } from '#src/redux/incidents/incidents';
import { useUser } from '#src/redux/users/session';
import { formatShortDate, formatTime } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';

/** @import { Incident } from '#domain/schemas/incidents' */

const PENDING = 'pending';
const UNANSWERED = 'unanswered';

/**
 * @param {import('i18next').TFunction} t
 * @returns {import('#src/components/lists/Table').Column<Incident>[]}
 */
const columnsIn = (t) => [
  {
    title: t('incidents.incident'),
    flex: 3,
    render: (incident) => <TwoLines isName text={nameOfIncident(incident)} detail={incident.description} />,
  },
  {
    title: t('lots.label'),
    flex: 2,
    render: (incident) => (
      <TwoLines text={formatPlace(incident)} detail={incident.ownerName ?? t('incidents.entry.places.common')} />
    ),
  },
  {
    title: t('incidents.queue.reportedAt'),
    render: ({ createdAt }) => <TwoLines text={formatShortDate(createdAt)} detail={formatTime(createdAt)} />,
  },
  { title: t('incidents.assign.current'), render: ({ assigneeName }) => <TwoLines text={assigneeName ?? '–'} /> },
  { title: t('staff.terms.status'), flex: 1.5, render: (incident) => <IncidentBadges incident={incident} /> },
];

/** @param {import('#src/utils/navigation').PageProps<'StaffIncidents'>} props */
export default function StaffIncidentsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const status = INCIDENT_STATUSES.find((known) => known === route.params.status);
  const user = useUser();
  const assigneeId = route.params.given === 'me' ? user.id : undefined;
  const unanswered = route.params.status === UNANSWERED || undefined;
  const scope = useScope(buildingId ?? assigneeId);
  const query = useGetIncidentQueueInfiniteQuery({ buildingId, status, assigneeId, unanswered, scope }, WHILE_IN_VIEW);

  return (
    <Screen
      title={t('menu.StaffIncidents')}
      scrolls={false}
      isFullWidth
      action={
        <Button
          icon={Plus}
          label={t('incidents.entry.title')}
          onPress={() => openPage('StaffIncidentForm', { buildingId })}
        />
      }
    >
      <Table
        query={query}
        columns={columnsIn(t)}
        onPressRow={({ id }) => openPage('Incident', { incidentId: id })}
        renderNarrow={(incident) => <IncidentRow incident={incident} />}
        header={
          <BuildingFilterBar isQueue={!assigneeId} buildingId={buildingId}>
            <Select
              isLabelHidden
              label={t('staff.terms.status')}
              options={[
                { value: PENDING, label: t('incidents.queue.pending') },
                { value: UNANSWERED, label: t('desk.filters.unanswered') },
                ...INCIDENT_STATUSES.map((value) => ({ value, label: t(`incidents.statuses.${value}`) })),
              ]}
              value={unanswered ? UNANSWERED : (status ?? PENDING)}
              onChange={(chosen) => navigation.setParams({ status: chosen === PENDING ? undefined : chosen })}
            />
            <Toggle
              role="checkbox"
              label={t('incidents.assign.mine')}
              value={!!assigneeId}
              onChange={(isOn) => navigation.setParams({ given: isOn ? 'me' : undefined })}
            />
          </BuildingFilterBar>
        }
        empty={
          status || unanswered || buildingId || assigneeId ? (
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
