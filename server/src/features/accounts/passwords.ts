import bcrypt from 'bcrypt';
import limitConcurrency from 'p-limit';
import { createUnavailableError } from '../../platform/http/errors';

/** bcrypt shares the four libuv worker threads with image processing, file access and DNS. */
const hashQueue = limitConcurrency(2);
const MAX_QUEUED_HASHES = 500;

function enqueueHash<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) throw createUnavailableError("Can't sign in right now.");
  return hashQueue(work);
}

export function hashPassword(password: string, cost: number): Promise<string> {
  return enqueueHash(() => bcrypt.hash(password, cost));
}

/** Takes equally long when `passwordHash` is null, so that timing does not reveal whether an account exists. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
  cost: number,
): Promise<boolean> {
  if (passwordHash) return enqueueHash(() => bcrypt.compare(password, passwordHash));
  await hashPassword(password, cost);
  return false;
}
