import { useTranslation } from 'react-i18next';
import { showToast } from '#src/components/basics/Toast';
import { describeHistory, describeLosses } from '#src/components/buildings/removalWords';
import { useSeen } from '#src/components/form/useSeen';
import { PreviewSheet } from '#src/components/sheets/PreviewSheet';
import {
  untilGone,
  useDeleteBuildingMutation,
  useGetBuildingRemovalQuery,
  useSetArchivedMutation,
} from '#src/redux/buildings/removals';
import { useExits } from '#src/utils/navigation';

/**
 * Deletes a building that has no history, and archives one that has.
 * @param {{ building: import('#domain/schemas/buildings').BuildingDetail, onClose: () => void }} props
 */
export function RemoveBuildingSheet({ building: { id, name, lotCount }, onClose }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const query = useGetBuildingRemovalQuery(id);
  const asSeen = useSeen({ lotCount });
  const [deleteBuilding] = useDeleteBuildingMutation();
  const [setArchived] = useSetArchivedMutation();

  async function remove() {
    await asSeen((seen) => untilGone(deleteBuilding({ id, seenLotCount: seen.lotCount })));
    showToast(t('removals.building.done'));
    popTo('StaffBuildings', {});
  }

  return (
    <PreviewSheet
      title={t('removals.building.open')}
      query={query}
      onClose={onClose}
      questionOf={(preview) =>
        preview.history.length > 0
          ? {
              title: t('removals.archive.title', { name }),
              message: t('removals.archive.message', { history: describeHistory(preview) }),
              confirmLabel: t('removals.archive.confirm'),
              onConfirm: () => setArchived({ id, isArchived: true }).unwrap(),
            }
          : {
              title: t('removals.building.title', { name }),
              message: describeLosses(t('removals.building.message', { count: preview.lotCount }), preview),
              confirmLabel: t('removals.confirm'),
              isDestructive: true,
              onConfirm: remove,
            }
      }
    />
  );
}
