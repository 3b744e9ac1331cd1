// A child process: reads a HEIC from stdin and writes an upright PNG to stdout.
// The WebAssembly decoder blocks its thread for seconds and never returns its memory.
import { buffer } from 'node:stream/consumers';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { FULL_SIZE_PIXELS, MAX_HEIC_PIXELS, TOO_MANY_PIXELS_EXIT_CODE } from './limits';

const [image] = await decodeHeic.all({ buffer: await buffer(process.stdin) });
if (!image) throw new Error('The HEIC container holds no image');
if (image.width * image.height > MAX_HEIC_PIXELS) process.exit(TOO_MANY_PIXELS_EXIT_CODE);

const { width, height, data } = await image.decode();
sharp(data, { raw: { width, height, channels: 4 } })
  .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
  .png({ compressionLevel: 0 })
  .pipe(process.stdout);
