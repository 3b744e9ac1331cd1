import sharp from 'sharp';

/** A graded card in its slab, 300 × 480 units. It has no text, so it renders alike without any installed font. */
export function drawSlab(hue: number, glintOffset = 0): string {
  return `
    <defs>
      <linearGradient id="face" x2="1" y2="1">
        <stop stop-color="hsl(${hue},78%,62%)"/><stop offset="1" stop-color="hsl(${hue + 48},72%,26%)"/>
      </linearGradient>
      <clipPath id="window"><rect x="30" y="112" width="240" height="338" rx="10"/></clipPath>
    </defs>
    <rect width="300" height="480" rx="20" fill="#dfe3ea"/>
    <rect x="17" y="17" width="266" height="74" rx="7" fill="#fff" stroke="#d92d3a" stroke-width="5"/>
    <path d="M38 42h120M38 66h78" stroke="#8a8aa0" stroke-width="10" stroke-linecap="round"/>
    <path d="M258 47a12 12 0 1 0 0 1v14a12 12 0 0 1-22 6" fill="none" stroke="#14161c" stroke-width="8" stroke-linecap="round"/>
    <g clip-path="url(#window)">
      <rect x="30" y="112" width="240" height="338" fill="url(#face)"/>
      <circle cx="150" cy="226" r="42" opacity=".36"/><path d="M66 412c0-170 168-170 168 0z" opacity=".36"/>
      <path d="M0 440L300 190v70L0 510z" fill="#fff" opacity=".16" transform="translate(0 ${glintOffset})"/>
      <rect x="52" y="404" width="196" height="28" rx="6" fill="#fff" opacity=".82"/>
    </g>`;
}

export function renderSlabPhoto(hue: number, width = 900): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 1.6}" viewBox="0 0 300 480">
    <rect width="300" height="480" fill="#1f2430"/>${drawSlab(hue)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
