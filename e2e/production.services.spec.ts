import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { accountEndpoints } from '@lca/contract/accounts';
import { orderEndpoints } from '@lca/contract/orders';
import { signUp } from '@lca/dev/api-actions';
import { runOnMaintenanceDatabase } from '@lca/dev/databases';
import { REPOSITORY_ROOT } from '@lca/dev/expo';
import { buyListing, publishListing } from '@lca/dev/listing-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { startMediaMtx } from '@lca/dev/testing/mediamtx';
import { startProductionServer, startProductionServices } from '@lca/dev/testing/production/server';
import {
  expectMovingPicture,
  fillFields,
  getButton,
  getVisibleText,
  submitAddressForm,
  submitCardForm,
  submitSignUpForm,
} from './support/actions';
import { expect, test as base } from './support/fixtures';

const BUILD_TIMEOUT_MS = 600_000;
const RELEASE_PATHS = ['contract', 'server', 'app', 'package.json', 'tsconfig.json', 'tsconfig.base.json'];
const OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', npm_config_update_notifier: 'false' };

function runCommand(directory, [command, ...commandArguments], variables = {}) {
  const env = { ...process.env, ...OFFLINE_VARIABLES, ...variables };
  return promisify(execFile)(command, commandArguments, { cwd: directory, env });
}

const test = base.extend({
  sharedProfile: null,

  /** A copy of the checkout without dev/, after `npm run build`. */
  releaseDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'lca-release-'));
      try {
        await runCommand(REPOSITORY_ROOT, ['cp', '-RP', ...RELEASE_PATHS, 'node_modules', directory]);
        await rm(path.join(directory, 'app/dist'), { recursive: true, force: true });
        await runCommand(directory, ['npm', 'run', 'build']);
        await use(directory);
      } finally {
        await rm(directory, { recursive: true });
      }
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  async environment({ releaseDirectory }, use) {
    const services = await startProductionServices();
    const mediaMtx = await startMediaMtx(services.variables.PORT);
    await cp(services.variables.ADAPTERS_MODULE, path.join(releaseDirectory, 'adapters.ts'));
    const variables = { ...services.variables, ...mediaMtx.settings, ADAPTERS_MODULE: 'adapters.ts' };
    try {
      const server = await startProductionServer(releaseDirectory, variables);
      await use({ ...services, ...server, variables });
      await server.stop();
    } finally {
      await mediaMtx.stop();
      await services.close();
    }
  },

  async emptyDatabaseUrl({ environment }, use) {
    const databaseName = `lca_test_${randomBytes(6).toString('hex')}`;
    await runOnMaintenanceDatabase((client) =>
      client.query(`create database ${databaseName} template template0 encoding 'UTF8'`),
    );
    await use(Object.assign(new URL(environment.variables.DATABASE_URL), { pathname: databaseName }).href);
    await runOnMaintenanceDatabase((client) => client.query(`drop database ${databaseName} with (force)`));
  },
});

async function goLiveWithOneLot(page) {
  await fillFields(page, { 'Show title': 'Rookie slabs' });
  await getButton(page, 'Add a lot').click();
  await fillFields(page, { Item: 'Griffey #1', 'Starting price': '18', 'Seconds (10–120)': '15' });
  await getButton(page, 'Save lot').click();
  await getButton(page, 'Go live now').click();
  await expect(getButton(page, /^Next lot/)).toBeEnabled();
}

async function signUpToBid(page) {
  await getButton(page, 'Sign in to bid').click();
  await getButton(page, 'New here? Sign up').click();
  await submitSignUpForm(page, 'ann');
  await getButton(page, 'Add payment to bid').click();
  await submitAddressForm(page);
  await submitCardForm(page);
  await expect(getButton(page, 'Waiting for the next lot')).toBeVisible();
}

const fetchBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

test('the production server runs an auction from the camera to the charge', async ({
  environment,
  openApp,
}) => {
  const hostPage = await openApp('/go-live', await signUp(environment.url));
  await goLiveWithOneLot(hostPage);
  const buyerPage = await openApp(hostPage.url());
  await signUpToBid(buyerPage);
  await expectMovingPicture(buyerPage);

  await getButton(hostPage, /^Next lot/).click();
  await getButton(buyerPage, /^Bid \$18/).click();
  await getButton(buyerPage, /^Agree and bid \$18\b/).click();
  await expect(getVisibleText(buyerPage, 'You won Griffey #1')).toBeVisible();
  await hostPage.goto('/orders/sales');
  await expect(getVisibleText(hostPage, /^Paid$/)).toBeVisible();
  expect(await environment.gateway.listSuccessfulPayments()).toMatchObject([{ amountCents: 1800 }]);
});

test('the production server sends a sign-in code over SMTP', async ({ environment }) => {
  const { email, call } = await signUp(environment.url);
  await call(accountEndpoints.requestCode, { body: { email, purpose: 'sign_in' } });
  await expect
    .poll(() => environment.inbox.mails)
    .toContainEqual(expect.objectContaining({ to: email, text: expect.stringMatching(/^\d{6} .*sign in/) }));
});

test('`check-gateway` passes an adapters module that conforms', async ({ environment, releaseDirectory }) => {
  const { gateway, variables } = environment;
  const tokenOptions = [
    `--paying-token=${await gateway.createFormToken(TEST_CARDS.pays)}`,
    `--declining-token=${await gateway.createFormToken(TEST_CARDS.declinesWhenCharged)}`,
  ];
  const command = ['npm', 'run', 'admin', '--', 'check-gateway', ...tokenOptions];
  expect((await runCommand(releaseDirectory, command, variables)).stdout).toContain('The gateway conforms.');
});

test('a backup restores sessions, orders and photos into an empty database and directory', async ({
  environment,
  releaseDirectory,
  emptyDatabaseUrl,
}) => {
  const listing = await publishListing(await signUp(environment.url));
  const buyer = await environment.signUpBuyer();
  const order = await buyListing(buyer, listing.id);
  const photoUrl = environment.url + listing.photos[0];
  const photoBytes = await fetchBytes(photoUrl);

  // The commands of docs/operating.md.
  const { DATABASE_URL, PHOTO_DIR } = environment.variables;
  await runCommand(releaseDirectory, ['pg_dump', '--format=custom', '--file=database.dump', DATABASE_URL]);
  await runCommand(releaseDirectory, ['tar', '-cf', 'photos.tar', '-C', PHOTO_DIR, '.']);
  await environment.stop();
  const restoreOptions = ['--no-owner', '--single-transaction', `--dbname=${emptyDatabaseUrl}`];
  await runCommand(releaseDirectory, ['pg_restore', ...restoreOptions, 'database.dump']);
  await mkdir(path.join(releaseDirectory, 'restored-photos'));
  await runCommand(releaseDirectory, ['tar', '-xf', 'photos.tar', '-C', 'restored-photos']);

  const restoredServer = await startProductionServer(releaseDirectory, {
    ...environment.variables,
    DATABASE_URL: emptyDatabaseUrl,
    PHOTO_DIR: 'restored-photos',
  });
  try {
    const { items } = await buyer.call(orderEndpoints.listOrders, { query: {} });
    expect(items).toMatchObject([{ id: order.id, status: 'paid', totalCents: order.totalCents }]);
    expect((await fetch(photoUrl)).status).toBe(200);
    expect(await fetchBytes(photoUrl)).toEqual(photoBytes);
  } finally {
    await restoredServer.stop();
  }
});
