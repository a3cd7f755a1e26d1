import jsQR from 'jsqr';
import sharp from 'sharp';
import { renderPageAsImage } from 'unpdf';

// pdf.js draws nothing without it, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

/** What a camera would read on a PDF's first page, printed at 150 dots an inch. */
export async function readQrCode(bytes) {
  const picture = await renderPageAsImage(new Uint8Array(bytes), 1, {
    scale: 150 / 72,
    canvasImport: () => import('@napi-rs/canvas'),
  });
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
