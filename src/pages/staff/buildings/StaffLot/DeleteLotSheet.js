import { useTranslation } from 'react-i18next';
import { showToast } from '#src/components/basics/Toast';
import { describeHistory, describeLosses } from '#src/components/buildings/removalWords';
import { PreviewSheet } from '#src/components/sheets/PreviewSheet';
import { untilGone, useDeleteLotMutation, useGetLotRemovalQuery } from '#src/redux/buildings/removals';
import { formatNumber } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';

/** @param {{ lot: import('#domain/schemas/buildings').StaffLot, onClose: () => void }} props */
export function DeleteLotSheet({ lot, onClose }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const query = useGetLotRemovalQuery(lot.id);
  const [deleteLot] = useDeleteLotMutation();

  async function confirm() {
    await untilGone(deleteLot(lot.id));
    showToast(t('removals.lot.done'));
    popTo('StaffBuilding', { buildingId: lot.buildingId });
  }

  return (
    <PreviewSheet
      title={t('removals.lot.delete')}
      query={query}
      onClose={onClose}
      questionOf={(preview) =>
        preview.history.length > 0
          ? { obstacle: t('removals.lot.hasHistory', { history: describeHistory(preview) }) }
          : {
              title: t('removals.lot.title', { number: lot.number }),
              message: describeLosses(t('removals.lot.message', { shares: formatNumber(lot.shares) }), preview),
              confirmLabel: t('removals.confirm'),
              isDestructive: true,
              onConfirm: confirm,
            }
      }
    />
  );
}
