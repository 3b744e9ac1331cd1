import path from 'node:path';
import limitConcurrency from 'p-limit';
import sharp from 'sharp';
import { createFieldError, createUnavailableError } from '../../platform/http/errors';
import { createWorkerProcess } from '../../platform/worker-process';
import { FULL_SIZE_PIXELS, GRID_SIZE_PIXELS, MAX_HEIC_PIXELS, MAX_INPUT_PIXELS } from './limits';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const MAX_QUEUED_PHOTOS = 64;
/** One at a time: sharp shares the four libuv worker threads with password hashing, file access and DNS. */
const resizeQueue = limitConcurrency(1);
/** Converts a HEIC to a PNG with an EXIF orientation. */
const heicWorker = createWorkerProcess<Buffer, Buffer>(path.join(import.meta.dirname, 'heic-worker.ts'));

export interface ResizedPhoto {
  full: Buffer;
  grid: Buffer;
}

/** sharp writes no metadata unless asked to, so the camera's GPS position is dropped. */
function encodeJpeg(input: Buffer, maxSidePixels: number): Promise<Buffer> {
  return sharp(input, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function encodeSizes(upload: Buffer): Promise<ResizedPhoto> {
  const { format, compression, width, height } = await sharp(upload, {
    limitInputPixels: MAX_INPUT_PIXELS,
  }).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`Unsupported image format "${format}"`);
  const isHeic = compression === 'hevc';
  if (isHeic && width * height > MAX_HEIC_PIXELS) throw new Error('Input image exceeds pixel limit');
  const full = await encodeJpeg(isHeic ? await heicWorker.call(upload) : upload, FULL_SIZE_PIXELS);
  return { full, grid: await encodeJpeg(full, GRID_SIZE_PIXELS) };
}

export async function resizePhoto(upload: Buffer): Promise<ResizedPhoto> {
  if (resizeQueue.pendingCount >= MAX_QUEUED_PHOTOS) throw createUnavailableError();
  try {
    return await resizeQueue(() => encodeSizes(upload));
  } catch (error) {
    if (String(error).includes('pixel limit')) {
      throw createFieldError('file', 'That photo has too many pixels. Use a smaller copy.');
    }
    throw createFieldError('file', "That file isn't a photo we can read. Use a JPEG, PNG, HEIC or WebP.");
  }
}
