import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signUp } from '@lca/dev/api-actions';
import { REPOSITORY_ROOT } from '@lca/dev/expo';
import { buyListing, publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { startProductionServer, startProductionServices } from '@lca/dev/testing/production/server';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { drainAndClose } from './drain';

async function startServer() {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'lca-web-'));
  onTestFinished(() => rm(webDirectory, { recursive: true }));
  await writeFile(path.join(webDirectory, 'index.html'), '');
  const services = await startProductionServices();
  onTestFinished(services.close);
  const server = await startProductionServer(REPOSITORY_ROOT, {
    ...services.variables,
    WEB_DIR: webDirectory,
  });
  onTestFinished(server.stop);
  return { services, server };
}

test('on SIGTERM, `npm start` closes its sockets, completes a purchase in flight and exits', async () => {
  const { services, server } = await startServer();
  const listing = await publishListing(await signUp(server.url));
  const buyer = await services.signUpBuyer();
  const socket = await connectSocket(server.url, { channel: `listing:${listing.id}` });

  let exitCode;
  const { charge } = services.gateway;
  vi.spyOn(services.gateway, 'charge').mockImplementation(async (request) => {
    void server.stop().then((code) => (exitCode = code));
    await socket.closed;
    return charge(request);
  });

  expect(await buyListing(buyer, listing.id)).toMatchObject({ status: 'paid' });
  await expect.poll(() => exitCode, { timeout: 8000 }).toBe(0);
}, 120_000);

test('a shutdown is logged before and after the server closes', async () => {
  const events = [];
  const logger = { info: (message) => events.push(message) };
  await drainAndClose({ http: Fastify(), logger, close: async () => events.push('close') });
  expect(events).toEqual(['shutdown started', 'close', 'shutdown complete']);
});
