// Regenerates clip.h264: `npx tsx dev/src/samples/generate-clip.ts`. Requires ffmpeg with libx264.
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { CLIP_FRAME_RATE, CLIP_PATH } from './clip';
import { drawSlab } from './slab-art';

const FRAME_COUNT = 4 * CLIP_FRAME_RATE;

function renderFrame(index: number): Promise<Buffer> {
  const phase = (2 * Math.PI * index) / FRAME_COUNT;
  const transform = `translate(216 ${330 + 6 * Math.cos(phase)}) rotate(${5 * Math.sin(phase)}) scale(.82) translate(-150 -240)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="432" height="864">
    <radialGradient id="table" cy=".38" r=".7"><stop stop-color="#46506e"/><stop offset="1" stop-color="#12151d"/></radialGradient>
    <rect width="432" height="864" fill="url(#table)"/><g transform="${transform}">${drawSlab(205, 130 * Math.sin(phase) - 60)}</g></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const frames = await Promise.all(Array.from({ length: FRAME_COUNT }, (_, index) => renderFrame(index)));
const encoderOptions = `-v error -y -f image2pipe -r ${CLIP_FRAME_RATE} -i - -c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 27`;
execFileSync(
  'ffmpeg',
  [...encoderOptions.split(' '), '-x264-params', 'keyint=10:repeat-headers=1:slices=1', CLIP_PATH],
  { input: Buffer.concat(frames) },
);
