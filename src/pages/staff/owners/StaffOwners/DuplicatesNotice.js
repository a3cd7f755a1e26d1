import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { useGetDuplicatesQuery } from '#src/redux/buildings/ownership';
import { openPage } from '#src/utils/navigation';

/** @param {{ buildingId: string }} props */
export function DuplicatesNotice({ buildingId }) {
  const { t } = useTranslation();
  const count = useGetDuplicatesQuery({ buildingId }).currentData?.total;
  if (!count) return null;
  return (
    <Banner message={t('ownership.duplicates.count', { count })}>
      <Button
        isCompact
        variant="secondary"
        label={t('ownership.duplicates.open')}
        onPress={() => openPage('StaffDuplicates', { buildingId })}
      />
    </Banner>
  );
}
