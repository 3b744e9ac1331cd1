import { loadAdapters } from './outside/adapters';
import { createAppleServices } from './outside/apple';
import { createSmtpMailer } from './outside/mailer';
import { createMediaMtxProvider } from './outside/mediamtx';
import { createDirectoryPhotoStore } from './outside/photo-store';
import { createS3PhotoStore } from './outside/s3-photo-store';
import { regionalTaxService } from './outside/tax-service';
import { drainAndClose } from './platform/http/drain';
import { closeOnSignal, rethrowListenError, runEntryPoint } from './platform/startup-error';
import { parseProductionSettings } from './production-settings';
import { createServer } from './server';

await runEntryPoint(async () => {
  const settings = parseProductionSettings(process.env);
  const { gateway, notifier, taxService = regionalTaxService } = await loadAdapters(settings.ADAPTERS_MODULE);
  const server = await createServer(settings, {
    apple: settings.APPLE_BUNDLE_ID ? await createAppleServices(settings) : null,
    gateway,
    notifier,
    taxService,
    mailer: createSmtpMailer(settings),
    photoStore: settings.S3_BUCKET_URL
      ? createS3PhotoStore(settings)
      : createDirectoryPhotoStore(settings.PHOTO_DIR),
    streamProvider: createMediaMtxProvider(settings),
  });
  const { HOST: host, PORT: port } = settings;
  await server.http.listen({ host, port }).catch((error: unknown) => rethrowListenError(error, host, port));
  closeOnSignal(() => drainAndClose(server));
});
