// Runs app/test under Jest's ios and android presets, against a server process. Arguments are passed on to Jest.
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runEntryPoint } from '@lca/server/platform/startup-error';
import { createTemporaryDatabase } from '../databases';
import { REPOSITORY_ROOT } from '../expo';
import { startServerProcess } from './server-process';

function runJest(serverUrl: string): number {
  // --forceExit: the app keeps its socket open for the life of the process.
  const { status } = spawnSync('npx', ['jest', '--forceExit', '--maxWorkers=2', ...process.argv.slice(2)], {
    cwd: path.join(REPOSITORY_ROOT, 'app'),
    stdio: 'inherit',
    // Without EXPO_PUBLIC_USE_RN_FETCH, Expo replaces Node's `fetch` with one whose native module is mocked.
    env: { ...process.env, EXPO_PUBLIC_USE_RN_FETCH: '1', TEST_SERVER_URL: serverUrl },
  });
  return status ?? 1;
}

await runEntryPoint(async () => {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'lca-photos-'));
  try {
    const server = await startServerProcess(database.url, { PHOTO_DIR: photoDirectory });
    process.exitCode = runJest(server.url);
    await server.kill();
  } finally {
    await database.drop();
    await rm(photoDirectory, { recursive: true });
  }
});
