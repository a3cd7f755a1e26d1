import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { RemoveButton } from '#src/components/sheets/RemoveButton';
import { useGetContactsInfiniteQuery, useRemoveContactMutation } from '#src/redux/buildings/contacts';
import { unbroken } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Contact } from '#domain/schemas/contacts' */

/** @param {import('#src/utils/navigation').PageProps<'StaffContacts'>} props */
export default function StaffContactsPage({ route }) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const [removeContact] = useRemoveContactMutation();

  const categoryOf = (/** @type {Contact} */ { category }) => t(`contacts.categories.${category}`);
  const buildingOf = (/** @type {Contact} */ { buildingName }) => buildingName ?? t('staff.terms.allBuildings');
  const actionsOf = (/** @type {Contact} */ contact) => (
    <>
      <IconButton
        icon={Pencil}
        label={`${t('common.edit')} ${contact.label}`}
        onPress={() => openPage('StaffContactForm', { contactId: contact.id })}
      />
      <RemoveButton
        icon={Trash}
        label={`${t('common.delete')} ${contact.label}`}
        title={t('contacts.staff.removeTitle')}
        message={t('contacts.staff.removeMessage', { label: contact.label })}
        confirmLabel={t('contacts.staff.remove')}
        doneMessage={t('contacts.staff.removed')}
        onRemove={() => removeContact(contact.id).unwrap()}
      />
    </>
  );

  return (
    <Screen
      title={t('menu.StaffContacts')}
      scrolls={false}
      isFullWidth
      action={
        <Button
          icon={Plus}
          label={t('contacts.staff.add')}
          onPress={() => openPage('StaffContactForm', { buildingId })}
        />
      }
    >
      <Table
        query={useGetContactsInfiniteQuery({ buildingId })}
        columns={[
          { title: t('contacts.staff.label'), flex: 1.6, render: ({ label }) => label },
          { title: t('contacts.staff.phone'), flex: 1.1, render: ({ displayPhone }) => unbroken(displayPhone) },
          { title: t('contacts.staff.category'), flex: 1.4, render: categoryOf },
          { title: t('staff.terms.building'), flex: 1.4, render: buildingOf },
          { title: t('contacts.staff.hours'), flex: 1.5, render: ({ hours }) => hours },
        ]}
        actionsWidth={100}
        renderActions={actionsOf}
        renderNarrow={(contact) => (
          <Row
            title={contact.label}
            detail={`${unbroken(contact.displayPhone)} · ${categoryOf(contact)}\n${buildingOf(contact)}`}
            actions={actionsOf(contact)}
          />
        )}
        header={<BuildingFilterBar addedBy="addContact changeContact" buildingId={buildingId} />}
        empty={<EmptyState icon={Phone} title={t('contacts.emptyTitle')} message={t('contacts.staff.emptyMessage')} />}
      />
    </Screen>
  );
}
