import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dataOf, PendingState, useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useIncident } from '#src/redux/incidents/incidents';
import { formatPlace } from '#src/utils/formatPlace';
import { Composer } from './Composer';
import { StatusBar } from './StatusBar';
import { Thread } from './Thread';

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
  const { id, category } = incident;
  return (
    <Screen
      key={id}
      title={t(`incidents.categories.${category}`)}
      subtitle={formatPlace(incident)}
      scrolls={false}
      footer={<Composer incident={incident} />}
    >
      <StatusBar incident={incident} />
      <Thread incident={incident} />
    </Screen>
  );
}
