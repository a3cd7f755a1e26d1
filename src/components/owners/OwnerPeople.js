import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { unbroken } from '#src/utils/format';

/** @param {{ email: string | null, phone: string | null }} person */
export const contactOf = ({ email, phone }) =>
  [email, phone && unbroken(formatPhone(phone))].filter(Boolean).join(' · ');

/** @param {{ people: import('#domain/schemas/owners/owners').OwnerPerson[] }} props */
export function OwnerPeople({ people }) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <Section title={t('owners.people')}>
      {people.map((person, index) => (
        <Row
          key={index}
          title={person.name}
          detail={[t(`owners.capacities.${person.capacity}`), contactOf(person)].filter(Boolean).join('\n')}
        />
      ))}
    </Section>
  );
}
