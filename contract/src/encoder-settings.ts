import * as z from 'zod';
import { idParamsSchema } from './common';
import { defineEndpoints } from './endpoint';

const rtmpTargetSchema = z.object({ serverUrl: z.string(), streamKey: z.string() });
export type RtmpTarget = z.infer<typeof rtmpTargetSchema>;

const encoderSettingsSchema = z.object({
  rtmp: rtmpTargetSchema.nullable().describe('Null when the stream provider accepts no RTMP.'),
  whipUrl: z.string().describe('Contains the ingest key.'),
});
export type EncoderSettings = z.infer<typeof encoderSettingsSchema>;

export const encoderEndpoints = defineEndpoints({
  getEncoderSettings: {
    method: 'GET',
    path: '/api/shows/:id/encoder-settings',
    summary: 'Get the secret addresses to which the host publishes from an encoder such as OBS',
    access: 'user',
    params: idParamsSchema,
    response: encoderSettingsSchema,
  },
});
