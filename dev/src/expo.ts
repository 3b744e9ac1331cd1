import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { StartupError } from '@lca/server/platform/startup-error';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_VARIABLES = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

/** Runs an Expo CLI command in the `app` or `dev` project, and returns its standard output. */
export async function runExpo(
  project: 'app' | 'dev',
  commandArguments: string[],
  variables: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...commandArguments], {
    cwd: path.join(REPOSITORY_ROOT, project),
    env: { ...EXPO_VARIABLES, NODE_ENV: 'production', ...variables },
  });
  return stdout;
}

async function fetchText(url: string): Promise<string> {
  return (await fetch(url, { headers: { accept: 'text/html' } })).text();
}

/** Starts Metro for the dev project, and resolves when the browser bundle is built. Metro ends with this process. */
export async function startMetro(metroUrl: string, publicUrl: string): Promise<void> {
  const metro = spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--localhost', '--port', new URL(metroUrl).port],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      env: { ...EXPO_VARIABLES, EXPO_PACKAGER_PROXY_URL: publicUrl, EXPO_PUBLIC_SERVER_URL: publicUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());

  let page = '';
  while (!page) {
    if (metro.exitCode !== null)
      throw new StartupError("The app's bundler stopped: see its message above, or run `npm ci` again.");
    await sleep(250);
    page = await fetchText(metroUrl).catch(() => '');
  }
  await fetchText(metroUrl + (/<script src="([^"]+)"/.exec(page)?.[1] ?? ''));
}
