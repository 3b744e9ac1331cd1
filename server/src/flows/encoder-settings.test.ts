import { encoderEndpoints } from '@lca/contract/encoder-settings';
import { showEndpoints } from '@lca/contract/shows';
import { signUp, startShow } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const { url, close } = await startTestEnvironment();
afterAll(close);
const host = await signUp(url);

const getSettings = (account, { id }) =>
  account.call(encoderEndpoints.getEncoderSettings, { params: { id } });

test('a provider without RTMP offers the host its WHIP address', async () => {
  const show = await startShow(host);
  expect(await getSettings(host, show)).toEqual({ rtmp: null, whipUrl: show.ingestUrl });
});

test('another user is refused the encoder settings', async () => {
  await expect(getSettings(await signUp(url), await startShow(host))).rejects.toMatchObject({ status: 403 });
});

test('an ended show has no encoder settings', async () => {
  const show = await startShow(host);
  await host.call(showEndpoints.endShow, { params: { id: show.id } });
  await expect(getSettings(host, show)).rejects.toMatchObject({ status: 409 });
});
