import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Section } from '#src/components/basics/Section';
import { AccountMandate } from '#src/components/debits/AccountMandate';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetMandatesQuery } from '#src/redux/money/debits';

/** @import { AccountDebits } from '#domain/schemas/money/debits' */

/** Someone with two accounts in a building tells them apart by name. @param {AccountDebits} account @param {AccountDebits[]} all */
const titleOf = ({ buildingId, buildingName, ownerName }, all) =>
  all.filter((other) => other.buildingId === buildingId).length > 1 ? `${buildingName} · ${ownerName}` : buildingName;

export default function MandatePage() {
  const { t } = useTranslation();
  const query = useGetMandatesQuery({});
  return (
    <Screen title={t('debits.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Landmark} title={t('debits.unavailable')} />
          ) : (
            items.map((account) => (
              <Section key={account.ownerAccountId} title={titleOf(account, items)}>
                <AccountMandate account={account} />
              </Section>
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
