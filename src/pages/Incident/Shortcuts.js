import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '#src/components/basics/Row';
import { useUser } from '#src/redux/users/session';
import { openPage } from '#src/utils/navigation';
import { StaffTools } from './staff/StaffTools';

/**
 * Staff's tools, and the way to the shared incident to which this one is attached.
 * @param {{ incident: import('#domain/schemas/incidents').Incident }} props
 */
export function Shortcuts({ incident }) {
  const { t } = useTranslation();
  const isStaff = useUser().role === 'staff';
  const { sharedIncidentId, sharedTitle } = incident;
  if (!isStaff && !sharedIncidentId) return null;
  return (
    <View>
      {isStaff && <StaffTools incident={incident} />}
      {!!sharedIncidentId && !!sharedTitle && (
        <Row
          icon={Building}
          title={sharedTitle}
          detail={t('incidents.shared.link')}
          onPress={() => openPage(isStaff ? 'Incident' : 'SharedIncident', { incidentId: sharedIncidentId })}
        />
      )}
    </View>
  );
}
