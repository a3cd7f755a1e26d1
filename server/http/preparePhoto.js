import pLimit from 'p-limit';
import { PHOTO_SIDE_PIXELS } from '#domain/incidents.js';
import { readWhole } from '#server/disk.js';
import { ApiError } from './errors.js';

/** @import { ResizeOptions } from 'sharp' */

/** JPEG, PNG and WebP. libvips would also read formats whose cost no count of pixels limits, such as SVG. */
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;
const SQUARE_THUMBNAIL = { width: 320, height: 320 };
const DECODE_TIMEOUT_SECONDS = 20;
const MAX_WAITING = 50;

/**
 * A plain JPEG, which is all that the app sends, is shrunk while it is read. Any other picture may be held whole, at
 * up to 10 bytes a pixel, and takes more memory the longer its rows are.
 */
export const LARGEST = {
  plainJpeg: { pixels: 110_000_000, side: 65_535 },
  other: { pixels: PHOTO_SIDE_PIXELS ** 2, side: 2 * PHOTO_SIDE_PIXELS },
};

// One picture at a time, on one thread, leaves the other cores and most of the memory to the requests.
const inTurn = pLimit(1);

const notAPhoto = () => new ApiError(400, 'not_a_photo', 'The file is not a complete JPEG, PNG or WebP picture.');

/** Loaded at the first photo, since libvips takes tens of megabytes. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.concurrency(1);
  sharp.cache(false);
  return sharp;
}

/** libvips does the work, off the event loop. @param {Buffer} picture @param {ResizeOptions} thumbnailSize */
async function encode(picture, thumbnailSize) {
  const sharp = await loadSharp();
  const { format, width, height, isProgressive } = await sharp(picture, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAPhoto()));
  const { pixels, side } = format === 'jpeg' && !isProgressive ? LARGEST.plainJpeg : LARGEST.other;
  if (width * height > pixels || Math.max(width, height) > side)
    throw new ApiError(413, 'too_large', `A picture of this kind has at most ${pixels} pixels, and ${side} a side.`);

  // sharp writes no metadata unless asked, so the place where the photo was taken goes.
  const full = await sharp(picture, { failOn: 'error', limitInputPixels: pixels })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    // Optimised coding holds the whole picture in memory, which the allocator then keeps: 80 MB for a fifth off the file.
    .jpeg({ optimiseCoding: false })
    .toBuffer()
    .catch(() => Promise.reject(notAPhoto()));
  const thumbnail = await sharp(full).resize(thumbnailSize).jpeg().toBuffer();
  return { full, thumbnail };
}

/**
 * Turns an upload into an upright JPEG with no metadata, and its thumbnail. On disk, a slow upload or one that awaits
 * its turn holds no memory.
 * @param {import('#server/gateways/storage.js').Storage} storage
 * @param {AsyncIterable<Uint8Array>} upload
 * @param {ResizeOptions} [thumbnailSize]
 */
export const preparePhoto = (storage, upload, thumbnailSize = SQUARE_THUMBNAIL) =>
  storage.hold(upload, async (file) => {
    const { buffer: head } = await file.read(Buffer.alloc(SIGNATURE_BYTES), { position: 0 });
    if (!ACCEPTED_SIGNATURE.test(head.toString('latin1'))) throw notAPhoto();
    if (inTurn.pendingCount >= MAX_WAITING) throw new ApiError(429, 'too_fast', 'Too many photos are waiting.');
    return inTurn(async () => encode(await readWhole(file), thumbnailSize));
  });
