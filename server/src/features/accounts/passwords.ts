import path from 'node:path';
import { createWorkerProcess } from '../../platform/worker-process';
import type { PasswordCall } from './password-worker';

const callPasswordWorker = createWorkerProcess<PasswordCall, string | boolean>(
  path.join(import.meta.dirname, 'password-worker.ts'),
  { concurrency: 2, maxQueuedCalls: 500 },
);

export async function hashPassword(password: string, cost: number): Promise<string> {
  return String(await callPasswordWorker({ password, cost }));
}

/** Takes equally long when `passwordHash` is null, so that timing does not reveal whether an account exists. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
  cost: number,
): Promise<boolean> {
  if (passwordHash) return (await callPasswordWorker({ password, passwordHash })) === true;
  await hashPassword(password, cost);
  return false;
}
