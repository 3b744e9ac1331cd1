import type { Logger } from './logger';

/** Runs this process's background work: periodic sweeps and one-off tasks. Failures are logged, never thrown. */
export interface Scheduler {
  /** Runs `sweep` at start and then every `intervalMs`, in every process. Runs of one sweep never overlap. */
  addSweep: (name: string, intervalMs: number, sweep: () => Promise<unknown>) => void;
  /** Runs a sweep without waiting for its interval, and resolves when that run is complete. */
  runSweep: (name: string) => Promise<void>;
  /** Runs `task` unless the scheduler is stopping. `stop` waits for it. */
  runTask: (name: string, task: () => Promise<unknown>) => Promise<void>;
  /** `runTask` for callers that do not await the task. */
  runInBackground: (name: string, task: () => Promise<unknown>) => void;
  start: () => void;
  stop: () => Promise<void>;
  /** Aborted by `stop`. Long tasks check it. */
  stopSignal: AbortSignal;
}

interface Sweep {
  intervalMs: number;
  run: () => Promise<unknown>;
  lastRun: Promise<void>;
  timer?: NodeJS.Timeout;
}

export function createScheduler(logger: Logger): Scheduler {
  const sweeps = new Map<string, Sweep>();
  const runningTasks = new Set<Promise<unknown>>();
  const stopController = new AbortController();

  async function runTask(name: string, task: () => Promise<unknown>): Promise<void> {
    if (stopController.signal.aborted) return;
    const running = task().catch((error: unknown) =>
      logger.error({ err: error, task: name }, 'background task failed'),
    );
    runningTasks.add(running);
    await running;
    runningTasks.delete(running);
  }

  function runSweep(name: string): Promise<void> {
    const sweep = sweeps.get(name);
    if (!sweep) throw new Error(`No sweep is registered with name "${name}"`);
    sweep.lastRun = sweep.lastRun.then(async () => {
      clearTimeout(sweep.timer);
      await runTask(name, sweep.run);
      if (!stopController.signal.aborted)
        sweep.timer = setTimeout(() => void runSweep(name), sweep.intervalMs);
    });
    return sweep.lastRun;
  }

  return {
    addSweep: (name, intervalMs, run) =>
      void sweeps.set(name, { intervalMs, run, lastRun: Promise.resolve() }),
    runSweep,
    runTask,
    runInBackground: (name, task) => void runTask(name, task),
    start() {
      for (const name of sweeps.keys()) void runSweep(name);
    },
    async stop() {
      stopController.abort();
      for (const sweep of sweeps.values()) clearTimeout(sweep.timer);
      await Promise.all(runningTasks);
    },
    stopSignal: stopController.signal,
  };
}
