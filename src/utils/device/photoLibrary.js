import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_QUALITY, PHOTO_SIDE_PIXELS } from '#domain/incidents';

/** @typedef {{ uri: string, mimeType?: string, width?: number, height?: number }} Picture */

const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif)$/;

/**
 * The system's picker hands over only what is chosen, so it needs no permission to read the whole library.
 * @param {number} limit
 * @returns {Promise<{ assets: Picture[] | null }>}
 */
export const openPhotoLibrary = (limit) =>
  launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: limit });

/**
 * A few hundred kilobytes get through on one bar of signal, and the server does not read HEIC. A JPEG would turn what
 * is transparent black; WebP keeps it, for the server to lay on white.
 * @param {Picture} picture
 */
export async function shrinkPhoto({ uri, mimeType = '', width = 0, height = 0 }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE_PIXELS) {
    context.resize(width > height ? { width: PHOTO_SIDE_PIXELS } : { height: PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: PHOTO_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}
