import i18next from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { payableOf } from '#domain/accounting/standing';
import { parisDateOf } from '#domain/dates';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { Text } from '#src/components/basics/Text';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { formatDueOf, formatLotOf } from '#src/components/money/CallDetails';
import { labelOf } from '#src/components/money/labelOf';
import { CallBadge, PaymentBadge } from '#src/components/money/MoneyBadges';
import { useRefetchIfFocused } from '#src/components/page/useRefetchIfFocused';
import { useWithPlate } from '#src/components/page/useWithPlate';
import { useMyCalls, useMyPayments } from '#src/redux/money/byLot';
import { formatDate, formatMoney, formatWhen } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';
import { AccountRow, canPayAhead, PayAhead } from './AccountRows';

/** @import { ReactNode } from 'react' */
/** @import { Balance, Call } from '#domain/schemas/money/calls' */
/** @import { Payment } from '#domain/schemas/money/payments' */

/** @typedef {import('#src/components/page/QueryState').Query<{ items: Balance[] }>} BalancesQuery */

const dueOn = (/** @type {Call} */ call) => i18next.t('payments.dueOn', { date: formatDate(call.dueDate) });

/** @param {{ call: Call, isDated: boolean, onOpen: (call: Call) => void }} props */
const CallRow = ({ call, isDated, onOpen }) => (
  <Row
    title={formatLotOf(call)}
    value={formatMoney(call.amountCents)}
    badge={<CallBadge call={call} />}
    onPress={() => onOpen(call)}
  >
    <Text variant="detail" color="secondary">
      {call.label}
    </Text>
    <Text variant="detail" color="secondary">
      {call.buildingName}
    </Text>
    {(isDated || !!call.debitOn) && (
      <Text variant="detail" color="secondary">
        {formatDueOf(call)}
      </Text>
    )}
  </Row>
);

const keyOf = (/** @type {Call | Balance} */ item) => ('id' in item ? item.id : item.ownerAccountId);
const dateSectionOf = (/** @type {Call | Balance} */ item) => ('id' in item ? dueOn(item) : '');
/** @param {Call | Balance} item */
function unpaidSectionOf(item) {
  if (!('id' in item)) return i18next.t('payments.byBuilding');
  if (item.debitOn) return i18next.t('payments.byDebit');
  return i18next.t(item.dueDate > parisDateOf(new Date()) ? 'payments.toCome' : 'payments.dueNow');
}

/**
 * Every call by date, or the unpaid ones with those to come apart. When several accounts are owed, each comes first with
 * its own button.
 * @param {object} props
 * @param {string | undefined} props.lotId
 * @param {ReactNode} props.header
 * @param {boolean} props.isUnpaidOnly
 * @param {BalancesQuery} props.balancesQuery
 * @param {Balance[] | undefined} props.balances Narrowed to the lot.
 * @param {(call: Call) => void} props.onOpen
 * @param {(bill: import('./BalanceSheet').Bill) => void} props.onPay
 */
export function CallList({ lotId, header, isUnpaidOnly, balancesQuery, balances, onOpen, onPay }) {
  const { t } = useTranslation();
  const callsQuery = useMyCalls({ lotId, unpaid: isUnpaidOnly || undefined }, useRefetchIfFocused());
  const query = useWithPlate(callsQuery, balancesQuery);
  const calls = itemsOf(query.currentData);
  const owed = (balances ?? []).filter((balance) => payableOf(balance).length > 0);
  const isByBuilding = isUnpaidOnly && owed.length > 1 && calls.length > 0;
  const sharesBuilding = new Set(owed.map(({ buildingId }) => buildingId)).size < owed.length;
  const emptyText = isUnpaidOnly ? 'nothingDue' : 'noCalls';
  const renderItem = useCallback(
    (/** @type {Call | Balance} */ item) =>
      'id' in item ? (
        <CallRow call={item} isDated={isUnpaidOnly} onOpen={onOpen} />
      ) : (
        <AccountRow account={item} isNamed={sharesBuilding} onPay={onPay} />
      ),
    [isUnpaidOnly, sharesBuilding, onOpen, onPay],
  );

  return (
    <PagedList
      query={query}
      items={/** @type {(Call | Balance)[]} */ (isByBuilding ? [...owed, ...calls] : calls)}
      keyOf={keyOf}
      sectionOf={isUnpaidOnly ? unpaidSectionOf : dateSectionOf}
      renderItem={renderItem}
      header={header}
      footer={isUnpaidOnly && owed.length === 1 && canPayAhead(owed[0]) && <PayAhead account={owed[0]} onPay={onPay} />}
      empty={
        <EmptyState
          icon={isUnpaidOnly ? CircleCheck : ReceiptEuro}
          title={t(`payments.empty.${emptyText}`)}
          message={t('payments.empty.willBeTold')}
        />
      }
    />
  );
}

const yearOf = (/** @type {Payment} */ payment) => formatWhen(payment.date, 'YYYY');
const renderPayment = (/** @type {Payment} */ payment) => (
  <Row
    title={labelOf(payment)}
    detail={formatPlace(payment)}
    value={formatMoney(payment.amountCents)}
    badge={<PaymentBadge payment={payment} />}
    onPress={() => openPage('Receipt', { paymentId: payment.id })}
  >
    <Text variant="detail" color="secondary">
      {`${formatDate(payment.date)} · ${i18next.t(`payments.methods.${payment.method}`)}`}
    </Text>
  </Row>
);

/** @param {{ lotId: string | undefined, header: ReactNode, balancesQuery: BalancesQuery }} props */
export function PaymentList({ lotId, header, balancesQuery }) {
  const { t } = useTranslation();
  const query = useWithPlate(useMyPayments({ lotId }), balancesQuery);
  return (
    <PagedList
      query={query}
      sectionOf={yearOf}
      renderItem={renderPayment}
      header={header}
      empty={
        <EmptyState
          icon={ReceiptEuro}
          title={t('payments.empty.noPayments')}
          message={t('payments.empty.receiptsHere')}
        />
      }
    />
  );
}
