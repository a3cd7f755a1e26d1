import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { itemsOf } from '#src/components/lists/PagedList';
import { lotsOf, nameOf } from '#src/components/owners/ownerLabels';
import { PendingState } from '#src/components/page/QueryState';
import { Sheet } from '#src/components/sheets/Sheet';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { useGetJournalInfiniteQuery } from '#src/redux/money/till';
import { formatMoney, formatShortDate } from '#src/utils/format';
import { movementOf, standingOf } from './tillLabels';

/** @import { OwnerAccount } from '#domain/schemas/owners/owners' */

/** Shows a cheque that a colleague has already entered. @param {{ ownerAccountId: string }} props */
function LastMovement({ ownerAccountId }) {
  const { t } = useTranslation();
  const [last] = itemsOf(useGetJournalInfiniteQuery({ ownerAccountId, limit: 1 }).currentData);
  if (!last) return null;
  const facts = [movementOf(last), formatMoney(Math.abs(last.amountCents)), formatShortDate(last.date), last.by];
  return (
    <Text variant="detail" color="secondary">
      {t('till.lastMovement', { facts: facts.filter(Boolean).join(' · ') })}
    </Text>
  );
}

/**
 * A sheet for an entry on an owner's account. It says where the account stands, and waits for figures that are fresh.
 * @param {{ ownerAccountId: string, title: string, onClose: () => void,
 *   children: (owner: OwnerAccount) => import('react').ReactNode }} props
 */
export function AccountSheet({ ownerAccountId, title, onClose, children }) {
  const [openedAt] = useState(Date.now);
  const query = useGetStaffOwnerQuery(ownerAccountId, { refetchOnMountOrArgChange: true });
  const owner = (query.fulfilledTimeStamp ?? 0) >= openedAt && query.currentData;
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {owner ? (
        <>
          <View role="status">
            <Text variant="strong">{`${nameOf(owner)} · ${standingOf(owner)}`}</Text>
            <Text variant="detail" color="secondary">
              {[owner.buildingName, lotsOf(owner), owner.code].filter(Boolean).join(' · ')}
            </Text>
            <LastMovement ownerAccountId={owner.id} />
          </View>
          {children(owner)}
        </>
      ) : (
        <PendingState query={query} />
      )}
    </Sheet>
  );
}
