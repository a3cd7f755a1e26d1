import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { parisDateOf } from '#domain/dates';
import { EmptyState } from '#src/components/basics/EmptyState';
import { IconButton } from '#src/components/basics/IconButton';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { ownerOf } from '#src/components/buildings/LotRow';
import { useScope } from '#src/components/desk/ScopeChoice';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { formatStep } from '#src/components/money/chasing';
import { openOwner } from '#src/components/owners/ownerLabels';
import { Screen } from '#src/components/page/Screen';
import { useGetArrearsInfiniteQuery } from '#src/redux/money/calls';
import { formatDate, formatMoney, formatNumber, formatShortDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { ChaseActions } from './ChaseActions';

/** @import { Arrears, ArrearsRow } from '#domain/schemas/money/calls' */

/** Lot 2 comes before lot 12. @param {string[]} numbers */
const listInOrder = (numbers) => [...numbers].sort((a, b) => a.localeCompare(b, 'fr', { numeric: true })).join(', ');

/** @param {import('#src/utils/navigation').PageProps<'StaffArrears'>} props */
export default function StaffArrearsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const scope = useScope(buildingId);
  const query = useGetArrearsInfiniteQuery({ buildingId, scope });
  const totals = /** @type {Arrears | undefined} */ (query.currentData?.pages[0]);
  const today = parisDateOf(new Date());

  const nameOf = (/** @type {ArrearsRow} */ { name }) => ownerOf({ ownerName: name });
  const open = (/** @type {ArrearsRow} */ row) =>
    buildingId ? openOwner(row.id) : navigation.push('StaffArrears', { buildingId: row.id });
  const callsButtonOf = (/** @type {ArrearsRow} */ row) => (
    <IconButton
      icon={ReceiptEuro}
      label={t('desk.callsOf', { name: nameOf(row), amount: formatMoney(row.totalCents) })}
      onPress={() => openPage('StaffCalls', { buildingId, ownerOf: row.id })}
    />
  );
  const stepOf = (/** @type {ArrearsRow} */ { obstacle, reached }) =>
    obstacle ? t(`chasing.obstacles.${obstacle}`) : formatStep(reached);
  /** @param {ArrearsRow} row */
  const lotsOf = ({ lotNumbers, isFormerOwner }) =>
    [
      lotNumbers.length > 0 &&
        t('moneyIn.arrears.lots', { count: lotNumbers.length, numbers: listInOrder(lotNumbers) }),
      isFormerOwner && t('moneyIn.arrears.formerOwner'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffArrears')}
      action={
        <DownloadButton
          variant="primary"
          label={t('moneyIn.export')}
          path={`/staff/arrears/export?${new URLSearchParams(buildingId ? { buildingId } : { scope })}`}
          fileName={`${t('moneyIn.arrears.file', { date: today })}.csv`}
        />
      }
    >
      <Table
        query={query}
        header={
          <>
            <BuildingFilterBar isQueue buildingId={buildingId} />
            {!!totals?.callCount && (
              <Plate
                overline={t('moneyIn.arrears.total', { date: formatDate(today) })}
                amount={formatMoney(totals.totalCents)}
                detail={t('moneyIn.arrears.lateCalls', { count: totals.callCount })}
              />
            )}
            <ChaseActions buildingId={buildingId} hasLatePayers={!!totals?.callCount} />
          </>
        }
        columns={[
          {
            title: t(buildingId ? 'staff.terms.owner' : 'staff.terms.building'),
            flex: 3,
            render: (row) => <TwoLines isName text={nameOf(row)} detail={lotsOf(row)} />,
          },
          ...(buildingId ? [{ title: t('chasing.reached'), flex: 3, render: stepOf }] : []),
          { title: t('moneyIn.arrears.oldest'), flex: 1.5, render: (row) => formatShortDate(row.oldestDueDate) },
          { title: t('moneyIn.arrears.calls'), align: 'right', render: (row) => formatNumber(row.callCount) },
          {
            title: t('staff.terms.amount'),
            flex: 1.5,
            align: 'right',
            render: (row) => formatMoney(row.totalCents),
          },
        ]}
        onPressRow={open}
        actionsWidth={48}
        renderActions={buildingId ? callsButtonOf : undefined}
        renderNarrow={(row) => (
          <Row
            title={nameOf(row)}
            detail={[
              lotsOf(row),
              t('moneyIn.arrears.since', { date: formatDate(row.oldestDueDate) }),
              buildingId && stepOf(row),
            ]
              .filter(Boolean)
              .join('\n')}
            value={formatMoney(row.totalCents)}
            actions={!!buildingId && callsButtonOf(row)}
            onPress={() => open(row)}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t('moneyIn.empty.arrears.title')}
            message={t('moneyIn.empty.arrears.message')}
          />
        }
      />
    </Screen>
  );
}
