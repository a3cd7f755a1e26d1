import groupBy from 'lodash/groupBy';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { CONTACT_CATEGORIES, pickEmergencyContact } from '#domain/property/contacts';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { showErrorToast } from '#src/components/basics/Toast';
import { EmergencyPlate } from '#src/components/buildings/EmergencyPlate';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import { useGetMyContactsQuery } from '#src/redux/buildings/contacts';
import { useMyLots } from '#src/redux/home';
import { dial } from '#src/utils/device/dialler';
import { unbroken } from '#src/utils/format';

/** @import { Contact } from '#domain/schemas/contacts' */

/**
 * The plate must be right for every building that the person owns in, so the firm's number stands in when they differ.
 * @param {Contact[]} contacts
 * @param {{ buildingId: string }[]} lots
 */
function pickForAllLots(contacts, lots) {
  const picks = new Set(lots.map(({ buildingId }) => pickEmergencyContact(contacts, buildingId)));
  return picks.size === 1 ? [...picks][0] : pickEmergencyContact(contacts, null);
}

/** @param {{ contact: Contact }} props */
function ContactRow({ contact: { label, phone, displayPhone, buildingName, hours } }) {
  const { t } = useTranslation();
  return (
    <Row
      title={label}
      detail={[buildingName, hours].filter(Boolean).join('\n')}
      trailingIcon={Phone}
      onPress={() => dial(phone).catch(showErrorToast)}
    >
      <Text variant="figure" color="action">
        {t('contacts.callNumber', { number: unbroken(displayPhone) })}
      </Text>
    </Row>
  );
}

export default function ContactsPage() {
  const { t } = useTranslation();
  const query = useGetMyContactsQuery();
  const contacts = itemsOf(query.currentData);
  const byCategory = groupBy(contacts, 'category');
  const emergency = pickForAllLots(contacts, useMyLots());
  return (
    <Screen title={t('menu.Contacts')} scrolls={false}>
      <PagedList
        query={query}
        items={CONTACT_CATEGORIES.flatMap((category) => byCategory[category] ?? [])}
        sectionOf={({ category }) => t(`contacts.categories.${category}`)}
        renderItem={(contact) => <ContactRow contact={contact} />}
        header={emergency && <EmergencyPlate contact={emergency} />}
        empty={<EmptyState icon={Phone} title={t('contacts.emptyTitle')} message={t('contacts.emptyMessage')} />}
      />
    </Screen>
  );
}
