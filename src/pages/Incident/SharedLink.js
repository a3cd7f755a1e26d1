import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { useUser } from '#src/redux/users/session';
import { openPage } from '#src/utils/navigation';

/** From an incident to the shared one to which it is attached. @param {{ incident: import('#domain/schemas/incidents').Incident }} props */
export function SharedLink({ incident: { sharedIncidentId, sharedTitle } }) {
  const { t } = useTranslation();
  const page = useUser().role === 'staff' ? 'Incident' : 'SharedIncident';
  if (!sharedIncidentId || !sharedTitle) return null;
  return (
    <Row
      icon={Building}
      title={sharedTitle}
      detail={t('incidents.shared.link')}
      onPress={() => openPage(page, { incidentId: sharedIncidentId })}
    />
  );
}
