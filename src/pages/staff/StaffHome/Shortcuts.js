import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Euro from 'lucide-react-native/icons/euro';
import FileUp from 'lucide-react-native/icons/file-up';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Section } from '#src/components/basics/Section';
import { openPage } from '#src/utils/navigation';

const FORMS = /** @type {const} */ ([
  { page: 'StaffTill', label: 'receipt', icon: Banknote },
  { page: 'StaffCallBatchForm', label: 'buildingCall', icon: ReceiptEuro },
  { page: 'StaffCallForm', label: 'lotCall', icon: Euro },
  { page: 'StaffInvitationForm', label: 'invitation', icon: MailPlus },
  { page: 'StaffMeetingForm', label: 'meeting', icon: CalendarPlus },
  { page: 'StaffAnnouncementForm', label: 'announcement', icon: Megaphone },
  { page: 'StaffDocumentForm', label: 'documents', icon: FileUp },
  { page: 'StaffContactForm', label: 'contact', icon: Phone },
]);

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.home.create')}>
      {FORMS.map(({ page, label, icon }) => (
        <Button
          key={page}
          isCompact
          variant="quiet"
          icon={icon}
          label={t(`staff.home.${label}`)}
          onPress={() => openPage(page)}
        />
      ))}
    </Section>
  );
}
