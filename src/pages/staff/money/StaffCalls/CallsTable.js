import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnpaid } from '#domain/calls';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Glyph } from '#src/components/basics/Glyph';
import { Row } from '#src/components/basics/Row';
import { Touchable } from '#src/components/basics/Touchable';
import { ownerOf } from '#src/components/buildings/LotRow';
import { Table } from '#src/components/lists/Table';
import { CallBadge } from '#src/components/money/MoneyBadges';
import { moneyColumns } from '#src/components/money/moneyColumns';
import { size } from '#src/components/theme';
import { formatMoney, formatShortDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';

/** @import { Call } from '#domain/schemas/calls' */

/**
 * @param {import('#src/components/lists/PagedList').ListProps<Call> & {
 *   emptyText: string, selected: Call[], onToggle: (call: Call) => void, onOpen: (call: Call) => void,
 * }} props
 */
export function CallsTable({ emptyText, selected, onToggle, onOpen, ...list }) {
  const { t } = useTranslation();

  /** @param {Call} call */
  function renderTickBox(call) {
    // The empty place keeps the amounts under one another.
    if (!isUnpaid(call.status)) return <View style={styles.tickBox} />;
    const isSelected = selected.some(({ id }) => id === call.id);
    // Each co-ownership has its own bank account, so one payment never covers two buildings.
    const isElsewhere = selected.length > 0 && selected[0].buildingId !== call.buildingId;
    return (
      <Touchable
        role="checkbox"
        aria-label={t('moneyIn.select', { call: [ownerOf(call), formatPlace(call), call.label].join(', ') })}
        aria-checked={isSelected}
        disabled={isElsewhere}
        onPress={() => onToggle(call)}
        style={styles.tickBox}
      >
        <Glyph icon={isSelected ? SquareCheck : Square} color={isElsewhere ? 'hairline' : 'action'} />
      </Touchable>
    );
  }

  return (
    <Table
      {...list}
      columns={moneyColumns(t, {
        referenceOf: (/** @type {Call} */ call) => call.reference,
        date: { title: t('staff.terms.dueDate'), flex: 1.3, render: (call) => formatShortDate(call.dueDate) },
        renderStatus: (call) => <CallBadge call={call} />,
      })}
      onPressRow={onOpen}
      renderActions={renderTickBox}
      actionsWidth={size.control}
      renderNarrow={(call) => (
        <Row
          title={ownerOf(call)}
          detail={`${formatPlace(call)}\n${call.label}`}
          value={formatMoney(call.amountCents)}
          badge={<CallBadge call={call} />}
          trailingIcon={null}
          onPress={() => onOpen(call)}
          actions={renderTickBox(call)}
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

const styles = StyleSheet.create({ tickBox: { width: size.target, alignItems: 'center', justifyContent: 'center' } });
