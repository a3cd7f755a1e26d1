import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { Group } from '#src/components/basics/Group';
import { Thumbnail } from '#src/components/basics/Thumbnail';
import { Touchable } from '#src/components/basics/Touchable';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { Sheet } from '#src/components/sheets/Sheet';
import { imageSource } from '#src/utils/device/imageSource';

const VIEWER_SHARE_OF_HEIGHT = 0.5;

/**
 * An incident's photos. A tap enlarges one, and offers the file, to zoom in or to pass on to a plumber.
 * @param {{ incident: { photoUrls: string[], thumbnailUrls: string[] } }} props
 */
export function IncidentPhotos({ incident: { photoUrls, thumbnailUrls } }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(/** @type {number | null} */ (null));
  const nameOf = (/** @type {number} */ index) => t('incidents.photos.name', { number: index + 1 });
  if (photoUrls.length === 0) return null;

  return (
    <Group isInline>
      {thumbnailUrls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('incidents.photos.enlarge', { number: index + 1 })}
          feedback="fade"
          onPress={() => setEnlarged(index)}
        >
          <Thumbnail source={imageSource(url)} label={nameOf(index)} />
        </Touchable>
      ))}
      {enlarged !== null && (
        <Sheet isOpen title={nameOf(enlarged)} onClose={() => setEnlarged(null)}>
          <Image
            aria-label={nameOf(enlarged)}
            source={imageSource(photoUrls[enlarged])}
            resizeMode="contain"
            style={{ width: '100%', height: height * VIEWER_SHARE_OF_HEIGHT }}
          />
          <DownloadButton
            label={t('incidents.photos.download')}
            path={photoUrls[enlarged]}
            fileName={`${nameOf(enlarged)}.jpg`}
          />
        </Sheet>
      )}
    </Group>
  );
}
