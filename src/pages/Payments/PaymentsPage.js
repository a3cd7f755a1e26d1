import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LotSelect } from '#src/components/buildings/LotSelect';
import { Choice } from '#src/components/inputs/Choice';
import { dataOf } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useRefetchIfFocused } from '#src/components/page/useRefetchIfFocused';
import { useMyBalances } from '#src/redux/money/byLot';
import { BalanceSheet } from './BalanceSheet';
import { CallSheet } from './CallSheet';
import { DuePlate } from './DuePlate';
import { CallList, PaymentList } from './Lists';

/** @import { Balance, Call } from '#domain/schemas/calls' */

const VIEWS = /** @type {const} */ (['unpaid', 'calls', 'history']);

/** @param {import('#src/utils/navigation').PageProps<'Payments'>} props */
export default function PaymentsPage({ route, navigation }) {
  const { t } = useTranslation();
  // A link or a notification must not take the card sheet away: it is followed once the payment is over.
  const [isPaying, setIsPaying] = useState(false);
  const [params, setParams] = useState(route.params);
  if (!isPaying && params !== route.params) setParams(route.params);
  const { lotId, callId } = params;
  // Kept in the address, so that a link from elsewhere opens what is to pay.
  const view = VIEWS.find((name) => name === params.view) ?? 'unpaid';
  const [balanceToPay, setBalanceToPay] = useState(/** @type {Balance | null} */ (null));
  const balancesQuery = useMyBalances({ lotId }, useRefetchIfFocused());
  const balances = dataOf(balancesQuery)?.items;

  const openCall = useCallback((/** @type {Call} */ call) => navigation.setParams({ callId: call.id }), [navigation]);
  const payBalance = useCallback(
    (/** @type {Balance} */ balance) =>
      balance.payableCallIds.length === 1
        ? navigation.setParams({ callId: balance.payableCallIds[0] })
        : setBalanceToPay(balance),
    [navigation],
  );
  /** Each view asks for its list anew, and the plate must agree with it. @param {typeof view} chosen */
  function changeView(chosen) {
    navigation.setParams({ view: chosen });
    balancesQuery.refetch();
  }

  const header = (
    <>
      <LotSelect value={lotId} onChange={(chosen) => navigation.setParams({ lotId: chosen })} />
      {balances && <DuePlate balances={balances} onPay={payBalance} />}
      <Choice
        label={t('payments.views.label')}
        isLabelHidden
        options={VIEWS.map((value) => ({ value, label: t(`payments.views.${value}`) }))}
        value={view}
        onChange={changeView}
      />
    </>
  );

  return (
    <Screen title={t('menu.Payments')} scrolls={false}>
      {view === 'history' ? (
        <PaymentList lotId={lotId} header={header} balancesQuery={balancesQuery} />
      ) : (
        <CallList
          lotId={lotId}
          header={header}
          isUnpaidOnly={view === 'unpaid'}
          balancesQuery={balancesQuery}
          onOpen={openCall}
          onPay={payBalance}
        />
      )}
      {!!callId && (
        <CallSheet
          key={callId}
          callId={callId}
          onPaying={setIsPaying}
          onClose={() => route.params.callId === callId && navigation.setParams({ callId: undefined })}
        />
      )}
      {!callId && balanceToPay && (
        <BalanceSheet
          balance={balanceToPay}
          lotId={lotId}
          onPaying={setIsPaying}
          onClose={() => setBalanceToPay(null)}
        />
      )}
    </Screen>
  );
}
