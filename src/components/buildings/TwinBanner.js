import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { openPage } from '#src/utils/navigation';

/** @param {{ twinId: string }} props The other building of the same name and address. */
export function TwinBanner({ twinId }) {
  const { t } = useTranslation();
  const open = () => openPage('StaffBuilding', { buildingId: twinId });
  return (
    <Banner tone="waiting" message={t('removals.twin.exists')}>
      <Button isCompact variant="secondary" label={t('removals.twin.open')} onPress={open} />
    </Banner>
  );
}
