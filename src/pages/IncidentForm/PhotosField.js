import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { useFormField } from '#src/components/form/useFormField';
import { DraftThumbnail } from '#src/components/incidents/DraftThumbnail';
import { Labelled } from '#src/components/inputs/Labelled';
import { choosePhotos, takePhoto } from '#src/utils/device/photoPicker';
import { describeError } from '#src/utils/errors';
import { newId } from '#src/utils/ids';

/** @param {{ limit: number, isBusy: boolean, onBusyChange: (isBusy: boolean) => void }} props */
export function PhotosField({ limit, isBusy, onBusyChange }) {
  const { t } = useTranslation();
  const field = useFormField('photos');
  const [problems, setProblems] = useState(/** @type {string[]} */ ([]));
  /** @type {import('#src/redux/incidents/draftActions').DraftPhoto[]} */
  const photos = field.value;
  const room = limit - photos.length;

  /** @param {() => Promise<import('#src/utils/device/photoPicker').PickedPhotos>} pick */
  async function add(pick) {
    setProblems([]);
    onBusyChange(true);
    try {
      const { uris, unreadable, surplus } = await pick();
      field.onChange([...photos, ...uris.map((uri) => ({ id: newId(), uri }))]);
      setProblems([
        ...(unreadable > 0 ? [t('incidents.photos.unreadable', { count: unreadable })] : []),
        ...(surplus > 0 ? [t('incidents.photos.surplus', { count: surplus })] : []),
      ]);
    } catch (error) {
      setProblems([describeError(error)]);
    } finally {
      onBusyChange(false);
    }
  }

  return (
    <Labelled isOptional label={t('incidents.photos.label', { count: limit })}>
      {photos.length > 0 && (
        <Group isInline>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <DraftThumbnail photo={photo} label={t('incidents.photos.name', { number: index + 1 })} />
              <Button
                isCompact
                variant="quietDanger"
                label={t('incidents.photos.remove')}
                spokenLabel={t('incidents.photos.removeSpoken', { number: index + 1 })}
                disabled={isBusy}
                onPress={() => field.onChange(photos.filter((other) => other !== photo))}
              />
            </View>
          ))}
        </Group>
      )}
      {room > 0 && (
        <Group gap="s">
          <Button
            variant="secondary"
            icon={Camera}
            label={t('incidents.photos.take')}
            disabled={isBusy}
            onPress={() => add(takePhoto)}
          />
          <Button
            variant="secondary"
            icon={Images}
            label={t('incidents.photos.choose')}
            isBusy={isBusy}
            onPress={() => add(() => choosePhotos(room))}
          />
        </Group>
      )}
      {problems.length > 0 && (
        <Banner
          tone="waiting"
          message={[...problems, ...(photos.length === 0 ? [t('incidents.photos.notNeeded')] : [])].join(' ')}
        />
      )}
    </Labelled>
  );
}
