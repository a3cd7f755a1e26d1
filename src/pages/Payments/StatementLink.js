import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { AS_LOADED } from '#src/redux/api';
import { useGetHomeQuery } from '#src/redux/home';
import { useEntries, useGetMyAccountsQuery, useYears } from '#src/redux/money/statements';
import { openPage } from '#src/utils/navigation';
import { MandateLink } from './MandateLink';

/** The device has little room. Further statements are saved when they are opened. */
const MOST_SAVED_AHEAD = 5;

/** @param {{ ownerAccountId: string }} props */
function SavedAhead({ ownerAccountId }) {
  useEntries({ ownerAccountId });
  useYears(ownerAccountId);
  return null;
}

/** The Payments tab is drawn behind Home, so this has statements ready for use offline without adding to Home's code. */
export function StatementsPrefetch() {
  const accounts = useGetMyAccountsQuery().data?.items.slice(0, MOST_SAVED_AHEAD);
  return accounts?.map(({ id }) => <SavedAhead key={id} ownerAccountId={id} />);
}

/** Not for someone who has only some of an account's lots. @param {{ ownerAccountId: string | undefined }} props */
export function StatementLink({ ownerAccountId }) {
  const { t } = useTranslation();
  const { data: home } = useGetHomeQuery(undefined, AS_LOADED);
  const own = useGetMyAccountsQuery(undefined, AS_LOADED).data?.items;
  const isAnothers = ownerAccountId && own?.every(({ id }) => id !== ownerAccountId);
  if (!home?.hasStatement || isAnothers) return null;
  return (
    <>
      <Row icon={ScrollText} title={t('home.statement')} onPress={() => openPage('Statement', { ownerAccountId })} />
      <Row icon={Mail} title={t('notices.mine.title')} onPress={() => openPage('Notices')} />
      <MandateLink />
    </>
  );
}
