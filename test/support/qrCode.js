import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import sharp from 'sharp';

/** What a camera would read on a PDF's first page, printed at 150 dots an inch. */
export async function readQrCode(bytes) {
  const picture = execFileSync('pdftoppm', ['-png', '-r', '150', '-singlefile', '-'], { input: bytes });
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
