import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { openOwner } from '#src/components/owners/ownerLabels';
import { StaleNotice, useRefreshOnReturn } from '#src/components/page/QueryState';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useCloseFlagMutation, useGetFlagsQuery } from '#src/redux/money/payments';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @param {{ flag: import('#domain/schemas/money/payments').Flag }} props */
function FlagBanner({ flag }) {
  const { t } = useTranslation();
  const [closeFlag] = useCloseFlagMutation();
  const [isAsking, setIsAsking] = useState(false);
  const { kind, paymentId, ownerAccountId, isRecorded } = flag;
  const title = `${t(`moneyIn.flags.names.${kind}`)} · ${formatMoney(flag.amountCents)}`;
  return (
    <Banner
      tone={isRecorded ? 'info' : 'waiting'}
      title={title}
      message={t(`moneyIn.flags.${isRecorded ? 'recorded' : 'advice'}.${kind}`)}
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
        {!!ownerAccountId && (
          <Button
            isCompact
            variant="secondary"
            label={t('till.seeAccount')}
            onPress={() => openOwner(ownerAccountId)}
          />
        )}
        <Button isCompact variant="quiet" label={t('moneyIn.flags.close')} onPress={() => setIsAsking(true)} />
      </Group>
      <ConfirmSheet
        isOpen={isAsking}
        title={title}
        message={t('moneyIn.flags.closeWarning')}
        confirmLabel={t('moneyIn.flags.confirmClose')}
        onConfirm={() => closeFlag(flag.id).unwrap()}
        onClose={() => setIsAsking(false)}
      />
    </Banner>
  );
}

/** What Stripe reported that needs a person, the oldest first, whatever period the page shows. */
export function Flags() {
  const { t } = useTranslation();
  const query = useGetFlagsQuery({ scope: useScope() });
  useRefreshOnReturn(query);
  // The journal below is the whole firm's, so the choice is shown only with something to choose from.
  const hasAny = !!useGetFlagsQuery({ scope: 'all' }).data?.items.length;
  return (
    <>
      <StaleNotice query={query} />
      {hasAny && <ScopeChoice />}
      {query.data?.items.map((flag) => (
        <FlagBanner key={flag.id} flag={flag} />
      ))}
      {!!query.data?.next && <Text color="secondary">{t('moneyIn.flags.more')}</Text>}
    </>
  );
}
