import { useEffect, useState } from 'react';
import { Thumbnail } from '#src/components/basics/Thumbnail';
import { findPhoto } from '#src/utils/device/photoStore';

/**
 * A photo that is still on the device.
 * @param {{ photo: import('#src/redux/incidents/draftActions').DraftPhoto, label: string }} props
 */
export function DraftThumbnail({ photo, label }) {
  const [uri, setUri] = useState(photo.uri);
  useEffect(() => {
    if (!photo.uri) findPhoto(photo.id).then((kept) => setUri(kept?.uri));
  }, [photo.id, photo.uri]);
  return <Thumbnail source={uri ? { uri } : undefined} label={label} />;
}
