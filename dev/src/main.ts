import { parseArgs } from 'node:util';
import { parseSettings, settingsSchema } from '@lca/server/platform/settings';
import { closeOnSignal, runEntryPoint, StartupError } from '@lca/server/platform/startup-error';
import getFreePort from 'get-port';
import { ensureDevDatabase, getDatabaseUrl } from './databases';
import { startEnvironment } from './environment';
import { startMetro } from './expo';
import { startSamples } from './samples/start-samples';
import { APPLE_PATH } from './stand-ins/apple/constants';
import { TEST_CARD_DESCRIPTIONS } from './stand-ins/gateway/test-cards';
import { INBOX_PATH } from './stand-ins/inbox';

function printAddresses(url: string, isApiOnly: boolean): void {
  const testCards = Object.entries(TEST_CARD_DESCRIPTIONS).map(
    ([number, description]) => `    ${number}  ${description}`,
  );
  console.log(`
Live Card Auction is running.

  ${isApiOnly ? `API    ${url}/api/openapi.json` : `App    ${url}`}
  Inbox  ${url}${INBOX_PATH}
  Apple  ${url}${APPLE_PATH}

  Test cards
${testCards.join('\n')}
`);
}

function parseFlags(): { empty: boolean; 'api-only': boolean } {
  try {
    return parseArgs({
      options: {
        empty: { type: 'boolean', default: false },
        'api-only': { type: 'boolean', default: false },
      },
    }).values;
  } catch {
    throw new StartupError('npm run dev accepts only the flags --empty and --api-only.');
  }
}

await runEntryPoint(async () => {
  const flags = parseFlags();
  const { HOST: host, PORT: port } = parseSettings(
    settingsSchema.pick({ HOST: true, PORT: true }),
    process.env,
  );
  await ensureDevDatabase();

  const metroUrl = flags['api-only']
    ? undefined
    : `http://localhost:${await getFreePort({ host: 'localhost' })}`;
  const environment = await startEnvironment({
    databaseUrl: getDatabaseUrl(),
    host,
    port,
    metroUrl,
    variables: process.env,
  });
  closeOnSignal(environment.close);

  if (metroUrl) console.log('Building the app. The first build takes about half a minute.');
  await Promise.all([
    metroUrl && startMetro(metroUrl, environment.url),
    !flags.empty && startSamples(environment),
  ]);
  printAddresses(environment.url, flags['api-only']);
});
