import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useGetBankImportsInfiniteQuery, useUndoBankImportMutation } from '#src/redux/money/bank';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDateTime, formatShortDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { BankImport } from '#domain/schemas/money/bankLines' */

/** @param {{ record: BankImport, onClose: () => void }} props */
function UndoSheet({ record, onClose }) {
  const { t } = useTranslation();
  const [undo] = useUndoBankImportMutation();
  async function confirm() {
    await undo(record).unwrap();
    showToast(t('bank.undo.done'));
  }
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('bank.undo.title')}
      message={`${record.fileName} · ${record.buildingName}`}
      confirmLabel={t('bank.undo.confirm')}
      cancelLabel={t('bank.undo.keep')}
      onConfirm={confirm}
      onClose={onClose}
    >
      {record.confirmedCount > 0 && <Text>{t('bank.undo.receipts', { count: record.confirmedCount })}</Text>}
      <Text>{t('bank.undo.lines')}</Text>
    </ConfirmSheet>
  );
}

/**
 * The statements imported for one building, or for all.
 * @param {{ buildingId?: string, header: import('react').ReactNode }} props
 */
export function ImportList({ buildingId, header }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetBankImportsInfiniteQuery({ buildingId });
  const [askedId, setAskedId] = useState('');
  const asked = itemsOf(query.currentData).find(({ id }) => id === askedId);

  /** @param {BankImport} record */
  function renderItem(record) {
    const { fileName, lineCount, openCount, undoneAt } = record;
    const facts = [
      t('bank.imports.period', { from: formatShortDate(record.firstDate), to: formatShortDate(record.lastDate) }),
      !undoneAt && t('bank.lineCount', { count: lineCount }),
      openCount > 0 && t('bank.toReviewCount', { count: openCount }),
    ];
    const details = [
      facts.filter(Boolean).join(' · '),
      t('bank.imports.when', { moment: formatDateTime(record.createdAt) }),
      !undoneAt && !record.isComplete && t('bank.imports.incomplete'),
    ];
    return (
      <Row
        title={buildingId ? fileName : `${record.buildingName} · ${fileName}`}
        detail={details.filter(Boolean).join('\n')}
        badge={undoneAt && <StatusBadge label={t('bank.undo.badge')} />}
        onPress={buildingId ? undefined : () => openPage('StaffBankLines', { buildingId: record.buildingId })}
        trailingIcon={null}
        actions={
          !undoneAt && (
            <Button
              isCompact
              variant="quiet"
              icon={Undo2}
              label={t('bank.undo.short')}
              spokenLabel={t('bank.undo.spoken', { fileName })}
              disabled={!isOnline}
              onPress={() => setAskedId(record.id)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={renderItem}
        empty={<EmptyState icon={FileSpreadsheet} title={t('bank.imports.none')} message={t('bank.howTo')} />}
      />
      {asked && <UndoSheet record={asked} onClose={() => setAskedId('')} />}
    </>
  );
}
