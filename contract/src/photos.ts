import * as z from 'zod';
import { defineEndpoints } from './endpoint';

export const MAX_PHOTO_BYTES = 40 * 1024 * 1024;

/** The path of a full-size photo, relative to the server's address. */
export const photoUrlSchema = z.string().regex(/^\/photos\/[0-9a-f]{32}\.jpg$/, 'Upload the photo first.');

export function getGridPhotoUrl(url: string): string {
  return url.replace(/^(\/photos\/\w+)\.jpg$/, '$1-grid.jpg');
}

export const photoEndpoints = defineEndpoints({
  uploadPhoto: {
    method: 'POST',
    path: '/api/photos',
    summary: 'Upload a photo',
    access: 'user',
    consumes: 'multipart/form-data',
    response: z.object({ url: z.string(), gridUrl: z.string() }),
  },
});
