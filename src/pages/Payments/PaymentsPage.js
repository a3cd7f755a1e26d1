import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { narrowToLot } from '#domain/accounting/standing';
import { LotSelect } from '#src/components/buildings/LotSelect';
import { Choice } from '#src/components/inputs/Choice';
import { dataOf } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useRefetchIfFocused } from '#src/components/page/useRefetchIfFocused';
import { useMyLots } from '#src/redux/home';
import { useGetBalancesQuery } from '#src/redux/money/calls';
import { BalanceSheet } from './BalanceSheet';
import { CallSheet } from './CallSheet';
import { DuePlate } from './DuePlate';
import { CallList, PaymentList } from './Lists';
import { StatementLink, StatementsPrefetch } from './StatementLink';

/** @import { Call } from '#domain/schemas/money/calls' */
/** @import { Bill } from './BalanceSheet' */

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
  const [billToPay, setBillToPay] = useState(/** @type {Bill | null} */ (null));
  const balancesQuery = useGetBalancesQuery({}, useRefetchIfFocused());
  const everyBalance = dataOf(balancesQuery)?.items;
  const ownerAccountId = useMyLots().find(({ id }) => id === lotId)?.ownerAccountId;
  const balances = useMemo(
    () => everyBalance && narrowToLot(everyBalance, lotId ? { id: lotId, ownerAccountId } : undefined),
    [everyBalance, lotId, ownerAccountId],
  );

  const openCall = useCallback((/** @type {Call} */ call) => navigation.setParams({ callId: call.id }), [navigation]);
  const pay = useCallback(
    (/** @type {Bill} */ bill) =>
      bill.calls.length === 1 ? navigation.setParams({ callId: bill.calls[0].id }) : setBillToPay(bill),
    [navigation],
  );
  /** Each view and lot asks for its list anew, and the plate must agree with it. @param {typeof params} chosen */
  function show(chosen) {
    navigation.setParams(chosen);
    balancesQuery.refetch();
  }

  const header = (
    <>
      <LotSelect value={lotId} onChange={(chosen) => show({ lotId: chosen })} />
      <View>
        {balances && <DuePlate balances={balances} isOneLot={!!lotId} onPay={pay} />}
        <StatementLink ownerAccountId={ownerAccountId} />
      </View>
      <Choice
        label={t('payments.views.label')}
        isLabelHidden
        options={VIEWS.map((value) => ({ value, label: t(`payments.views.${value}`) }))}
        value={view}
        onChange={(chosen) => show({ view: chosen })}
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
          balances={balances}
          onOpen={openCall}
          onPay={pay}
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
      {!callId && billToPay && (
        <BalanceSheet
          bill={billToPay}
          balances={everyBalance ?? []}
          lotId={lotId}
          onPaying={setIsPaying}
          onClose={() => setBillToPay(null)}
        />
      )}
      <StatementsPrefetch />
    </Screen>
  );
}
