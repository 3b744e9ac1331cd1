import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import limitConcurrency from 'p-limit';
import sharp from 'sharp';
import { createFieldError, createUnavailableError } from '../../platform/http/errors';
import { getErrorCode } from '../../platform/startup-error';
import { FULL_SIZE_PIXELS, GRID_SIZE_PIXELS, MAX_INPUT_PIXELS, TOO_MANY_PIXELS_EXIT_CODE } from './limits';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const MAX_QUEUED_PHOTOS = 64;
/** One at a time: sharp shares the four libuv worker threads with password hashing, file access and DNS. */
const resizeQueue = limitConcurrency(1);

export interface ResizedPhoto {
  full: Buffer;
  grid: Buffer;
}

async function convertHeicToPng(heic: Buffer): Promise<Buffer> {
  const decoding = promisify(execFile)(process.execPath, ['--import', 'tsx', 'heic-decoder.ts'], {
    cwd: import.meta.dirname,
    encoding: 'buffer',
    maxBuffer: 5 * FULL_SIZE_PIXELS ** 2,
    timeout: 60_000,
  });
  // A decoder that exits early is reported by its exit code, not by the broken pipe.
  decoding.child.stdin?.on('error', () => undefined).end(heic);
  return (await decoding).stdout;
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
  const { format, compression } = await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS }).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`Unsupported image format "${format}"`);
  const full = await encodeJpeg(
    compression === 'hevc' ? await convertHeicToPng(upload) : upload,
    FULL_SIZE_PIXELS,
  );
  return { full, grid: await encodeJpeg(full, GRID_SIZE_PIXELS) };
}

export async function resizePhoto(upload: Buffer): Promise<ResizedPhoto> {
  if (resizeQueue.pendingCount >= MAX_QUEUED_PHOTOS) throw createUnavailableError();
  try {
    return await resizeQueue(() => encodeSizes(upload));
  } catch (error) {
    if (String(error).includes('pixel limit') || getErrorCode(error) === String(TOO_MANY_PIXELS_EXIT_CODE)) {
      throw createFieldError('file', 'That photo has too many pixels. Use a smaller copy.');
    }
    throw createFieldError('file', "That file isn't a photo we can read. Use a JPEG, PNG, HEIC or WebP.");
  }
}
