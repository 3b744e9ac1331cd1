import { spawn } from 'node:child_process';
import { encoderEndpoints } from '@lca/contract/encoder-settings';
import { showEndpoints } from '@lca/contract/shows';
import { signUp, startShow } from '@lca/dev/api-actions';
import { captureScreen, expectMovingPicture, fillFields, getButton } from './support/actions';
import { expect } from './support/fixtures';
import { test as base } from './support/mediamtx-fixtures';

/** A test pattern and a tone, encoded with the settings that the app recommends for OBS. */
const ENCODER_ARGUMENTS = [
  '-nostdin -re -f lavfi -i testsrc2=size=640x360:rate=30 -re -f lavfi -i sine=frequency=440:sample_rate=44100',
  '-c:v libx264 -preset ultrafast -profile:v baseline -tune zerolatency -g 30 -pix_fmt yuv420p',
  '-c:a aac -ac 2 -f flv',
].flatMap((line) => line.split(' '));

const test = base.extend({
  /** `startEncoder({ serverUrl, streamKey })` publishes over RTMP, and returns the ffmpeg process. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async startEncoder({}, use) {
    const encoders = [];
    await use(({ serverUrl, streamKey }) => {
      const encoder = spawn('ffmpeg', [...ENCODER_ARGUMENTS, `${serverUrl}/${streamKey}`], {
        stdio: 'ignore',
      });
      encoders.push(encoder);
      return encoder;
    });
    for (const encoder of encoders) encoder.kill('SIGKILL');
  },
});

async function startEncoderShow(environment) {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  const { rtmp } = await host.call(encoderEndpoints.getEncoderSettings, { params: { id: show.id } });
  return { host, show, rtmp };
}

async function copySetting(page, buttonName) {
  await getButton(page, buttonName).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

function measureLoudestFrequencyHz(page) {
  return page.evaluate(async () => {
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(document.querySelector('video').srcObject).connect(analyser);
    while (context.currentTime < 0.3) await new Promise(requestAnimationFrame);
    const levels = new Uint8Array(analyser.frequencyBinCount);
    analyser.getByteFrequencyData(levels);
    await context.close();
    return (levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize;
  });
}

const fetchPlaylistStatus = async (show) => (await fetch(show.playbackUrl)).status;

test('a host without a camera goes live from OBS, and a viewer gets picture and sound over WHEP', async ({
  environment,
  openApp,
  startEncoder,
}) => {
  const removeCamera = (page) =>
    page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError'));
    });
  const hostPage = await openApp('/go-live', await signUp(environment.url), removeCamera);
  await hostPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await fillFields(hostPage, { 'Show title': 'Studio night' });
  await hostPage.getByRole('switch', { name: /Film with another camera/ }).click();
  await getButton(hostPage, 'Go live now').click();
  await getButton(hostPage, 'Use OBS').click();
  await captureScreen(hostPage, 'obs-settings');
  const serverUrl = await copySetting(hostPage, 'Copy server');
  const streamKey = await copySetting(hostPage, 'Copy stream key');
  await expect(hostPage.getByText(streamKey)).toBeHidden();
  await getButton(hostPage, 'Show stream key').click();
  await expect(hostPage.getByText(streamKey)).toBeVisible();
  await captureScreen(hostPage, 'obs-key');

  startEncoder({ serverUrl, streamKey });
  const viewerPage = await openApp(hostPage.url());
  await expectMovingPicture(viewerPage);
  // Within 50 Hz: one frequency bin is about 23 Hz wide.
  await expect.poll(() => measureLoudestFrequencyHz(viewerPage)).toBeCloseTo(440, -2);
});

test("one show's stream key cannot publish to another show", async ({ environment, startEncoder }) => {
  const { show, rtmp } = await startEncoderShow(environment);
  const { show: otherShow } = await startEncoderShow(environment);
  const encoder = startEncoder({ ...rtmp, streamKey: rtmp.streamKey.replace(show.id, otherShow.id) });
  await expect.poll(() => encoder.exitCode).not.toBeNull();
  expect(await fetchPlaylistStatus(otherShow)).toBe(404);
});

test('ending the show disconnects OBS, and its key cannot reconnect', async ({
  environment,
  startEncoder,
}) => {
  const { host, show, rtmp } = await startEncoderShow(environment);
  const encoder = startEncoder(rtmp);
  await expect.poll(() => fetchPlaylistStatus(show)).toBe(200);

  await host.call(showEndpoints.endShow, { params: { id: show.id } });
  await expect.poll(() => encoder.exitCode).not.toBeNull();
  await expect.poll(() => fetchPlaylistStatus(show)).toBe(404);
  const reconnectedEncoder = startEncoder(rtmp);
  await expect.poll(() => reconnectedEncoder.exitCode).not.toBeNull();
});
