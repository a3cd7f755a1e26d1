import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Euro from 'lucide-react-native/icons/euro';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Section, SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { DownloadDataButton } from '#src/components/users/DownloadDataButton';
import { openPage } from '#src/utils/navigation';

const TOPICS = {
  collected: { identity: UserRound, payments: Euro, messages: MessageSquare, performance: Activity },
  shared: { stripe: CreditCard, chat: MessagesSquare, push: Bell },
};

export default function PrivacyPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Text>{t('privacy.intro')}</Text>
      {Object.entries(TOPICS).map(([section, icons]) => (
        <Section key={section} title={t(`privacy.sections.${section}`)}>
          {Object.entries(icons).map(([topic, icon]) => (
            <Row
              key={topic}
              icon={icon}
              title={t(`privacy.topics.${topic}.title`)}
              detail={t(`privacy.topics.${topic}.detail`)}
            />
          ))}
        </Section>
      ))}
      <Group>
        <SectionTitle title={t('privacy.sections.rights')} />
        <Text>{t('privacy.rights')}</Text>
        <OfflineNotice />
        <DownloadDataButton />
        <Button variant="quietDanger" label={t('profile.deletion')} onPress={() => openPage('DataDeletion')} />
      </Group>
    </Screen>
  );
}
