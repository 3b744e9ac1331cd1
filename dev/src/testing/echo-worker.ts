// A worker process for testing `createWorkerProcess`.
import { getPriority } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { serveCalls } from '@lca/server/platform/worker-process';

serveCalls(async ({ delayMs = 0, exitCode }: { delayMs?: number; exitCode?: number }) => {
  if (exitCode !== undefined) process.exit(exitCode);
  await sleep(delayMs);
  return { delayMs, priority: getPriority() };
});
