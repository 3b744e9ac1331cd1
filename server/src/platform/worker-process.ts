import { fork, type ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { ApiError, type ErrorBody } from '@lca/contract/errors';
import limitConcurrency from 'p-limit';
import { createUnavailableError } from './http/errors';

const MAX_QUEUED_CALLS = 32;
const IDLE_TIMEOUT_MS = 60_000;
const CALL_TIMEOUT_MS = 120_000;

type Reply<Output> = { output: Output } | { status: number; body: ErrorBody } | { error: Error };

export interface WorkerProcess<Input, Output> {
  call: (input: Input) => Promise<Output>;
  stop: () => void;
}

function sendCall<Output>(child: ChildProcess, input: object): Promise<Reply<Output>> {
  return new Promise((resolve, reject) => {
    const rejectOnExit = (): void => reject(createUnavailableError());
    child.once('exit', rejectOnExit);
    child.once('message', (reply) => {
      child.off('exit', rejectOnExit);
      resolve(reply as Reply<Output>);
    });
    child.send(input, (error) => error && rejectOnExit());
  });
}

/**
 * Runs CPU-heavy work, one call at a time, in a low-priority child process, so that it never delays a bid.
 * The child starts on demand and exits when idle, which also returns its memory. `scriptPath` must call `serveCalls`.
 */
export function createWorkerProcess<Input extends object, Output>(
  scriptPath: string,
): WorkerProcess<Input, Output> {
  const callQueue = limitConcurrency(1);
  let child: ChildProcess | undefined;
  let stopTimer: NodeJS.Timeout | undefined;

  function stop(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }

  function scheduleStop(delayMs: number): void {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(stop, delayMs).unref();
  }

  async function runCall(input: Input): Promise<Output> {
    if (!child?.connected)
      child = fork(scriptPath, { execArgv: ['--import', 'tsx'], serialization: 'advanced' });
    scheduleStop(CALL_TIMEOUT_MS);
    const reply = await sendCall<Output>(child, input).finally(() => scheduleStop(IDLE_TIMEOUT_MS));
    if ('output' in reply) return reply.output;
    throw 'error' in reply ? reply.error : new ApiError(reply.status, reply.body);
  }

  return {
    stop,
    async call(input) {
      if (callQueue.pendingCount >= MAX_QUEUED_CALLS) throw createUnavailableError();
      return callQueue(runCall, input);
    },
  };
}

/** The child's side. An `ApiError` from `handleCall` reaches the caller unchanged. */
export function serveCalls(handleCall: (input: never) => Promise<unknown>): void {
  setPriority(constants.priority.PRIORITY_LOW);
  const sendReply = (reply: Reply<unknown>): unknown => process.send?.(reply);
  process.on('disconnect', () => process.exit());
  process.on('message', (input) => {
    handleCall(input as never).then(
      (output) => sendReply({ output }),
      (error: unknown) =>
        sendReply(
          error instanceof ApiError ? { status: error.status, body: error.body } : { error: error as Error },
        ),
    );
  });
}
