import Activity from 'lucide-react-native/icons/activity';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';

/** @typedef {Record<string, import('../components/theme').Icon>} Links Icons by page name; the labels are `menu.<name>`. */

/** @type {Links} */
export const TAB_ICONS = { Home: House, Payments: CreditCard, Meetings: CalendarDays, Assistance: Wrench };

/** @type {Record<string, { title?: string, links: Links }[]>} */
export const MENUS = {
  coowner: [
    { links: TAB_ICONS },
    { links: { Documents: FileText, Contacts: Phone } },
    { links: { Notifications: Bell, Profile: CircleUser } },
  ],
  staff: [
    { links: { StaffHome: House, Notifications: Bell } },
    { title: 'queues', links: { StaffIncidents: Wrench, StaffRequests: Inbox, StaffDeletions: UserX } },
    {
      title: 'property',
      links: {
        StaffBuildings: Building,
        StaffInvitations: MailPlus,
        StaffMeetings: CalendarDays,
        StaffDocuments: FileText,
        StaffContacts: Phone,
      },
    },
    {
      title: 'money',
      links: {
        StaffCallBatches: ReceiptEuro,
        StaffCalls: Banknote,
        StaffArrears: ClockAlert,
        StaffPayments: CreditCard,
      },
    },
    { title: 'firm', links: { StaffTeam: Users, StaffStatus: Activity, StaffPerformance: Gauge, Profile: CircleUser } },
  ],
};
