import sharp from 'sharp';
import { createFieldError } from '../../platform/http/errors';
import { readPendingOrientation } from './heic-orientation';
import { FULL_SIZE_PIXELS, GRID_SIZE_PIXELS, MAX_HEIC_PIXELS, MAX_INPUT_PIXELS } from './limits';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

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

/** sharp's own build cannot decode HEVC. The PNG keeps the EXIF orientation. */
async function convertHeicToPng(heic: Buffer): Promise<Buffer> {
  const { default: decodeHeic } = await import('heic-decode');
  const { width, height, data } = await decodeHeic({ buffer: heic });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .withMetadata({ orientation: await readPendingOrientation(heic) })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

async function encodeSizes(upload: Buffer): Promise<ResizedPhoto> {
  const { format, compression, width, height } = await sharp(upload, {
    limitInputPixels: MAX_INPUT_PIXELS,
  }).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`Unsupported image format "${format}"`);
  const isHeic = compression === 'hevc';
  if (isHeic && width * height > MAX_HEIC_PIXELS) throw new Error('Input image exceeds pixel limit');
  const full = await encodeJpeg(isHeic ? await convertHeicToPng(upload) : upload, FULL_SIZE_PIXELS);
  return { full, grid: await encodeJpeg(full, GRID_SIZE_PIXELS) };
}

export async function resizePhoto(upload: Buffer): Promise<ResizedPhoto> {
  try {
    return await encodeSizes(upload);
  } catch (error) {
    if (String(error).includes('pixel limit')) {
      throw createFieldError('file', 'That photo has too many pixels. Use a smaller copy.');
    }
    throw createFieldError('file', "That file isn't a photo we can read. Use a JPEG, PNG, HEIC or WebP.");
  }
}
