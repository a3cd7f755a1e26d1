import { useTranslation } from 'react-i18next';
import { Section } from '#src/components/basics/Section';
import { AccountMandate } from '#src/components/debits/AccountMandate';
import { useGetMandatesQuery } from '#src/redux/money/debits';

/** @param {{ ownerAccountId: string }} props */
export function OwnerMandate({ ownerAccountId }) {
  const { t } = useTranslation();
  const account = useGetMandatesQuery({ ownerAccountId }).currentData?.items[0];
  if (!account) return null;
  return (
    <Section title={t('debits.title')}>
      <AccountMandate isStaff account={account} />
    </Section>
  );
}
