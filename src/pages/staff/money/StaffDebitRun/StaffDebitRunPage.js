import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { DebitBadge } from '#src/components/debits/DebitBadge';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { dataOf, PendingState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetDebitRunQuery } from '#src/redux/money/debits';
import { formatDate, formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { RejectionSheet } from './RejectionSheet';
import { RunHeader } from './RunHeader';

/** @import { Debit } from '#domain/schemas/money/debits' */

const openOwner = (/** @type {Debit} */ { ownerAccountId }) => openPage('StaffOwner', { ownerAccountId });

/** @param {import('i18next').TFunction} t @returns {import('#src/components/lists/Table').Column<Debit>[]} */
const columnsIn = (t) => [
  {
    title: t('staff.terms.owner'),
    flex: 2,
    render: ({ ownerName, reason }) => (
      <TwoLines isName text={ownerName} detail={reason && `${reason} · ${t(`debits.reasons.${reason}`)}`} />
    ),
  },
  {
    title: t('debits.reference'),
    flex: 2,
    render: ({ mandateReference, maskedIban, isMandateEnded }) => (
      <TwoLines
        text={mandateReference}
        detail={[maskedIban, isMandateEnded && t('debits.run.ended')].filter(Boolean).join(' · ')}
      />
    ),
  },
  { title: t('debits.run.amount'), align: 'right', render: ({ amountCents }) => formatMoney(amountCents) },
  { title: t('debits.run.status'), render: (debit) => <DebitBadge debit={debit} /> },
];

/** @param {import('#src/utils/navigation').PageProps<'StaffDebitRun'>} props */
export default function StaffDebitRunPage({ route }) {
  const { t } = useTranslation();
  const query = useGetDebitRunQuery(route.params.runId);
  const run = dataOf(query);
  const [chosen, setChosen] = useState(/** @type {Debit | null} */ (null));
  const columns = useMemo(() => columnsIn(t), [t]);

  /** @param {Debit} debit */
  function renderActions(debit) {
    const label = t(debit.status === 'rejected' ? 'debits.run.unreject.open' : 'debits.run.reject.open');
    return (
      <Button
        isCompact
        variant="quiet"
        label={label}
        spokenLabel={`${label}, ${debit.ownerName}`}
        onPress={() => setChosen(debit)}
      />
    );
  }

  return (
    <Screen
      isFullWidth
      scrolls={!run}
      title={run ? t('debits.run.titleOn', { date: formatDate(run.date) }) : t('debits.run.title')}
      subtitle={run?.buildingName}
    >
      {run ? (
        <Table
          items={run.debits}
          columns={columns}
          header={<RunHeader run={run} onRefresh={query.refetch} />}
          onPressRow={openOwner}
          renderActions={renderActions}
        />
      ) : (
        <PendingState query={query} />
      )}
      {chosen && <RejectionSheet debit={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
