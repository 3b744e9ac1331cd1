import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import getFreePort from 'get-port';
import which from 'which';

const STOP_TIMEOUT_MS = 2000;

export function findFreePort(): Promise<number> {
  return getFreePort({ host: '127.0.0.1' });
}

async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts a program from PATH, and resolves to its stop function once it listens on `port`. */
export async function startService(
  command: string,
  commandArguments: string[],
  port: number,
  variables: NodeJS.ProcessEnv = {},
): Promise<() => Promise<void>> {
  if (!which.sync(command, { nothrow: true }))
    throw new Error(`${command} is not on PATH: install it to run the service tests`);
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...variables },
    stdio: process.env.SERVICE_LOGS ? 'inherit' : 'ignore',
  });
  const exited = once(child, 'exit');
  while (!(await isPortOpen(port))) {
    if (child.exitCode !== null)
      throw new Error(`${command} exited with code ${child.exitCode}; set SERVICE_LOGS=1 to see its output`);
    await sleep(50);
  }
  return async () => {
    child.kill('SIGINT');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  };
}
