import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { REPOSITORY_ROOT } from '../expo';
import { findFreePort } from './service-process';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  kill: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs `npm run dev -- --api-only --empty` as a child process, and resolves when it answers. */
export async function startServerProcess(
  databaseUrl: string,
  variables: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const port = variables.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/src/main.ts', '--api-only', '--empty'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...variables, HOST: '127.0.0.1', PORT: port, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  while (!(await fetch(`${url}/api/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server process exited with code ${child.exitCode}`);
    await sleep(100);
  }
  return {
    url,
    pid: child.pid,
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}
