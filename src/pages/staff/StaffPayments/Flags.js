import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Group } from '../../../components/Group';
import { StaleNotice, useRefreshOnReturn } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useCloseFlagMutation, useGetFlagsQuery } from '../../../redux/payments';
import { formatDate, formatMoney } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';

/** @param {{ flag: import('../../../../domain/schemas/payments').Flag }} props */
function FlagBanner({ flag }) {
  const { t } = useTranslation();
  const [closeFlag, { isLoading, error }] = useCloseFlagMutation();
  const { kind, paymentId } = flag;
  return (
    <Banner
      tone="waiting"
      title={`${t(`moneyIn.flags.${kind}.title`)} · ${formatMoney(flag.amountCents)}`}
      message={t(`moneyIn.flags.${kind}.advice`)}
    >
      <Text variant="detail" selectable>
        {[flag.ownerName, flag.buildingName, formatDate(flag.raisedAt), flag.processorIntentId]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Group isInline gap="s">
        {!!paymentId && (
          <Button
            isCompact
            variant="secondary"
            label={t('moneyIn.seePayment')}
            onPress={() => openPage('Receipt', { paymentId })}
          />
        )}
        <Button
          isCompact
          variant="quiet"
          label={t('moneyIn.flags.close')}
          isBusy={isLoading}
          onPress={() => closeFlag(flag.id)}
        />
      </Group>
      <ErrorBanner error={error} />
    </Banner>
  );
}

/** What Stripe reported that needs a person, the oldest first, whatever period the page shows. */
export function Flags() {
  const { t } = useTranslation();
  const query = useGetFlagsQuery();
  useRefreshOnReturn(query);
  return (
    <>
      <StaleNotice query={query} />
      {query.data?.items.map((flag) => (
        <FlagBanner key={flag.id} flag={flag} />
      ))}
      {!!query.data?.next && <Text color="secondary">{t('moneyIn.flags.more')}</Text>}
    </>
  );
}
