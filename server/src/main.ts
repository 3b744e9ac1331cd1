import { existsSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { adapterSettingsSchema, loadAdapters } from './outside/adapters';
import { appleSettingsSchema, createAppleServices } from './outside/apple';
import { createSmtpMailer } from './outside/mailer';
import { createMediaMtxProvider, mediaMtxSettingsSchema } from './outside/mediamtx';
import { createDirectoryPhotoStore } from './outside/photo-store';
import { createS3PhotoStore, s3SettingsSchema } from './outside/s3-photo-store';
import { regionalTaxService } from './outside/tax-service';
import { parseSettings, settingsSchema } from './platform/settings';
import { closeOnSignal, rethrowListenError, runEntryPoint } from './platform/startup-error';
import { createServer } from './server';

const productionSettingsSchema = settingsSchema.extend({
  ...adapterSettingsSchema.shape,
  ...appleSettingsSchema.shape,
  ...mediaMtxSettingsSchema.shape,
  WEB_DIR: z
    .string()
    .refine(
      (directory) => existsSync(path.join(directory, 'index.html')),
      'holds no browser build; run `npm run build`',
    )
    .prefault(path.join(import.meta.dirname, '../../app/dist')),
});

await runEntryPoint(async () => {
  const settings = parseSettings(productionSettingsSchema, process.env);
  const { gateway, notifier, taxService = regionalTaxService } = await loadAdapters(settings.ADAPTERS_MODULE);
  const server = await createServer(settings, {
    apple: await createAppleServices(settings),
    gateway,
    notifier,
    taxService,
    mailer: createSmtpMailer(settings),
    photoStore: process.env.S3_BUCKET_URL
      ? createS3PhotoStore(parseSettings(s3SettingsSchema, process.env))
      : createDirectoryPhotoStore(settings.PHOTO_DIR),
    streamProvider: createMediaMtxProvider(settings),
  });
  const { HOST: host, PORT: port } = settings;
  await server.http.listen({ host, port }).catch((error: unknown) => rethrowListenError(error, host, port));
  closeOnSignal(server.close);
});
