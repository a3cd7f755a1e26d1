import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeatOver } from '#domain/property/council';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { IconButton } from '#src/components/basics/IconButton';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { showToast } from '#src/components/basics/Toast';
import { itemsOf } from '#src/components/lists/PagedList';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useEndSeatMutation, useGetSeatsInfiniteQuery, useRemoveSeatMutation } from '#src/redux/buildings/council';
import { untilGone } from '#src/redux/buildings/removals';
import { formatShortDate } from '#src/utils/format';
import { SeatSheet } from './SeatSheet';

/** @import { Seat } from '#domain/schemas/building/council' */
/** @typedef {{ task: 'edit', seat?: Seat } | { task: 'end' | 'remove', seat: Seat }} Task */

const TONES = /** @type {const} */ ({ sitting: 'success', upcoming: 'info', ended: 'neutral', left: 'neutral' });

/** @param {{ task: 'end' | 'remove', seat: Seat, onClose: () => void }} props */
function LeaveSheet({ task, seat: { id, name }, onClose }) {
  const { t } = useTranslation();
  const [end] = useEndSeatMutation();
  const [remove] = useRemoveSeatMutation();
  async function confirm() {
    await (task === 'end' ? end(id).unwrap() : untilGone(remove(id)));
    showToast(t(`council.staff.${task}.done`));
  }
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`council.staff.${task}.title`, { name })}
      message={t(`council.staff.${task}.message`)}
      confirmLabel={t(`council.staff.${task}.confirm`)}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffCouncil'>} props */
export default function StaffCouncilPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetSeatsInfiniteQuery(buildingId);
  const [open, setOpen] = useState(/** @type {Task | null} */ (null));
  const close = () => setOpen(null);

  /** @param {Seat} seat */
  const renderActions = (seat) => (
    <>
      {!seat.isCutShort && (
        <IconButton
          icon={Pencil}
          label={t('council.staff.edit', { name: seat.name })}
          onPress={() => setOpen({ task: 'edit', seat })}
        />
      )}
      {seat.status === 'sitting' && (
        <IconButton
          icon={LogOut}
          label={t('council.staff.end.label', { name: seat.name })}
          onPress={() => setOpen({ task: 'end', seat })}
        />
      )}
      <IconButton
        icon={Trash}
        color="danger"
        label={t('council.staff.remove.label', { name: seat.name })}
        onPress={() => setOpen({ task: 'remove', seat })}
      />
    </>
  );

  return (
    <Screen
      title={t('menu.StaffCouncil')}
      subtitle={useGetBuildingQuery(buildingId).currentData?.name}
      scrolls={false}
      isFullWidth
      action={<Button icon={Plus} label={t('council.staff.add')} onPress={() => setOpen({ task: 'edit' })} />}
    >
      <Table
        query={query}
        columns={[
          { title: t('council.staff.member'), flex: 1.4, render: ({ name }) => name },
          { title: t('council.staff.email'), flex: 2.2, render: ({ email }) => email },
          {
            title: t('council.staff.office'),
            render: ({ isChair }) => t(isChair ? 'council.staff.chair' : 'council.staff.plain'),
          },
          {
            title: t('council.staff.term'),
            flex: 1.6,
            render: ({ startsOn, endsOn }) => `${formatShortDate(startsOn)} – ${formatShortDate(endsOn)}`,
          },
          {
            title: t('staff.terms.status'),
            flex: 1.2,
            render: ({ status }) => <StatusBadge tone={TONES[status]} label={t(`council.staff.statuses.${status}`)} />,
          },
        ]}
        renderActions={renderActions}
        actionsWidth={150}
        empty={<EmptyState icon={Landmark} title={t('council.nobody')} message={t('council.staff.emptyMessage')} />}
      />
      {open?.task === 'edit' && (
        <SeatSheet
          buildingId={buildingId}
          seat={open.seat}
          like={itemsOf(query.currentData).find((seat) => !isSeatOver(seat))}
          onClose={close}
        />
      )}
      {open && open.task !== 'edit' && <LeaveSheet {...open} onClose={close} />}
    </Screen>
  );
}
