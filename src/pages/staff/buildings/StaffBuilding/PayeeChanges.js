import { friendlyFormatIBAN } from 'ibantools';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { Sheet } from '#src/components/sheets/Sheet';
import { formatDateTime } from '#src/utils/format';

/** @import { Payee, PayeeChange } from '#domain/schemas/buildings' */

/** @param {{ changes: PayeeChange[] }} props */
export function PayeeChanges({ changes }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (changes.length === 0) return null;

  const authorOf = (/** @type {PayeeChange} */ change) => ({
    name: change.changedByName ?? t('staff.building.formerColleague'),
    date: formatDateTime(change.changedAt),
  });
  const describe = (/** @type {Payee} */ { iban, accountHolder, cardPayee, stripeAccountId }) =>
    [accountHolder, iban && friendlyFormatIBAN(iban), t(`staff.building.payees.${cardPayee}`), stripeAccountId]
      .filter(Boolean)
      .join(' · ');

  return (
    <View>
      <Row
        icon={Landmark}
        title={t('staff.building.payeeChanges')}
        detail={t('staff.building.lastPayeeChange', authorOf(changes[0]))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('staff.building.payeeChanges')} onClose={() => setIsOpen(false)}>
        <View>
          {changes.map((change) => (
            <Row
              key={change.id}
              title={t('staff.building.changedBy', authorOf(change))}
              detail={t('staff.building.before', { payee: describe(change.before) })}
            >
              <Text variant="detail">{t('staff.building.after', { payee: describe(change.after) })}</Text>
            </Row>
          ))}
        </View>
      </Sheet>
    </View>
  );
}
