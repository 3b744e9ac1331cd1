// Draws the app's icons and splash image into app/assets, and the default link preview image into app/public.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_ROOT } from './expo';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'app/assets');
const PUBLIC_DIRECTORY = path.join(REPOSITORY_ROOT, 'app/public');
const COLORS = { page: '#0B0D12', line: '#2A3040', gold: '#FFC53D', live: '#D92D3A' };
const ALL_WHITE = { line: '#FFFFFF', gold: '#FFFFFF', live: '#FFFFFF' };

/** Two fanned cards, the front one a graded slab with a play symbol. The gaps are transparent, so it works in one colour. */
function drawLogo(scale: number, { line, gold, live }: typeof ALL_WHITE = COLORS): string {
  const frontTransform = 'translate(40 8) rotate(8)';
  const canvas = '<rect x="-512" y="-512" width="1024" height="1024" fill="white"/>';
  return `
    <mask id="back">${canvas}
      <rect transform="${frontTransform}" x="-234" y="-319" width="468" height="638" rx="76"/>
    </mask>
    <mask id="front">${canvas}
      <circle cx="268" cy="-240" r="96"/>
      <g transform="${frontTransform}">
        <rect x="-154" y="-236" width="226" height="44" rx="22"/>
        <path d="M-56 -56 L104 44 L-56 144 Z" stroke="black" stroke-width="44" stroke-linejoin="round"/>
      </g>
    </mask>
    <g transform="scale(${scale})">
      <g mask="url(#back)">
        <rect transform="translate(-92 14) rotate(-12)" x="-195" y="-270" width="390" height="540" rx="52" fill="${line}"/>
      </g>
      <g mask="url(#front)">
        <rect transform="${frontTransform}" x="-210" y="-295" width="420" height="590" rx="52" fill="${gold}"/>
      </g>
      <circle cx="268" cy="-240" r="72" fill="${live}"/>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${COLORS.page}"/>`;
}

function renderImage(content: string, sizePx: number): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
  return sharp(Buffer.from(svg)).resize(sizePx);
}

const imagesByFileName = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': renderImage(drawBackground(0) + drawLogo(1.08), 1024).removeAlpha(),
  // A launcher may mask everything outside the central circle, which spans 61% of the width.
  'adaptive-icon.png': renderImage(drawLogo(0.68), 1024),
  'monochrome-icon.png': renderImage(drawLogo(0.68, ALL_WHITE), 1024),
  // Android draws only the alpha channel of a notification's icon.
  'notification-icon.png': renderImage(drawLogo(1.35, ALL_WHITE), 96),
  'splash.png': renderImage(drawLogo(1.1), 1024),
  'favicon.png': renderImage(drawBackground(220) + drawLogo(1.25), 96),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, image] of Object.entries(imagesByFileName))
  await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));

// 1200 × 630 is Open Graph's usual size. The logo is centred, because some sites crop the image to a square.
await mkdir(PUBLIC_DIRECTORY, { recursive: true });
await renderImage(drawBackground(0) + drawLogo(1.08), 630)
  .extend({ left: 285, right: 285, background: COLORS.page })
  .toFile(path.join(PUBLIC_DIRECTORY, 'link-preview.png'));
