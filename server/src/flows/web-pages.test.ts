import { randomUUID } from 'node:crypto';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sharingEndpoints } from '@lca/contract/sharing';
import { signUp, startShow, uploadPhoto } from '@lca/dev/api-actions';
import { REPOSITORY_ROOT } from '@lca/dev/expo';
import { publishListing } from '@lca/dev/listing-actions';
import { renderSlabPhoto } from '@lca/dev/samples/slab-art';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { signUpTrader } from '@lca/dev/testing/trades';
import { afterAll, expect, test } from 'vitest';
import { removeListing } from '../features/listings';
import { precompressWebBuild } from '../platform/http/precompress';

const INDEX_HTML = '<html><head><title>App</title></head></html>';
const ASSET_TEXT = 'asset '.repeat(100);
const SCRIPT_PATH = `/assets/index-${'a1'.repeat(16)}.js`;
const FONT_PATH = `/assets/Inter.${'b2'.repeat(16)}.ttf`;

const webDirectory = await mkdtemp(path.join(tmpdir(), 'lca-web-'));
await cp(path.join(REPOSITORY_ROOT, 'app/public'), webDirectory, { recursive: true });
await mkdir(path.join(webDirectory, 'assets'));
await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
for (const assetPath of [SCRIPT_PATH, FONT_PATH, '/icon.png'])
  await writeFile(path.join(webDirectory, assetPath), ASSET_TEXT);
await precompressWebBuild(webDirectory);

const environment = await startTestEnvironment({ settings: { WEB_DIR: webDirectory } });
const { url } = environment;
const defaultPreview = { title: 'Live Card Auction', image: `${url}/link-preview.png` };
const seller = await signUp(url);
afterAll(async () => {
  await environment.close();
  await rm(webDirectory, { recursive: true });
});

const fetchPage = async (pagePath) => (await fetch(url + pagePath)).text();

async function fetchPreview(pagePath) {
  const tags = (await fetchPage(pagePath)).matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g);
  return Object.fromEntries([...tags].map(([, name, content]) => [name, content]));
}

test('a link to a show unfurls with its title and picture', async () => {
  const thumbnailUrl = await uploadPhoto(seller, await renderSlabPhoto(30));
  const show = await startShow(seller, { title: 'Friday wax', thumbnailUrl });
  expect(await fetchPreview(`/shows/${show.id}?utm_source=chat`)).toMatchObject({
    title: 'Friday wax',
    image: url + thumbnailUrl,
  });
});

test('a link to a listing unfurls with its title, price and picture', async () => {
  const listing = await publishListing(seller);
  expect(await fetchPreview(`/listings/${listing.id}`)).toMatchObject({
    title: listing.title,
    description: expect.stringContaining('$25.00'),
    image: url + listing.photos[0],
  });
});

test('a link to a shared collection unfurls with its title and the picture of a card', async () => {
  const card = await addCatalogCard(environment, { imageUrl: 'https://cards.example.com/griffey.jpg' });
  const { slug, handle } = await signUpTrader(environment, { cardId: card.id });
  expect(await fetchPreview(`/shared/${slug}`)).toMatchObject({
    title: `${handle}&#39;s collection`,
    image: card.imageUrl,
  });
});

test('a show without a picture unfurls with the default image', async () => {
  const show = await startShow(await signUp(url), { title: 'No photos' });
  expect(await fetchPreview(`/shows/${show.id}`)).toMatchObject({
    title: 'No photos',
    image: defaultPreview.image,
  });
});

test('a shared collection without a picture or avatar unfurls with the default image', async () => {
  const { slug, handle } = await signUpTrader(environment, {
    cardId: (await addCatalogCard(environment, {})).id,
  });
  expect(await fetchPreview(`/shared/${slug}`)).toMatchObject({
    title: `${handle}&#39;s collection`,
    image: defaultPreview.image,
  });
});

test('the default image is served', async () => {
  const { image } = await fetchPreview('/');
  expect((await fetch(image, { method: 'HEAD' })).headers.get('content-type')).toBe('image/png');
});

test('a collection that is no longer shared has the default preview', async () => {
  const owner = await signUpTrader(environment, { cardId: (await addCatalogCard(environment, {})).id });
  await owner.call(sharingEndpoints.stopSharing);
  expect(await fetchPreview(`/shared/${owner.slug}`)).toMatchObject(defaultPreview);
});

test('markup and replacement patterns in a title stay text', async () => {
  const show = await startShow(seller, { title: '"></title><script>$& $`' });
  expect(await fetchPage(`/shows/${show.id}`)).not.toContain('<script>');
  expect((await fetchPreview(`/shows/${show.id}`)).title).toBe(
    '&quot;&gt;&lt;/title&gt;&lt;script&gt;$&amp; $`',
  );
});

test('a removed listing has the default preview', async () => {
  const { id } = await publishListing(seller);
  await environment.server.db.transact((tx) => removeListing(tx, id));
  expect(await fetchPreview(`/listings/${id}`)).toMatchObject(defaultPreview);
});

test.each(['/', '/sell', '/shows/not-an-id', '/shared/unknown'])(
  '%s has the default preview',
  async (pagePath) => {
    expect(await fetchPreview(pagePath)).toMatchObject(defaultPreview);
  },
);

test('a link to an unknown show has the default preview', async () => {
  expect(await fetchPreview(`/shows/${randomUUID()}`)).toMatchObject(defaultPreview);
});

test.each([
  [SCRIPT_PATH, 'gzip, deflate, br, zstd', 'br'],
  [SCRIPT_PATH, 'gzip', 'gzip'],
  [SCRIPT_PATH, 'identity', null],
  [FONT_PATH, 'gzip, deflate, br', 'br'],
])('%s, for a client that accepts "%s", is encoded as %s', async (assetPath, accepted, encoding) => {
  const response = await fetch(url + assetPath, { headers: { 'accept-encoding': accepted } });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('vary')).toBe('accept-encoding');
  expect(await response.text()).toBe(ASSET_TEXT);
});

test.each([
  [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  [FONT_PATH, 'public, max-age=31536000, immutable'],
  ['/icon.png', 'no-cache'],
  ['/', 'no-cache'],
])('%s is cached as "%s"', async (assetPath, cacheControl) => {
  expect((await fetch(url + assetPath)).headers.get('cache-control')).toBe(cacheControl);
});

test('a missing asset is a 404, not the page', async () => {
  expect((await fetch(`${url}/assets/missing.js`)).status).toBe(404);
});
