import { signUp } from '@lca/dev/api-actions';
import { captureScreen, expectMovingPicture, getButton, getVisibleText } from './support/actions';
import { defineBroadcastTests, startBroadcast } from './support/broadcast';
import { expect, test } from './support/fixtures';

defineBroadcastTests(test);

test('a muted microphone stays muted after the camera is flipped', async ({ environment, openApp }) => {
  const { hostPage } = await startBroadcast(environment, openApp);
  const readMicrophone = () =>
    hostPage.evaluate(() => {
      const [{ id, enabled }] = document.querySelector('video').srcObject.getAudioTracks();
      return { id, enabled };
    });
  const { id } = await readMicrophone();
  await getButton(hostPage, 'Mute microphone').click();
  await getButton(hostPage, 'Flip camera').click();
  await expect.poll(readMicrophone).toEqual({ id: expect.not.stringContaining(id), enabled: false });
  await expectMovingPicture(hostPage);
});

test('a denied camera is explained, and blocks going live', async ({ environment, openApp }) => {
  const denyCamera = (page) =>
    page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    });
  const page = await openApp('/go-live', await signUp(environment.url), denyCamera);
  await expect(getVisibleText(page, 'Allow the camera and microphone')).toBeVisible();
  await expect(getButton(page, 'Go live now')).toBeDisabled();
  await captureScreen(page, 'camera-denied');
});
