import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signUp, uploadPhoto } from '@lca/dev/api-actions';
import { renderSlabPhoto } from '@lca/dev/samples/slab-art';
import { findFreePort, startService } from '@lca/dev/testing/service-process';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { AwsClient } from 'aws4fetch';
import { afterAll, expect, test } from 'vitest';
import { createS3PhotoStore } from './s3-photo-store';

const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'lca-s3-'));
const s3Port = await findFreePort();
const settings = {
  S3_BUCKET_URL: `http://127.0.0.1:${s3Port}/photos`,
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: credentials.accessKeyId,
  S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
};

const portFlags = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];
const stopSeaweedFs = await startService(
  'weed',
  [
    ...'server -s3 -ip=127.0.0.1 -ip.bind=127.0.0.1 -s3.port.iceberg=0 -master.peers=none -master.volumeSizeLimitMB=16 -volume.max=32'.split(
      ' ',
    ),
    `-dir=${dataDirectory}`,
    `-s3.port=${s3Port}`,
    ...(await Promise.all(portFlags.map(async (flag) => `-${flag}=${await findFreePort()}`))),
  ],
  s3Port,
  { AWS_ACCESS_KEY_ID: credentials.accessKeyId, AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey },
);
await new AwsClient({ ...credentials, service: 's3' }).fetch(settings.S3_BUCKET_URL, { method: 'PUT' });
const photoStore = createS3PhotoStore(settings);
const environment = await startTestEnvironment({ outside: { photoStore } });

afterAll(async () => {
  await environment.close();
  await stopSeaweedFs();
  await rm(dataDirectory, { recursive: true });
});

test('an uploaded photo is stored in the bucket and served from it', async () => {
  const photoUrl = await uploadPhoto(await signUp(environment.url), await renderSlabPhoto(200));
  const served = Buffer.from(await (await fetch(environment.url + photoUrl)).arrayBuffer());
  expect(served.equals(await photoStore.read(path.basename(photoUrl)))).toBe(true);
});

test('a removed object reads as null', async () => {
  await photoStore.write('removed.jpg', Buffer.from('bytes'));
  await photoStore.remove('removed.jpg');
  expect(await photoStore.read('removed.jpg')).toBeNull();
});

test('a write with a wrong secret fails', async () => {
  const unauthorizedStore = createS3PhotoStore({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(unauthorizedStore.write('denied.jpg', Buffer.from('bytes'))).rejects.toThrow('status 403');
});
