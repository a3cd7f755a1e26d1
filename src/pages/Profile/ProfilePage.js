import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Screen } from '#src/components/page/Screen';
import { GuideLink } from '#src/components/users/GuideLink';
import { useUser } from '#src/redux/users/session';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { DetailsForm } from './DetailsForm';
import { OwnRecords } from './OwnRecords';
import { Preferences } from './Preferences';
import { SignOutButton } from './SignOutButton';

export default function ProfilePage() {
  const { t } = useTranslation();
  const { email, role, deletionRequestedAt } = useUser();
  return (
    <Screen title={t('menu.Profile')} subtitle={email}>
      {role === 'coowner' && <GuideLink />}
      <DetailsForm />
      {role === 'coowner' && <OwnRecords />}
      <Preferences />
      <Section title={t('profile.myData')}>
        <Row
          icon={ShieldCheck}
          title={t('profile.privacy')}
          detail={t('profile.privacyDetail')}
          onPress={() => openPage('Privacy')}
        />
        <Row
          icon={UserX}
          title={t('profile.deletion')}
          detail={deletionRequestedAt && t('profile.deletionRequested', { date: formatDate(deletionRequestedAt) })}
          onPress={() => openPage('DataDeletion')}
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
