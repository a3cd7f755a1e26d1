import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { BuildingSelect } from './BuildingField';

/**
 * Narrows a staff list to one building, which it keeps in the page's `buildingId` param.
 * @param {{ buildingId?: string, addedBy?: string }} props `addedBy` is as in `useWhenAdded`.
 */
export function BuildingFilter({ buildingId, addedBy }) {
  const { t } = useTranslation();
  const navigation = /** @type {import('#src/utils/navigation').PageProps['navigation']} */ (useNavigation());
  useWhenAdded(addedBy, (added) => {
    if (buildingId && added.buildingId) navigation.setParams({ buildingId: added.buildingId });
  });
  return (
    <BuildingSelect
      isLabelHidden
      noneLabel={t('staff.terms.allBuildings')}
      value={buildingId}
      onChange={(chosen) => navigation.setParams({ buildingId: chosen || undefined })}
    />
  );
}
