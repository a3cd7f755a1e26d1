import Inbox from 'lucide-react-native/icons/inbox';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { Table } from '#src/components/lists/Table';
import { lotsOf, nameOf } from '#src/components/owners/ownerLabels';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useGetBankLinesInfiniteQuery, useReopenBankLineMutation } from '#src/redux/money/bank';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatMoney, formatShortDate } from '#src/utils/format';
import { summaryOf, wordingOf } from './lineLabels';

/** @import { BankLine } from '#domain/schemas/money/bankLines' */

const RECEIPTS_SHOWN = 8;

/** @param {{ buildingId: string, status: BankLine['status'], header: import('react').ReactNode }} props */
export function DecidedLines({ buildingId, status, header }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetBankLinesInfiniteQuery({ buildingId, status });
  const [send] = useReopenBankLineMutation();
  const [asked, setAsked] = useState(/** @type {BankLine | null} */ (null));
  const [error, setError] = useState(/** @type {unknown} */ (null));
  const isConfirmed = status === 'confirmed';

  /** @param {BankLine} line */
  async function reopen({ id, decidedAt }) {
    setError(null);
    await send({ id, seen: { status, decidedAt } }).unwrap();
    showToast(t('bank.reopen.done'));
  }
  /** @param {BankLine} line */
  const receiptsOf = ({ receipts }) =>
    receipts.length > RECEIPTS_SHOWN
      ? t('bank.split.summary', { count: receipts.length })
      : receipts
          .map(({ ownerName, lotNumbers, amountCents, effect, isReversed }) =>
            [
              nameOf({ name: ownerName }),
              lotsOf({ lotNumbers }),
              receipts.length > 1 && formatMoney(amountCents),
              effect === 'rejected' ? t('bank.effects.rejected') : isReversed && t('bank.effects.reversed'),
              effect === 'recognised' && t('bank.effects.recognised'),
            ]
              .filter(Boolean)
              .join(' · '),
          )
          .join('\n');

  return (
    <>
      <Table
        query={query}
        header={
          <>
            {header}
            <ErrorBanner error={error} />
          </>
        }
        columns={[
          { title: t('bank.columns.text'), flex: 4, render: wordingOf },
          { title: t('bank.columns.date'), flex: 1.5, render: ({ date }) => formatShortDate(date) },
          {
            title: t('staff.terms.amount'),
            flex: 1.5,
            align: 'right',
            render: (line) => formatMoney(line.amountCents),
          },
          ...(isConfirmed ? [{ title: t('staff.terms.owner'), flex: 3, render: receiptsOf }] : []),
        ]}
        actionsWidth={130}
        renderActions={(line) => (
          <Button
            isCompact
            variant="quiet"
            icon={Undo2}
            label={t('bank.reopen.short')}
            spokenLabel={t('bank.reopen.spoken', { summary: summaryOf(line) })}
            disabled={!isOnline}
            onPress={() => (isConfirmed ? setAsked(line) : reopen(line).catch(setError))}
          />
        )}
        empty={<EmptyState icon={Inbox} title={t('bank.noLines')} message={t(`bank.about.${status}`)} />}
      />
      {asked && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('bank.reopen.title')}
          message={summaryOf(asked)}
          confirmLabel={t('bank.reopen.confirm')}
          onConfirm={() => reopen(asked)}
          onClose={() => setAsked(null)}
        >
          {[...new Set(asked.receipts.map(({ effect }) => effect))].map((effect) => (
            <Text key={effect}>{t(`bank.reopen.${effect}`)}</Text>
          ))}
        </ConfirmSheet>
      )}
    </>
  );
}
