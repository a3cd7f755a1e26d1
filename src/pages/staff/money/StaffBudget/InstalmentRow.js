import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isStuck, isToCall } from '#domain/accounting/budgets';
import { Fact } from '#src/components/basics/Fact';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { showToast } from '#src/components/basics/Toast';
import { useSeen } from '#src/components/form/useSeen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useIssueInstalmentMutation } from '#src/redux/money/budgets';
import { describeError } from '#src/utils/errors';
import { formatDate, formatMoney } from '#src/utils/format';
import { formatBatchLine } from '#src/utils/formatBatchLine';
import { openPage } from '#src/utils/navigation';

/** @import { Budget, Instalment } from '#domain/schemas/money/budgets' */
/** @typedef {{ budget: Budget, instalment: Instalment }} Props */

/** @param {Props & { onClose: () => void }} props */
function IssueSheet({ budget, instalment: { id, dueDate, amounts, amountCents }, onClose }) {
  const { t } = useTranslation();
  const [issue] = useIssueInstalmentMutation();
  const asSeen = useSeen({ amounts });
  return (
    <ConfirmSheet
      isOpen
      title={t('budgets.issue.title')}
      message={t('budgets.issue.message', { amount: formatMoney(amountCents), date: formatDate(dueDate) })}
      confirmLabel={t('budgets.issue.confirm')}
      onConfirm={() =>
        asSeen((seen) => issue({ budgetId: budget.id, id, seen }).unwrap()).then(() =>
          showToast(t('callBatches.issued')),
        )
      }
      onClose={onClose}
    >
      <View>
        {budget.lines.map((line, index) => (
          <Fact key={line.id} label={formatBatchLine(line)} value={formatMoney(amounts[index])} />
        ))}
      </View>
    </ConfirmSheet>
  );
}

/** Opens its batch, or offers to issue it. @param {Props} props */
export function InstalmentRow({ budget, instalment }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { dueDate, issueDate, amountCents, batchId, problem } = instalment;
  const status = budget.isArchived && isToCall(instalment) ? 'stopped' : instalment.status;
  const canIssue = isToCall(instalment) && !budget.isArchived && amountCents > 0;
  const open = batchId ? () => openPage('StaffCallBatch', { batchId }) : () => setIsAsking(true);
  const tone = status === 'issued' ? 'success' : isStuck({ status }) ? 'danger' : 'neutral';
  const reason = status === 'blocked' ? describeError({ code: problem }) : '';

  return (
    <>
      <Row
        title={formatDate(dueDate)}
        detail={t(`budgets.statuses.${status}.detail`, { date: formatDate(issueDate), reason })}
        value={formatMoney(amountCents)}
        badge={<StatusBadge tone={tone} label={t(`budgets.statuses.${status}.name`)} />}
        onPress={batchId || canIssue ? open : undefined}
      />
      {isAsking && <IssueSheet budget={budget} instalment={instalment} onClose={() => setIsAsking(false)} />}
    </>
  );
}
