import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Euro from 'lucide-react-native/icons/euro';
import Mail from 'lucide-react-native/icons/mail';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { Columns } from '#src/components/basics/Columns';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { openPage } from '#src/utils/navigation';

const FORMS = /** @type {const} */ ([
  { page: 'StaffCallBatchForm', label: 'buildingCall', icon: ReceiptEuro },
  { page: 'StaffCallForm', label: 'lotCall', icon: Euro },
  { page: 'StaffInvitationForm', label: 'invitation', icon: MailPlus },
  { page: 'StaffMeetingForm', label: 'meeting', icon: CalendarPlus },
  { page: 'StaffContactForm', label: 'contact', icon: Phone },
]);
const LISTS = /** @type {const} */ ([
  ['StaffBuildings', Building],
  ['StaffTill', Banknote],
  ['StaffArrears', ClockAlert],
  ['StaffInvitations', Mail],
]);

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Columns>
      <Section title={t('staff.home.create')}>
        {FORMS.map(({ page, label, icon }) => (
          <Row key={page} icon={icon} title={t(`staff.home.${label}`)} onPress={() => openPage(page)} />
        ))}
      </Section>
      <Section title={t('staff.home.browse')}>
        {LISTS.map(([page, icon]) => (
          <Row key={page} icon={icon} title={t(`menu.${page}`)} onPress={() => openPage(page)} />
        ))}
      </Section>
    </Columns>
  );
}
