import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsMineOnly } from '#src/components/desk/ScopeChoice';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { BuildingSelect } from './BuildingField';

/**
 * Narrows a staff list to one building, which it keeps in the page's `buildingId` param.
 * @param {{ buildingId?: string, addedBy?: string, isQueue?: boolean }} props `addedBy` is as in `useWhenAdded`. With no
 *   building, a queue follows the scope.
 */
export function BuildingFilter({ buildingId, addedBy, isQueue }) {
  const { t } = useTranslation();
  const navigation = /** @type {import('#src/utils/navigation').PageProps['navigation']} */ (useNavigation());
  const isMineOnly = useIsMineOnly(isQueue);
  useWhenAdded(addedBy, (added) => {
    if ((buildingId || isMineOnly) && added.buildingId) navigation.setParams({ buildingId: added.buildingId });
  });
  return (
    <BuildingSelect
      isLabelHidden
      noneLabel={t(isMineOnly ? 'desk.scope.allMine' : 'staff.terms.allBuildings')}
      value={buildingId}
      onChange={(chosen) => navigation.setParams({ buildingId: chosen || undefined })}
    />
  );
}
