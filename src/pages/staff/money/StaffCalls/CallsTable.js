import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { ownerOf } from '#src/components/buildings/LotRow';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { CallBadge } from '#src/components/money/MoneyBadges';
import { formatMoney, formatShortDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';

/** @import { Call } from '#domain/schemas/money/calls' */

/**
 * @param {import('#src/components/lists/PagedList').ListProps<Call> & {
 *   emptyText: string, onOpen: (call: Call) => void,
 * }} props
 */
export function CallsTable({ emptyText, onOpen, ...list }) {
  const { t } = useTranslation();

  return (
    <Table
      {...list}
      columns={[
        {
          title: t('staff.terms.owner'),
          flex: 3,
          render: (call) => <TwoLines isName text={ownerOf(call)} detail={formatPlace(call)} />,
        },
        {
          title: t('staff.terms.call'),
          flex: 3,
          render: (call) => <TwoLines text={call.label} detail={call.reference} />,
        },
        { title: t('staff.terms.dueDate'), flex: 1.3, render: (call) => formatShortDate(call.dueDate) },
        { title: t('staff.terms.amount'), flex: 1.4, align: 'right', render: (call) => formatMoney(call.amountCents) },
        { title: t('staff.terms.status'), flex: 1.4, render: (call) => <CallBadge call={call} /> },
      ]}
      onPressRow={onOpen}
      renderNarrow={(call) => (
        <Row
          title={ownerOf(call)}
          detail={`${formatPlace(call)}\n${call.label}`}
          value={formatMoney(call.amountCents)}
          badge={<CallBadge call={call} />}
          onPress={() => onOpen(call)}
        />
      )}
      empty={
        <EmptyState
          icon={ReceiptEuro}
          title={t(`moneyIn.empty.${emptyText}.title`)}
          message={t(`moneyIn.empty.${emptyText}.message`)}
        />
      }
    />
  );
}
