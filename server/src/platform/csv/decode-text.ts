import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import limitConcurrency from 'p-limit';

/** Detecting an encoding blocks its thread for about half a second per megabyte. */
const MAX_IN_PROCESS_BYTES = 16 * 1024;
const decoderQueue = limitConcurrency(2);

export function decodeTextSync(bytes: Buffer): string {
  return iconv.decode(bytes, detect(bytes) ?? 'utf-8');
}

async function decodeInChildProcess(bytes: Buffer): Promise<string> {
  const decoding = promisify(execFile)(process.execPath, ['--import', 'tsx', 'text-decoder.ts'], {
    cwd: import.meta.dirname,
    maxBuffer: Infinity,
  });
  // A decoder that exits early is reported by its exit code, not by the broken pipe.
  decoding.child.stdin?.on('error', () => undefined).end(bytes);
  return (await decoding).stdout;
}

/** `decodeTextSync` without blocking the event loop. */
export async function decodeText(bytes: Buffer): Promise<string> {
  if (bytes.length <= MAX_IN_PROCESS_BYTES) return decodeTextSync(bytes);
  return decoderQueue(decodeInChildProcess, bytes);
}
