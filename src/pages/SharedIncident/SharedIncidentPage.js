import { useTranslation } from 'react-i18next';
import { PENDING_STATUSES } from '#domain/incidents';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { FollowButton } from '#src/components/incidents/FollowButton';
import { IncidentBadges } from '#src/components/incidents/IncidentBadges';
import { IncidentUpdates } from '#src/components/incidents/IncidentUpdates';
import { dataOf, QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { WHILE_IN_VIEW } from '#src/redux/incidents/incidents';
import { useGetSharedIncidentQuery } from '#src/redux/incidents/sharedIncidents';
import { useListedMeanwhile } from '#src/redux/offline/listed';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @typedef {import('#domain/schemas/building/sharedIncidents').SharedIncident} SharedIncident */

/** Where the reader stands, which decides the page's one action. @param {SharedIncident} incident */
function standingIn({ status, isFollowing, ownIncidentId }) {
  const isOver = !PENDING_STATUSES.includes(status);
  if (ownIncidentId) return isOver ? 'reportedAndOver' : 'reported';
  if (isOver) return 'over';
  return isFollowing ? 'following' : 'outside';
}

/** @param {{ incident: SharedIncident }} props */
function Action({ incident }) {
  const { t } = useTranslation();
  const { ownIncidentId } = incident;
  if (ownIncidentId) {
    return (
      <Button
        variant="secondary"
        label={t('incidents.shared.openOwn')}
        onPress={() => openPage('Incident', { incidentId: ownIncidentId })}
      />
    );
  }
  if (standingIn(incident) !== 'over') return <FollowButton incident={incident} />;
  return <Button variant="secondary" label={t('incidents.newRequest')} onPress={() => openPage('IncidentForm')} />;
}

/** @param {import('#src/utils/navigation').PageProps<'SharedIncident'>} props */
export default function SharedIncidentPage({ route }) {
  const { t } = useTranslation();
  const { incidentId } = route.params;
  const query = useListedMeanwhile(
    useGetSharedIncidentQuery(incidentId, WHILE_IN_VIEW),
    'getSharedIncidents',
    incidentId,
  );
  const shown = dataOf(query);

  return (
    <Screen
      title={shown?.title ?? t('incidents.shared.one')}
      subtitle={shown?.buildingName}
      action={shown && <Action incident={shown} />}
    >
      <QueryState query={query}>
        {(incident) => (
          <>
            <Group isInline gap="s">
              <IncidentBadges incident={incident} />
              <Text variant="detail" color="secondary">
                {t('incidents.shared.since', { date: formatDate(incident.createdAt) })}
              </Text>
            </Group>
            <Banner message={t(`incidents.shared.standing.${standingIn(incident)}`)} />
            <IncidentUpdates updates={incident.updates} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
