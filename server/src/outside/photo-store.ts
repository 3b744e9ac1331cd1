import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorCode } from '../platform/startup-error';

export interface PhotoStore {
  write: (fileName: string, bytes: Buffer) => Promise<void>;
  read: (fileName: string) => Promise<Buffer | null>;
  /** Succeeds when the file is already gone. */
  remove: (fileName: string) => Promise<void>;
}

export function createDirectoryPhotoStore(directory: string): PhotoStore {
  return {
    async write(fileName, bytes) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, fileName), bytes, { flush: true });
    },
    async read(fileName) {
      try {
        return await readFile(path.join(directory, fileName));
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (fileName) => rm(path.join(directory, fileName), { force: true }),
  };
}
