import { ownerOf } from '#src/components/buildings/LotRow';
import { TwoLines } from '#src/components/lists/TwoLines';
import { formatMoney } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { labelOf } from './labelOf';

/** @import { Call } from '#domain/schemas/calls' */
/** @import { Column } from '#src/components/lists/Table' */

/**
 * The columns that the tables of calls and of payments have in common.
 * @template {Pick<Call, 'ownerName' | 'lotNumber' | 'buildingName' | 'amountCents'> & { label: string | null }} Item
 * @param {import('i18next').TFunction} t
 * @param {object} own
 * @param {(item: Item) => string | null} own.referenceOf The call's.
 * @param {Column<Item>} own.date
 * @param {Column<Item>['render']} own.renderStatus
 * @returns {Column<Item>[]}
 */
export const moneyColumns = (t, { referenceOf, date, renderStatus }) => [
  {
    title: t('staff.terms.owner'),
    flex: 3,
    render: (item) => <TwoLines isName text={ownerOf(item)} detail={formatPlace(item)} />,
  },
  {
    title: t('staff.terms.call'),
    flex: 3,
    render: (item) => <TwoLines text={labelOf(item)} detail={referenceOf(item) ?? undefined} />,
  },
  date,
  { title: t('staff.terms.amount'), flex: 1.4, align: 'right', render: (item) => formatMoney(item.amountCents) },
  { title: t('staff.terms.status'), flex: 1.4, render: renderStatus },
];
