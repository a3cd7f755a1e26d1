import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Euro from 'lucide-react-native/icons/euro';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { DELETION_DAYS } from '#domain/privacy';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Section, SectionTitle } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { DeletionTopics } from '#src/components/users/DeletionTopics';
import { FirmContact } from '#src/components/users/FirmContact';
import { usePortal } from '#src/redux/users/session';

const TOPICS = {
  collected: { identity: UserRound, record: BookUser, payments: Euro, messages: MessageSquare, performance: Activity },
  shared: { stripe: CreditCard, chat: MessagesSquare, push: Bell, signIn: KeyRound },
};

/** @param {{ children?: import('react').ReactNode }} props What someone signed in can do about their rights. */
export function PrivacyPolicy({ children }) {
  const { t } = useTranslation();
  const firmName = usePortal()?.firmName;

  return (
    <>
      <Group>
        {!!firmName && <Text>{t('privacy.controller', { firmName })}</Text>}
        <Text>{t('privacy.intro')}</Text>
      </Group>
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
        {children}
      </Group>
      <Group>
        <SectionTitle title={t('privacy.sections.deletion')} />
        <Text>{t('privacy.howToDelete', { days: DELETION_DAYS })}</Text>
        <Text>{t('privacy.retention')}</Text>
      </Group>
      <DeletionTopics />
      <FirmContact />
    </>
  );
}
