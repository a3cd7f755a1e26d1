import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sideOf } from '#domain/accounting/entries';
import { parisDateOf } from '#domain/dates';
import { CopyButton } from '#src/components/basics/CopyButton';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Fact } from '#src/components/basics/Fact';
import { Plate } from '#src/components/basics/Plate';
import { Select } from '#src/components/inputs/Select';
import { itemsOf } from '#src/components/lists/PagedList';
import { dataOf, QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { Statement } from '#src/components/statement/Statement';
import { StatementPdfButton } from '#src/components/statement/StatementPdfButton';
import { useEntries, useGetMyAccountsQuery } from '#src/redux/money/statements';
import { formatMoney } from '#src/utils/format';

/** @import { OwnerAccount } from '#domain/schemas/owners/owners' */

const nameOf = (/** @type {OwnerAccount} */ { buildingName, name }) => [buildingName, name].filter(Boolean).join(' · ');

/** Read from the entries, so that the two agree, also offline as days pass. @param {{ account: OwnerAccount }} props */
function BalanceToday({ account }) {
  const { t } = useTranslation();
  const query = useEntries({ ownerAccountId: account.id });
  const today = parisDateOf(new Date());
  const latest = itemsOf(dataOf(query)).find(({ date }) => date <= today);
  if (!dataOf(query) || (!latest && query.hasNextPage)) return null;
  const cents = latest?.balanceCents ?? 0;
  return (
    <Plate
      overline={t(`statement.today.${sideOf(cents)}`)}
      amount={formatMoney(Math.abs(cents))}
      detail={nameOf(account)}
    />
  );
}

/** @param {import('#src/utils/navigation').PageProps<'Statement'>} props */
export default function StatementPage({ route, navigation }) {
  const { t } = useTranslation();
  const query = useGetMyAccountsQuery();
  const accounts = itemsOf(dataOf(query));
  const account = accounts.find(({ id }) => id === route.params?.ownerAccountId) ?? accounts.at(0);

  return (
    <Screen title={t('statement.title')} action={account && <StatementPdfButton ownerAccountId={account.id} />}>
      <QueryState query={query}>
        {() =>
          account ? (
            <>
              {accounts.length > 1 && (
                <Select
                  label={t('statement.account')}
                  isLabelHidden
                  options={accounts.map((each) => ({ value: each.id, label: nameOf(each) }))}
                  value={account.id}
                  onChange={(ownerAccountId) => navigation.setParams({ ownerAccountId })}
                />
              )}
              <View>
                <BalanceToday account={account} />
                <Fact
                  label={t('statement.reference')}
                  value={account.reference}
                  action={<CopyButton label={t('payments.transfer.copyReference')} text={account.reference} />}
                />
              </View>
              <Statement ownerAccountId={account.id} firstView={route.params?.view} />
            </>
          ) : (
            <EmptyState icon={ReceiptEuro} title={t('statement.noAccount')} message={t('statement.needsEveryLot')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
