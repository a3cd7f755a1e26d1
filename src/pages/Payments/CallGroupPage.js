import noop from 'lodash/noop';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { PagedList } from '#src/components/lists/PagedList';
import { formatLotOf } from '#src/components/money/CallDetails';
import { CallBadge } from '#src/components/money/MoneyBadges';
import { dataOf } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useWithPlate } from '#src/components/page/useWithPlate';
import { useGetGroupBalancesQuery, useGetGroupCallsInfiniteQuery } from '#src/redux/money/callGroups';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { BalanceSheet } from './BalanceSheet';
import { CallSheet } from './CallSheet';
import { DuePlate } from './DuePlate';

/** @import { Call } from '#domain/schemas/money/calls' */
/** @import { Bill } from './BalanceSheet' */

/** The calls that one notification is about, to be paid together. @param {import('#src/utils/navigation').PageProps<'CallGroup'>} props */
export default function CallGroupPage({ route }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const balancesQuery = useGetGroupBalancesQuery(groupId);
  const query = useWithPlate(useGetGroupCallsInfiniteQuery(groupId), balancesQuery);
  const [opened, setOpened] = useState(/** @type {{ callId?: string, bill?: Bill }} */ ({}));

  const renderCall = useCallback(
    (/** @type {Call} */ call) => (
      <Row
        title={formatLotOf(call)}
        detail={`${call.label}\n${t('payments.dueOn', { date: formatDate(call.dueDate) })}`}
        value={formatMoney(call.amountCents)}
        badge={<CallBadge call={call} />}
        onPress={() => setOpened({ callId: call.id })}
      />
    ),
    [t],
  );
  const balances = dataOf(balancesQuery)?.items ?? [];
  const pay = (/** @type {Bill} */ bill) =>
    setOpened(bill.calls.length === 1 ? { callId: bill.calls[0].id } : { bill });
  const sheet = { onPaying: noop, onClose: () => setOpened({}) };

  const header = (
    <>
      {balances.map((balance) => (
        <DuePlate key={balance.ownerAccountId} title={t('payments.group.due')} balances={[balance]} onPay={pay} />
      ))}
      <Button variant="quiet" label={t('payments.group.showAll')} onPress={() => openPage('Payments')} />
    </>
  );

  return (
    <Screen title={t('payments.group.title')} scrolls={false}>
      <PagedList
        query={query}
        renderItem={renderCall}
        header={header}
        empty={
          <EmptyState icon={ReceiptEuro} title={t('payments.empty.noCalls')} message={t('payments.empty.willBeTold')} />
        }
      />
      {!!opened.callId && <CallSheet callId={opened.callId} {...sheet} />}
      {opened.bill && <BalanceSheet bill={opened.bill} balances={balances} lotId={undefined} {...sheet} />}
    </Screen>
  );
}
