import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BuildingSelect } from './BuildingField';

/**
 * Narrows a staff list to one building, which it keeps in the page's `buildingId` param.
 * @param {{ buildingId?: string }} props
 */
export function BuildingFilter({ buildingId }) {
  const { t } = useTranslation();
  const navigation = /** @type {import('#src/utils/navigation').PageProps['navigation']} */ (useNavigation());
  return (
    <BuildingSelect
      isLabelHidden
      noneLabel={t('staff.terms.allBuildings')}
      value={buildingId}
      onChange={(chosen) => navigation.setParams({ buildingId: chosen || undefined })}
    />
  );
}
