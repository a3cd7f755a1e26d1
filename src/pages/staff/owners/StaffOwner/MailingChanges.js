import i18next from 'i18next';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressLinesOf } from '#domain/property/postalAddress';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { Sheet } from '#src/components/sheets/Sheet';
import { formatDateTime } from '#src/utils/format';

/** @import { MailingChange } from '#domain/schemas/owners/ownerRecord' */

/** @param {MailingChange} change */
const authorOf = ({ changedByName, changedAt, isByStaff }) =>
  i18next.t(isByStaff ? 'owners.changes.byStaff' : 'owners.changes.byOwner', {
    name: changedByName ?? i18next.t('owners.changes.deletedAuthor'),
    date: formatDateTime(changedAt),
  });

/** @param {MailingChange['after']} fields */
const describe = ({ addressee, address, email, delivery }) =>
  [
    addressee,
    address && addressLinesOf(address).join(', '),
    email,
    delivery && i18next.t(`owners.deliveries.${delivery}`),
  ]
    .filter(Boolean)
    .join(' · ') || '—';

/**
 * Who changed where the notices go, and when.
 * @param {{ changes: MailingChange[] }} props
 */
export function MailingChanges({ changes }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (changes.length === 0) return null;
  return (
    <>
      <Row
        icon={MapPinPen}
        title={t('owners.changes.latest')}
        detail={authorOf(changes[0])}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('owners.changes.title')} onClose={() => setIsOpen(false)}>
        <View>
          {changes.map((change) => (
            <Row
              key={change.id}
              title={authorOf(change)}
              detail={t('owners.changes.before', { value: describe(change.before) })}
            >
              <Text variant="detail">{t('owners.changes.after', { value: describe(change.after) })}</Text>
            </Row>
          ))}
        </View>
      </Sheet>
    </>
  );
}
