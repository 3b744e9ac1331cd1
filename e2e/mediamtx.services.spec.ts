import { showEndpoints } from '@lca/contract/shows';
import { signUp, startShow } from '@lca/dev/api-actions';
import { expectMovingPicture } from './support/actions';
import { defineBroadcastTests, startBroadcast } from './support/broadcast';
import { expect } from './support/fixtures';
import { test } from './support/mediamtx-fixtures';

defineBroadcastTests(test);

test('a viewer whose WebRTC cannot connect gets the picture over HLS', async ({ environment, openApp }) => {
  const { show } = await startBroadcast(environment, openApp);
  const viewerPage = await openApp(`/shows/${show.id}`, null, (page) =>
    page.route('**/whep', (route) => route.abort()),
  );
  await expectMovingPicture(viewerPage);
  await expect(viewerPage.locator('video')).toHaveAttribute('src', /^blob:/);
});

test('a publisher with a wrong ingest key is refused', async ({ environment }) => {
  const show = await startShow(await signUp(environment.url));
  const response = await fetch(`${show.ingestUrl}0`, { method: 'OPTIONS' });
  expect(response.status).toBe(401);
});

test('ending the show disconnects a publisher that keeps sending', async ({
  environment,
  environmentOptions,
  openApp,
}) => {
  const { host, show, hostPage } = await startBroadcast(environment, openApp);
  const fetchPlaylistStatus = async () => (await fetch(show.playbackUrl)).status;
  await expect
    .poll(() => environmentOptions.outside.streamProvider.listStreamingShowIds())
    .toEqual([show.id]);
  await hostPage.route('**/whip/**', (route) => route.abort());
  await hostPage.evaluate(() => {
    RTCPeerConnection.prototype.close = () => undefined;
    MediaStreamTrack.prototype.stop = () => undefined;
  });
  await expect.poll(fetchPlaylistStatus).toBe(200);
  await host.call(showEndpoints.endShow, { params: { id: show.id } });
  await expect.poll(fetchPlaylistStatus).toBe(404);
});
