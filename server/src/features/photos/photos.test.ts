import { readFile } from 'node:fs/promises';
import { getGridPhotoUrl, MAX_PHOTO_BYTES } from '@lca/contract/photos';
import { signUp, startShow, uploadPhoto } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

const { url, close } = await startTestEnvironment();
afterAll(close);
const seller = await signUp(url);

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const fetchMetadata = async (photoUrl) => sharp(await (await fetch(url + photoUrl)).arrayBuffer()).metadata();

test('a 48-megapixel photo is stored in a full size and a grid size', async () => {
  const photoUrl = await uploadPhoto(seller, await createImage(8000, 6000).jpeg().toBuffer());
  expect(await fetchMetadata(photoUrl)).toMatchObject({ width: 2000, height: 1500 });
  expect(await fetchMetadata(getGridPhotoUrl(photoUrl))).toMatchObject({ width: 560, height: 420 });
});

test('a photo is turned upright by its EXIF orientation', async () => {
  const photoUrl = await uploadPhoto(
    seller,
    await createImage(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await fetchMetadata(photoUrl)).toMatchObject({ width: 300, height: 400 });
});

test.each(['red-above-blue.heic', 'rotated-by-exif.heic', 'rotated-by-irot-and-exif.heic'])(
  '%s is stored as an upright JPEG',
  async (fileName) => {
    const photoUrl = await uploadPhoto(seller, await readFile(new URL(fileName, import.meta.url)));
    expect(await fetchMetadata(photoUrl)).toMatchObject({ format: 'jpeg', width: 128, height: 192 });
    const pixels = await sharp(await (await fetch(url + photoUrl)).arrayBuffer())
      .threshold(128, { greyscale: false })
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 3), ...pixels.subarray(-3)]).toEqual([255, 0, 0, 0, 0, 255]);
  },
);

test('a stored photo has no EXIF data', async () => {
  const upload = await createImage(40, 30)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(upload).metadata()).toHaveProperty('exif');
  expect(await fetchMetadata(await uploadPhoto(seller, upload))).not.toHaveProperty('exif');
});

test.each([
  ['text', 'hello'],
  ['an empty file', ''],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused as no photo', async (_description, content) => {
  await expect(uploadPhoto(seller, Buffer.from(content))).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining("isn't a photo"),
  });
});

test('a file above the size limit is refused with 413', async () => {
  await expect(uploadPhoto(seller, Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({ status: 413 });
});

test("a show cannot use another user's photo", async () => {
  const thumbnailUrl = await uploadPhoto(seller, await createImage(40, 30).png().toBuffer());
  await expect(startShow(await signUp(url), { thumbnailUrl })).rejects.toMatchObject({ status: 400 });
});
