import { useEffect, useState } from 'react';
import { findPhoto } from '../utils/photoStore';
import { Thumbnail } from './Thumbnail';

/**
 * A photo that is still on the device.
 * @param {{ photo: import('../redux/draftActions').DraftPhoto, label: string }} props
 */
export function DraftThumbnail({ photo, label }) {
  const [uri, setUri] = useState(photo.uri);
  useEffect(() => {
    if (!photo.uri) findPhoto(photo.id).then((kept) => setUri(kept?.uri));
  }, [photo.id, photo.uri]);
  return <Thumbnail source={uri ? { uri } : undefined} label={label} />;
}
