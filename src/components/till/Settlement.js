import debounce from 'lodash/debounce';
import xor from 'lodash/xor';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_AMOUNT_CENTS } from '#domain/money';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { useFormValue } from '#src/components/form/useFormField';
import { Toggle } from '#src/components/inputs/Toggle';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { usePreviewReceiptQuery } from '#src/redux/money/till';
import { formatDate, formatMoney } from '#src/utils/format';
import { CallLines } from './CallLines';
import { centsOf, detailOf } from './tillLabels';

/** @import { Call } from '#domain/schemas/money/calls' */

const PAUSE_MS = 200;

/** @param {number} cents */
function useAfterPause(cents) {
  const [steady, setSteady] = useState(cents);
  const report = useMemo(() => debounce(setSteady, PAUSE_MS), []);
  useEffect(() => {
    report(cents);
    return report.cancel;
  }, [report, cents]);
  return steady;
}

/**
 * What the amount being typed would settle, and what would be left.
 * @param {{ ownerAccountId: string, named: Call[] }} props
 */
export function Settlement({ ownerAccountId, named }) {
  const { t } = useTranslation();
  const typed = centsOf(useFormValue('amountCents'));
  const amountCents = useAfterPause(typed);
  const skip = amountCents <= 0 || amountCents > MAX_AMOUNT_CENTS;
  const query = usePreviewReceiptQuery({ ownerAccountId, amountCents, callIds: named.map(({ id }) => id) }, { skip });
  // The last one stays while the next is fetched, so that the fields below do not jump. Its title names its amount.
  const [shown, setShown] = useState(
    /** @type {typeof query.data & { amountCents: number } | undefined} */ (undefined),
  );
  if (query.currentData && shown?.settled !== query.currentData.settled)
    setShown({ ...query.currentData, amountCents });
  if (query.error) return <ErrorBanner error={query.error} />;
  if (skip || !shown) return <Banner tone="neutral" message={t('till.preview.hint')} />;

  const { settled, creditCents, dueNowCents, sameAmountOn } = shown;
  const isShort = named.some((call) => !settled.some(({ id }) => id === call.id));
  const outcome = [
    creditCents > 0 && t('till.preview.credit', { amount: formatMoney(creditCents) }),
    t(dueNowCents > 0 ? 'till.preview.due' : 'till.preview.nothingDue', { amount: formatMoney(dueNowCents) }),
  ];
  return (
    <Banner
      tone={isShort || sameAmountOn ? 'waiting' : 'info'}
      title={t(settled.length > 0 ? 'till.preview.settles' : 'till.preview.settlesNone', {
        count: settled.length,
        amount: formatMoney(shown.amountCents),
      })}
      message={outcome.filter(Boolean).join(' ')}
    >
      {!!sameAmountOn && (
        <Text variant="strong">{t('till.preview.sameAmount', { date: formatDate(sameAmountOn) })}</Text>
      )}
      <CallLines calls={settled} />
      {isShort && <Text variant="detail">{t('till.preview.short')}</Text>}
      {named.some(({ status, debitOn }) => status === 'processing' && debitOn) && (
        <Text variant="detail">{t('debits.underWay')}</Text>
      )}
      {named.some(({ status, debitOn }) => status === 'processing' && !debitOn) && (
        <Text variant="detail">{t('till.preview.cardUnderWay')}</Text>
      )}
    </Banner>
  );
}

/**
 * A payer may say which debts they pay (Code civil, art. 1342-10).
 * @param {{ unpaid: Call[], namedIds: string[], onChange: (ids: string[]) => void }} props
 */
export function NamedCalls({ unpaid, namedIds, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(namedIds.length > 0);
  if (unpaid.length === 0) return null;
  if (!isOpen) return <Button isCompact variant="quiet" label={t('till.named.open')} onPress={() => setIsOpen(true)} />;
  return (
    <View role="group" aria-label={t('till.named.title')}>
      <Text variant="label">{t('till.named.title')}</Text>
      {unpaid.map((call) => (
        <Toggle
          key={call.id}
          role="checkbox"
          label={`${call.label} · ${detailOf(call)}`}
          value={namedIds.includes(call.id)}
          onChange={() => onChange(xor(namedIds, [call.id]))}
        />
      ))}
    </View>
  );
}
