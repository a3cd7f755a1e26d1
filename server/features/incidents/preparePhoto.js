import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { PHOTO_SIDE_PIXELS } from '../../../domain/incidents.js';
import { ApiError } from '../../http/errors.js';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const THUMBNAIL_SIDE_PIXELS = 320;
const DECODE_TIMEOUT_SECONDS = 20;
const MAX_WAITING = 50;

/** A plain JPEG is shrunk while it is read; any other picture may have to be held whole in memory. */
const MAX_PIXELS = { plainJpeg: 110_000_000, other: 13_000_000 };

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

/** @param {string} path */
async function encode(path) {
  const sharp = await loadSharp();
  const { format, width, height, isProgressive } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAPhoto()));
  const maxPixels = format === 'jpeg' && !isProgressive ? MAX_PIXELS.plainJpeg : MAX_PIXELS.other;
  if (width * height > maxPixels)
    throw new ApiError(413, 'too_large', `The picture has more than ${maxPixels} pixels.`);

  // sharp writes no metadata unless asked, so the place where the photo was taken goes.
  const full = await sharp(path, { failOn: 'error', limitInputPixels: maxPixels })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    // Optimised coding holds the whole picture in memory, which the allocator then keeps: 80 MB for a fifth off the file.
    .jpeg({ optimiseCoding: false })
    .toBuffer()
    .catch(() => Promise.reject(notAPhoto()));
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS).jpeg().toBuffer();
  return { full, thumbnail };
}

/**
 * Turns an upload into an upright JPEG with no metadata, and its thumbnail.
 * @param {NodeJS.ReadableStream} upload
 */
export async function preparePhoto(upload) {
  // On disk, a slow upload or one that awaits its turn holds no memory.
  const folder = await mkdtemp(join(tmpdir(), 'copro-photo-'));
  const path = join(folder, 'upload');
  try {
    await pipeline(upload, createWriteStream(path));
    const type = await fileTypeFromFile(path).catch(() => undefined);
    if (!type || !ACCEPTED_TYPES.includes(type.mime)) throw notAPhoto();
    if (inTurn.pendingCount >= MAX_WAITING) throw new ApiError(429, 'too_fast', 'Too many photos are waiting.');
    return await inTurn(() => encode(path));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
