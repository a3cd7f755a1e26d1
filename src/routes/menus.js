import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Wrench from 'lucide-react-native/icons/wrench';
import { TABS_ROUTE } from '#src/utils/navigation';
import { screensOf } from './areas';
import { STAFF_HOME } from './linking';

/** @typedef {Record<string, import('#src/components/theme').Icon>} Links Icons by page name; the labels are `menu.<name>`. */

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
    { title: 'queues', links: { StaffIncidents: Wrench, StaffRequests: Inbox } },
    { title: 'property', links: { StaffBuildings: Building, StaffMeetings: CalendarDays } },
    { title: 'money', links: { StaffCallBatches: ReceiptEuro, StaffBank: Landmark, StaffArrears: ClockAlert } },
    { links: { StaffFirm: Briefcase, Profile: CircleUser } },
  ],
};

/** Pages that belong under an entry although their address is not under its own. @type {Record<string, string[]>} */
const ALSO_UNDER = {
  Assistance: ['Incident', 'IncidentForm', 'IncidentConfirmation'],
  Documents: ['DocumentStanding', 'OwnerList', 'DocumentRequests', 'DocumentRequest', 'DocumentRequestForm'],
  Payments: ['CallGroup', 'Receipt', 'Statement', 'MandateForm'],
  Profile: ['Privacy', 'DataDeletion'],
  StaffBank: ['StaffTill', 'StaffPayments', 'Receipt', 'StaffDebitQueue'],
  StaffBuildings: [
    'StaffAnnouncements',
    'StaffAnnouncement',
    'StaffAnnouncementForm',
    'StaffContacts',
    'StaffContactForm',
    'StaffDocuments',
    'StaffDocument',
    'StaffDocumentForm',
    'StaffExpiringPapers',
    'DocumentStanding',
    'OwnerList',
    'StaffInvitations',
    'StaffInvitationForm',
    'StaffBuildingForm',
    'StaffLot',
    'StaffOwner',
    'StaffOwnerForm',
    'StaffSale',
    'StaffSaleCancellation',
    'StaffMerge',
    'StaffLotMove',
    'MandateForm',
    'StaffDebitRun',
  ],
  StaffCallBatches: ['StaffCalls', 'StaffCallForm'],
  StaffFirm: ['StaffTeam', 'StaffLetterhead', 'StaffDeletions', 'StaffStatus', 'StaffPerformance'],
  StaffIncidents: ['Incident'],
};

/**
 * @param {string} role
 * @param {string} name
 */
export const isInMenu = (role, name) => MENUS[role].some(({ links }) => name in links);

/**
 * The entry to mark: the page itself, or the one that it is under, or else the one it was opened from.
 * @param {string} role
 * @param {import('@react-navigation/native').NavigationState} state
 */
export function currentEntry(role, { routes }) {
  const screens = screensOf(role);
  const parents = screens.filter(({ name }) => name !== STAFF_HOME && isInMenu(role, name));
  const entries = routes.map(({ name, state, params }) => {
    if (name === TABS_ROUTE) {
      return state?.routes[state.index ?? 0].name ?? /** @type {{ screen?: string }} */ (params ?? {}).screen ?? 'Home';
    }
    if (isInMenu(role, name)) return name;
    const path = screens.find((screen) => screen.name === name)?.path;
    return parents.find((parent) => path?.startsWith(`${parent.path}/`) || ALSO_UNDER[parent.name]?.includes(name))
      ?.name;
  });
  return entries.reverse().find(Boolean);
}
