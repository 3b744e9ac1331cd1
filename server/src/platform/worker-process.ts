import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { constants, setPriority } from 'node:os';
import { ApiError, type ErrorBody } from '@lca/contract/errors';
import limitConcurrency from 'p-limit';
import { createUnavailableError } from './http/errors';

const CALL_TIMEOUT_MS = 2 * 60_000;
const IDLE_TIMEOUT_MS = 15 * 60_000;

interface Call {
  id: number;
  input: unknown;
}
type Result<Output> = { output: Output } | { status: number; body: ErrorBody } | { error: Error };
type Reply<Output> = Result<Output> & Pick<Call, 'id'>;

interface WorkerLimits {
  concurrency: number;
  /** A call beyond this is refused with 503. */
  maxQueuedCalls: number;
}

function startChild(scriptPath: string): ChildProcess {
  const child = fork(scriptPath, { execArgv: ['--import', 'tsx'], serialization: 'advanced' });
  // On Linux a priority belongs to one thread, so it is set before the child starts its other threads.
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  child.unref();
  child.channel?.unref();
  return child;
}

async function sendCall<Output>(child: ChildProcess, call: Call): Promise<Output> {
  const replies = on(child, 'message', { close: ['disconnect'] }) as AsyncIterable<[Reply<Output>]>;
  child.send(call, (error) => error && child.kill('SIGKILL'));
  for await (const [reply] of replies) {
    if (reply.id !== call.id) continue;
    if ('output' in reply) return reply.output;
    throw 'error' in reply ? reply.error : new ApiError(reply.status, reply.body);
  }
  throw createUnavailableError();
}

/**
 * Runs CPU-heavy work in a low-priority child process, so that it never delays a bid. The child starts on demand and
 * exits when idle, which also returns its memory. `scriptPath` must call `serveCalls`.
 */
export function createWorkerProcess<Input, Output>(
  scriptPath: string,
  { concurrency, maxQueuedCalls }: WorkerLimits,
): (input: Input) => Promise<Output> {
  const callQueue = limitConcurrency(concurrency);
  let currentChild: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let callCount = 0;

  function runCall(input: Input): Promise<Output> {
    const child = currentChild?.connected && !currentChild.killed ? currentChild : startChild(scriptPath);
    currentChild = child;
    const stopChild = (): boolean => child.kill('SIGKILL');
    clearTimeout(idleTimer);
    idleTimer = setTimeout(stopChild, IDLE_TIMEOUT_MS).unref();
    const callTimer = setTimeout(stopChild, CALL_TIMEOUT_MS);
    return sendCall<Output>(child, { id: ++callCount, input }).finally(() => clearTimeout(callTimer));
  }

  return async (input) => {
    if (callQueue.pendingCount >= maxQueuedCalls) throw createUnavailableError();
    return callQueue(runCall, input);
  };
}

/** The child's side. An `ApiError` from `handleCall` reaches the caller unchanged. */
export function serveCalls(handleCall: (input: never) => Promise<unknown>): void {
  // A signal to the whole process group must not fail the requests that the server is draining.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());
  process.on('message', ({ id, input }: Call) => {
    const sendResult = (result: Result<unknown>): unknown =>
      process.connected && process.send?.({ id, ...result });
    handleCall(input as never).then(
      (output) => sendResult({ output }),
      (error: unknown) =>
        sendResult(
          error instanceof ApiError ? { status: error.status, body: error.body } : { error: error as Error },
        ),
    );
  });
}
