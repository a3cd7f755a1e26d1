import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { nameOfIncident } from '#src/components/incidents/IncidentRow';
import { dataOf, PendingState, useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen, usePageColumn } from '#src/components/page/Screen';
import { useIsCramped, useIsWide } from '#src/components/theme';
import { useIncident } from '#src/redux/incidents/incidents';
import { formatPlace } from '#src/utils/formatPlace';
import { Composer } from './Composer';
import { Report } from './Report';
import { Shortcuts } from './Shortcuts';
import { SharedParts } from './staff/SharedParts';
import { StatusBar } from './StatusBar';
import { Thread } from './Thread';

/**
 * The shortcuts stay in view at a desk. On a phone they scroll with the thread, which the keyboard would leave no room.
 * On a cramped one, so does the status.
 * @param {{ incident: import('#domain/schemas/incidents').Incident }} props
 */
function Conversation({ incident }) {
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const status = <StatusBar incident={incident} />;
  const shortcuts = <Shortcuts incident={incident} />;
  const header = (
    <>
      {isCramped && status}
      {shortcuts}
    </>
  );
  return (
    <>
      <View style={usePageColumn()}>
        {!isCramped && status}
        {isWide && shortcuts}
      </View>
      <Thread incident={incident} header={!isWide && header} />
    </>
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
        <View>
          <StatusBar incident={incident} />
          <Shortcuts incident={incident} />
        </View>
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
      <Conversation incident={incident} />
    </Screen>
  );
}
