import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Plate } from '#src/components/basics/Plate';
import { showErrorToast } from '#src/components/basics/Toast';
import { dial } from '#src/utils/device/dialler';

/** @import { Contact } from '#domain/schemas/contacts' */

/** @param {{ contact: Pick<Contact, 'label' | 'phone' | 'displayPhone' | 'hours'> }} props */
export function EmergencyPlate({ contact }) {
  const { t } = useTranslation();
  return (
    <Plate
      isEmergency
      overline={t('contacts.emergencyNumber')}
      amount={contact.displayPhone}
      detail={[contact.label, contact.hours].filter(Boolean).join('\n')}
    >
      <Button
        icon={Phone}
        label={t('contacts.call')}
        spokenLabel={t('contacts.callEmergency')}
        onPress={() => dial(contact.phone).catch(showErrorToast)}
      />
    </Plate>
  );
}
