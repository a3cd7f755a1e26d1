import { getDocumentAsync } from 'expo-document-picker';
import { PHOTO_QUALITY, PHOTO_SIDE_PIXELS } from '#domain/incidents';

/**
 * Not expo-image-picker, which drops the whole choice over one file of a type that it does not know.
 * @type {typeof import('./photoLibrary').openPhotoLibrary}
 */
export const openPhotoLibrary = () => getDocumentAsync({ type: 'image/*', multiple: true, base64: false });

/**
 * Safari writes no WebP, so what is transparent is laid on white here.
 * @type {typeof import('./photoLibrary').shrinkPhoto}
 */
export async function shrinkPhoto({ uri }) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = /** @type {CanvasRenderingContext2D} */ (canvas.getContext('2d'));
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY));
  return URL.createObjectURL(jpeg);
}
