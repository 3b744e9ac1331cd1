import path from 'node:path';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { createWorkerProcess } from '../worker-process';

/** Detecting an encoding blocks its thread for about half a second per megabyte. */
const MAX_IN_PROCESS_BYTES = 16 * 1024;

const decodeInWorker = createWorkerProcess<Buffer, string>(
  path.join(import.meta.dirname, 'decode-worker.ts'),
  { concurrency: 1, maxQueuedCalls: 32 },
);

export function decodeTextSync(bytes: Buffer): string {
  return iconv.decode(bytes, detect(bytes) ?? 'utf-8');
}

/** `decodeTextSync` without blocking the event loop. */
export async function decodeText(bytes: Buffer): Promise<string> {
  return bytes.length <= MAX_IN_PROCESS_BYTES ? decodeTextSync(bytes) : decodeInWorker(bytes);
}
