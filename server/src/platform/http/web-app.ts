import { readFile } from 'node:fs/promises';
import path from 'node:path';
import staticFiles from '@fastify/static';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { createNotFoundError } from './errors';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
const NON_SCREEN_PATH_PATTERN = /^\/(api|photos|assets|_expo)\//;

/** What a chat app or a social network shows for a link. */
export interface LinkPreview {
  title: string;
  description: string;
  /** May be relative to the server's address. Null selects the product's logo. */
  imageUrl: string | null;
}

/** The browser build copies it from app/public. */
const DEFAULT_IMAGE_PATH = '/link-preview.png';
const DEFAULT_PREVIEW: LinkPreview = {
  title: 'Live Card Auction',
  description: 'Live card auctions and breaks, a marketplace, a price guide and your collection',
  imageUrl: null,
};

function addLinkPreview(
  html: string,
  { title, description, imageUrl }: LinkPreview,
  publicUrl: string,
): string {
  const image = imageUrl ?? DEFAULT_IMAGE_PATH;
  const tags = [
    `<title>${escapeHtml(title)}</title>`,
    '<meta property="og:type" content="website">',
    `<meta property="og:title" content="${escapeHtml(title)}">`,
    `<meta property="og:description" content="${escapeHtml(description)}">`,
    `<meta property="og:image" content="${escapeHtml(image.startsWith('/') ? publicUrl + image : image)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
  ];
  // A function, because a replacement string would expand `$&` in a user's title.
  return html.replace(/<title>.*?<\/title>/, () => tags.join('\n'));
}

async function serveAssets(http: FastifyInstance, webDirectory: string): Promise<void> {
  await http.register(staticFiles, {
    root: path.resolve(webDirectory),
    wildcard: false,
    globIgnore: ['index.html', '**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
      response.setHeader('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
}

/** Serves the browser build in `WEB_DIR`. Every screen's URL gets index.html; anything else gets a 404. */
export async function serveWebApp(
  http: FastifyInstance,
  { WEB_DIR: webDirectory, PUBLIC_URL: publicUrl }: Settings,
  findLinkPreview: (url: string) => Promise<LinkPreview | null>,
): Promise<void> {
  if (webDirectory) await serveAssets(http, webDirectory);
  const html = webDirectory && (await readFile(path.join(webDirectory, 'index.html'), 'utf8'));

  http.setNotFoundHandler(async ({ method, url }, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(method) && !NON_SCREEN_PATH_PATTERN.test(url);
    if (!html || !isScreen) throw createNotFoundError('page');
    const preview = (await findLinkPreview(url)) ?? DEFAULT_PREVIEW;
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(addLinkPreview(html, preview, publicUrl));
  });
}
