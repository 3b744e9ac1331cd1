import { AwsClient } from 'aws4fetch';
import * as z from 'zod';
import { httpUrlSchema } from '../platform/settings';
import type { PhotoStore } from './photo-store';

const REQUEST_TIMEOUT_MS = 20_000;

export const s3SettingsSchema = z.object({
  S3_BUCKET_URL: httpUrlSchema,
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string('must be set with S3_BUCKET_URL'),
  S3_SECRET_ACCESS_KEY: z.string('must be set with S3_BUCKET_URL'),
});

/** The bucket stays private: the server reads from it and serves the photos itself. */
export function createS3PhotoStore(settings: z.output<typeof s3SettingsSchema>): PhotoStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    retries: 3,
  });

  /** Resolves to null when the object does not exist. */
  async function sendRequest(
    method: 'GET' | 'PUT' | 'DELETE',
    fileName: string,
    body?: Buffer,
  ): Promise<Buffer | null> {
    const response = await client.fetch(`${settings.S3_BUCKET_URL}/${fileName}`, {
      method,
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method !== 'PUT') return null;
    throw new Error(`S3 answered ${method} ${fileName} with status ${response.status}`);
  }

  return {
    read: (fileName) => sendRequest('GET', fileName),
    async write(fileName, bytes) {
      await sendRequest('PUT', fileName, bytes);
    },
    async remove(fileName) {
      await sendRequest('DELETE', fileName);
    },
  };
}
