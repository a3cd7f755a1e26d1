import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { totalOf } from '#domain/accounting/calls';
import { parisDateOf } from '#domain/dates';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { FactBand } from '#src/components/basics/FactBand';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useChangeDebitRunMutation } from '#src/redux/money/debits';
import { formatDate, formatMoney, formatNumber } from '#src/utils/format';

/** @typedef {'confirm' | 'unconfirm' | 'cancel'} Action */

/** @param {{ run: import('#domain/schemas/money/debits').DebitRun, onRefresh: () => void }} props */
export function RunHeader({ run: { id, date, status, count, totalCents, buildingName, debits }, onRefresh }) {
  const { t } = useTranslation();
  const [changeRun] = useChangeDebitRunMutation();
  const [asked, setAsked] = useState(/** @type {Action | null} */ (null));
  const running = debits.filter((debit) => debit.status === 'running');
  const isDue = date <= parisDateOf(new Date());
  const isUntouched = running.length === count;
  const facts = [
    { label: t('debits.run.status'), value: t(`debits.run.statuses.${status}`) },
    { label: t('menu.StaffDebits'), value: formatNumber(count) },
    { label: t('debits.run.total'), value: formatMoney(totalCents) },
  ];
  /** @param {Action} action @param {'primary' | 'quietDanger'} variant */
  const button = (action, variant) => (
    <Button isCompact variant={variant} label={t(`debits.run.${action}.open`)} onPress={() => setAsked(action)} />
  );

  return (
    <Group>
      <FactBand facts={facts} />
      <Text>
        {t(`debits.run.advice.${status === 'prepared' && isDue ? 'due' : status}`, { date: formatDate(date) })}
      </Text>
      {isUntouched && !isDue && running.some(({ isMandateEnded }) => isMandateEnded) && (
        <Banner tone="waiting" message={t('debits.run.mandateEnded')} />
      )}
      <Group isInline gap="s">
        {status === 'prepared' && isDue && button('confirm', 'primary')}
        {status === 'prepared' && (
          <DownloadButton
            isCompact
            variant={isDue ? 'secondary' : 'primary'}
            label={t('debits.run.download')}
            path={`/debit-runs/${id}/file`}
            fileName={t('debits.run.file', { buildingName: buildingName.slice(0, 40), date })}
            onFailure={onRefresh}
          />
        )}
        {isUntouched && button('cancel', 'quietDanger')}
        {debits.some((debit) => debit.status === 'collected') && button('unconfirm', 'quietDanger')}
      </Group>
      {asked && (
        <ConfirmSheet
          isOpen
          isDestructive={asked !== 'confirm'}
          title={t(`debits.run.${asked}.open`)}
          message={t(`debits.run.${asked}.message`, { amount: formatMoney(totalOf(running)) })}
          confirmLabel={t(`debits.run.${asked}.open`)}
          cancelLabel={t('debits.run.back')}
          onConfirm={async () => {
            await changeRun({ id, action: asked }).unwrap();
            showToast(t(`debits.run.${asked}.done`));
          }}
          onClose={() => setAsked(null)}
        />
      )}
    </Group>
  );
}
