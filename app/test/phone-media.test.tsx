import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createPhoneMedia } from '../src/device/media/phone';

const mockPlayer = { addListener: jest.fn(() => ({ remove: jest.fn() })) };
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));
jest.mock('react-native-webrtc', () => ({ registerGlobals: jest.fn(), RTCView: 'RTCView' }));

const { StreamView, HlsView } = createPhoneMedia();
const REMOTE_STREAM = {
  toURL: () => 'stream',
  getVideoTracks: () => [{ remote: true }],
  getAudioTracks: () => [],
};

function renderWebRtcVideo(size) {
  render(<StreamView stream={REMOTE_STREAM} shouldFill />);
  fireEvent(screen.UNSAFE_getByType('RTCView'), 'dimensionsChange', { nativeEvent: size });
}

function renderHlsVideo(size) {
  render(<HlsView url="index.m3u8" shouldFill />);
  const [, listener] = mockPlayer.addListener.mock.calls.findLast(([name]) => name === 'videoTrackChange');
  act(() => listener({ videoTrack: { size } }));
}

describe.each([
  ['WebRTC', renderWebRtcVideo],
  ['HLS', renderHlsVideo],
])('over %s', (_protocol, renderVideo) => {
  test('landscape video gets a frame of its own proportions', () => {
    renderVideo({ width: 1280, height: 720 });
    expect(screen.getByTestId('video-frame')).toHaveStyle({ aspectRatio: 16 / 9 });
  });

  test('portrait video fills the screen', () => {
    renderVideo({ width: 720, height: 1280 });
    expect(screen.getByTestId('video-frame')).toHaveStyle({ height: '100%' });
  });
});
