import { signUp, startShow } from '@lca/dev/api-actions';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, leaveAndReturn, pressButton, waitForText } from './support/actions';
import { createCameraStream, createTestDevice, SERVER_URL } from './support/test-device';

const PERMISSION_ERROR = { name: 'SecurityError' };
const CAMERA_EXPLANATION = /Allow the camera and microphone in Settings/;

let account;
let device;

beforeAll(async () => {
  account = await signUp(SERVER_URL);
});

beforeEach(() => {
  device = createTestDevice();
});

describe('photo permissions', () => {
  async function denySources(...buttonLabels) {
    device.photos.pick.mockResolvedValue('denied');
    await launchApp({ url: 'livecardauction://list-item', account, device });
    for (const label of buttonLabels) {
      await pressButton(label);
      await waitFor(() => expect(screen.queryAllByText(label).length).toBe(0));
    }
  }

  test('with the library denied, only the camera is offered', async () => {
    await denySources('Choose photo');
    expect(screen.getByText('Take photo')).toBeOnTheScreen();
  });

  test('with both denied, an explanation leads to Settings', async () => {
    await denySources('Choose photo', 'Take photo');
    await waitForText(/allow access to your camera or photo library/);
    await pressButton('Open Settings');
    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a denied source is offered again after a visit to Settings', async () => {
    await denySources('Take photo');
    await pressButton('Open Settings');
    await waitForText('Take photo');
  });
});

describe("the host's camera", () => {
  const openGoLive = () => launchApp({ url: 'livecardauction://go-live', account, device });

  test('a denial is explained, with a button that opens Settings', async () => {
    device.media.getUserMedia.mockRejectedValue(PERMISSION_ERROR);
    await openGoLive();
    await waitForText(CAMERA_EXPLANATION);
    await pressButton('Open Settings');
    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a camera without the microphone counts as a denial', async () => {
    device.media.getUserMedia.mockResolvedValue(createCameraStream({ hasAudio: false }));
    await openGoLive();
    await waitForText(CAMERA_EXPLANATION);
  });

  test('it starts on return from Settings with the permission granted', async () => {
    device.media.getUserMedia.mockRejectedValueOnce(PERMISSION_ERROR);
    await openGoLive();
    await waitForText(CAMERA_EXPLANATION);
    leaveAndReturn(device);
    await screen.findByTestId('video');
  });

  test("Android's permission dialog, which backgrounds the app, causes no further request", async () => {
    const pendingDialog = new Promise(() => undefined);
    device.media.getUserMedia.mockRejectedValueOnce(PERMISSION_ERROR).mockReturnValue(pendingDialog);
    await openGoLive();
    await waitForText(CAMERA_EXPLANATION);
    leaveAndReturn(device);
    device.media.getUserMedia.mockClear();

    leaveAndReturn(device);
    expect(device.media.getUserMedia).not.toHaveBeenCalled();
  });

  test('it is released and opened again on return from the background', async () => {
    const firstStream = createCameraStream();
    device.media.getUserMedia.mockResolvedValueOnce(firstStream);
    await openGoLive();
    await screen.findByTestId('video');
    leaveAndReturn(device);
    await waitFor(() => expect(device.media.releaseStream.mock.calls).toEqual([[firstStream]]));
    expect(device.media.getUserMedia).toHaveBeenCalledTimes(2);
  });
});

describe('a viewer', () => {
  beforeEach(async () => {
    const show = await startShow(await signUp(SERVER_URL));
    await launchApp({ url: `livecardauction://shows/${show.id}`, account, device });
    await screen.findByTestId('video');
  });

  test('opens neither the camera nor the microphone', () => {
    expect(device.media.getUserMedia).not.toHaveBeenCalled();
  });

  test('releases the stream in the background', () => {
    act(() => device.setForeground(false));
    expect(device.media.releaseStream).toHaveBeenCalledTimes(1);
  });

  test('reconnects at once on return from the background', () => {
    leaveAndReturn(device);
    expect(device.media.createPeerConnection).toHaveBeenCalledTimes(2);
  });
});
