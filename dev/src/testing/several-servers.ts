import { startEnvironment, type Environment, type EnvironmentOptions } from '../environment';
import { startTestEnvironment } from './test-environment';

/** Two servers that share only their database, photo directory and bus. */
export async function startTwoServers(
  settings: EnvironmentOptions['settings'],
): Promise<{ first: Environment; second: Environment; close: () => Promise<void> }> {
  const first = await startTestEnvironment({ settings });
  const second = await startEnvironment({
    databaseUrl: first.server.settings.DATABASE_URL,
    settings: first.server.settings,
  });
  return {
    first,
    second,
    async close() {
      await second.close();
      await first.close();
    },
  };
}
