import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { BuildingPhoto } from '#src/components/buildings/BuildingPhoto';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { QueryState } from '#src/components/page/QueryState';
import { Sheet } from '#src/components/sheets/Sheet';
import {
  useGetOverviewQuery,
  useRemoveBuildingPhotoMutation,
  useSetBuildingPhotoMutation,
} from '#src/redux/buildings/council';
import { useIsOnline } from '#src/redux/offline/connection';
import { pickFile } from '#src/utils/device/filePicker';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** @param {{ buildingId: string }} props */
function Photo({ buildingId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [setPhoto, { isLoading: isSending }] = useSetBuildingPhotoMutation();
  const [removePhoto, { isLoading: isRemoving }] = useRemoveBuildingPhotoMutation();
  const [error, setError] = useState(/** @type {unknown} */ (null));
  const pick = async () => {
    const file = await pickFile(PHOTO_TYPES).catch(setError);
    if (file) setError((await setPhoto({ buildingId, file })).error);
  };
  const remove = async () => setError((await removePhoto(buildingId)).error);
  return (
    <QueryState query={useGetOverviewQuery(buildingId)}>
      {({ photoUrl }) => (
        <>
          {!!photoUrl && <BuildingPhoto url={photoUrl} />}
          <Text color="secondary">{t('building.staff.photoHint')}</Text>
          <ErrorBanner error={error} />
          <Group gap="s">
            <Button
              label={t(photoUrl ? 'building.staff.changePhoto' : 'building.staff.choosePhoto')}
              isBusy={isSending}
              disabled={!isOnline}
              onPress={pick}
            />
            {!!photoUrl && (
              <Button
                variant="quietDanger"
                label={t('building.staff.removePhoto')}
                isBusy={isRemoving}
                disabled={!isOnline}
                onPress={remove}
              />
            )}
          </Group>
        </>
      )}
    </QueryState>
  );
}

/** @param {{ buildingId: string }} props */
export function PhotoButton({ buildingId }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button isCompact variant="quiet" label={t('building.staff.photo')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isOpen title={t('building.photo')} onClose={() => setIsOpen(false)}>
          <Photo buildingId={buildingId} />
        </Sheet>
      )}
    </>
  );
}
