import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { dial } from '../utils/dialler';
import { Button } from './Button';
import { Plate } from './Plate';
import { showErrorToast } from './Toast';

/** @import { Contact } from '../../domain/schemas/contacts' */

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
