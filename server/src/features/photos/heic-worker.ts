// A worker process: the WebAssembly decoder blocks its thread for seconds and never returns its memory.
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { serveCalls } from '../../platform/worker-process';
import { readPendingOrientation } from './heic-orientation';
import { FULL_SIZE_PIXELS } from './limits';

serveCalls(async (heic: Buffer) => {
  const { width, height, data } = await decodeHeic({ buffer: heic });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .withMetadata({ orientation: await readPendingOrientation(heic) })
    .png({ compressionLevel: 0 })
    .toBuffer();
});
