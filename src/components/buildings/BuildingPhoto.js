import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { radius, useColors } from '#src/components/theme';
import { imageSource } from '#src/utils/device/imageSource';

/** One that cannot be fetched, as offline, leaves no gap. @param {{ url: string }} props */
export function BuildingPhoto({ url }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().surface;
  const [failedUrl, setFailedUrl] = useState('');
  return (
    url !== failedUrl && (
      <Image
        aria-label={t('building.photo')}
        source={imageSource(url)}
        resizeMode="cover"
        onError={() => setFailedUrl(url)}
        style={{ width: '100%', aspectRatio: 2, borderRadius: radius.plate, backgroundColor }}
      />
    )
  );
}
