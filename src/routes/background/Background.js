import { useEffect } from 'react';
import { useHasHomeSettled } from '#src/redux/home';
import { keepAppOffline } from '#src/utils/device/runtime/appShell';
import DraftSender from './DraftSender';
import GrantsWatcher from './GrantsWatcher';
import ListsPrefetch from './ListsPrefetch';
import NoticeWatcher from './NoticeWatcher';
import OutboxSender from './OutboxSender';
import PaymentsWatcher from './PaymentsWatcher';
import PerformanceReporter from './PerformanceReporter';
import PushListener from './PushListener';

const FOR_EVERYONE = [OutboxSender, PushListener, NoticeWatcher, PerformanceReporter];
const FOR_COOWNERS = [GrantsWatcher, ListsPrefetch, PaymentsWatcher, DraftSender, ...FOR_EVERYONE];

/**
 * Starts what runs beside the pages (offline copies, drafts, push) once Home's one request is out of the way.
 * All of it loads with Home, so that no code has to be fetched before a draft is sent or the contacts are saved.
 * @param {{ role: string }} props
 */
export function Background({ role }) {
  const hasSettled = useHasHomeSettled();
  useEffect(() => void (hasSettled && keepAppOffline()), [hasSettled]);
  return hasSettled && (role === 'staff' ? FOR_EVERYONE : FOR_COOWNERS).map((Worker, index) => <Worker key={index} />);
}
