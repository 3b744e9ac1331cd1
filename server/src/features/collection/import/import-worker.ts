// A worker process: parsing and matching tens of thousands of rows takes seconds of CPU.
import { openStorage, closeStorage } from '../../../platform/platform';
import type { Settings } from '../../../platform/settings';
import { serveCalls } from '../../../platform/worker-process';
import { importCollection } from './imports';

export interface ImportCall {
  settings: Settings;
  userId: string;
  bytes: Buffer;
  fields: Record<string, unknown>;
}

serveCalls(async ({ settings, userId, bytes, fields }: ImportCall) => {
  const storage = await openStorage(settings);
  return importCollection(storage.db, userId, bytes, fields).finally(() => closeStorage(storage));
});
