import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';

const SECTIONS = [
  { name: 'erased', icon: Eraser, topics: ['account', 'words', 'tenants'] },
  { name: 'kept', icon: Archive, topics: ['owners', 'payments', 'ownership'] },
];

/** What a deletion erases, and what it keeps. */
export function DeletionTopics() {
  const { t } = useTranslation();
  return SECTIONS.map(({ name, icon, topics }) => (
    <Section key={name} title={t(`deletion.sections.${name}`)}>
      {topics.map((topic) => (
        <Row
          key={topic}
          icon={icon}
          title={t(`deletion.topics.${topic}.title`)}
          detail={t(`deletion.topics.${topic}.detail`)}
        />
      ))}
    </Section>
  ));
}
