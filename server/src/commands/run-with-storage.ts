import { migrateDatabase } from '../platform/database/migrate';
import { closeStorage, openStorage, type Storage } from '../platform/platform';
import { LOCAL_DATABASE_URL, parseSettings, settingsSchema } from '../platform/settings';

const storageSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  DATABASE_POOL_SIZE: true,
  LOG_LEVEL: true,
  REDIS_URL: true,
});

/** Runs an admin command against `DATABASE_URL`, or against the local development database when that is unset. */
export async function runWithStorage(command: (storage: Storage) => Promise<void>): Promise<void> {
  const settings = parseSettings(storageSettingsSchema, { DATABASE_URL: LOCAL_DATABASE_URL, ...process.env });
  await migrateDatabase(settings.DATABASE_URL);
  const storage = await openStorage(settings);
  try {
    await command(storage);
  } finally {
    await closeStorage(storage);
  }
}
