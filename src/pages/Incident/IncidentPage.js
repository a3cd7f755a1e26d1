import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { nameOfIncident } from '#src/components/incidents/IncidentRow';
import { dataOf, PendingState, useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen, usePageColumn } from '#src/components/page/Screen';
import { useIncident } from '#src/redux/incidents/incidents';
import { formatPlace } from '#src/utils/formatPlace';
import { Composer } from './Composer';
import { Report } from './Report';
import { SharedParts } from './staff/SharedParts';
import { StatusBar } from './StatusBar';
import { Thread } from './Thread';

/** @param {{ incident: import('#domain/schemas/incidents').Incident }} props */
function AboveThread({ incident }) {
  return (
    <View style={usePageColumn()}>
      <StatusBar incident={incident} />
    </View>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'Incident'>} props */
export default function IncidentPage({ route }) {
  const { t } = useTranslation();
  const query = useIncident(route.params.incidentId, { isTalking: useIsFocused() });
  const incident = dataOf(query);
  useRefreshOnReturn(query);

  if (!incident) {
    return (
      <Screen title={t('incidents.incident')}>
        <PendingState query={query} />
      </Screen>
    );
  }
  const { id, lotId, title, description } = incident;
  // The common parts have no owner to talk to.
  if (lotId === null) {
    return (
      <Screen
        key={id}
        title={nameOfIncident(incident)}
        subtitle={`${t('incidents.entry.places.common')} · ${incident.buildingName}`}
      >
        <StatusBar incident={incident} />
        {description !== null && <Report incident={incident} />}
        {title !== null && <SharedParts incident={incident} />}
      </Screen>
    );
  }
  return (
    <Screen
      key={id}
      title={nameOfIncident(incident)}
      subtitle={formatPlace(incident)}
      scrolls={false}
      footer={<Composer incident={incident} />}
    >
      <AboveThread incident={incident} />
      <Thread incident={incident} />
    </Screen>
  );
}
