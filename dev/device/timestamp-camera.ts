// A script that the video-delay benchmark injects into pages. It replaces the camera with a picture of the time, as
// 16 black or white stripes, and reads that time back from the playing video.

const BIT_COUNT = 16;
const TIME_MODULUS_MS = 2 ** BIT_COUNT;
const FRAME_INTERVAL_MS = 1000 / 30;
const STRIPE_WIDTH = 40;
const FRAME_HEIGHT = 360;

function createCanvasContext(height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: BIT_COUNT * STRIPE_WIDTH, height });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2d context');
  return context;
}

function drawTimestamp(context: CanvasRenderingContext2D): void {
  const timestampMs = Date.now() % TIME_MODULUS_MS;
  for (let bitIndex = 0; bitIndex < BIT_COUNT; bitIndex++) {
    context.fillStyle = timestampMs & (1 << bitIndex) ? 'white' : 'black';
    context.fillRect(bitIndex * STRIPE_WIDTH, 0, STRIPE_WIDTH, FRAME_HEIGHT);
  }
}

function readTimestampMs(video: HTMLVideoElement, context: CanvasRenderingContext2D): number {
  context.drawImage(video, 0, 0, context.canvas.width, 1);
  let timestampMs = 0;
  for (let bitIndex = 0; bitIndex < BIT_COUNT; bitIndex++) {
    const [red = 0] = context.getImageData((bitIndex + 0.5) * STRIPE_WIDTH, 0, 1, 1).data;
    if (red > 127) timestampMs |= 1 << bitIndex;
  }
  return timestampMs;
}

/** Returns the age of each frame that the page's video presents during `durationMs`. */
async function sampleDelaysMs(durationMs: number): Promise<number[]> {
  const context = createCanvasContext(1);
  const delaysMs: number[] = [];
  function sampleNextFrame(video: HTMLVideoElement): void {
    video.requestVideoFrameCallback(() => {
      delaysMs.push((Date.now() - readTimestampMs(video, context)) % TIME_MODULUS_MS);
      sampleNextFrame(video);
    });
  }
  document.querySelectorAll('video').forEach(sampleNextFrame);
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  return delaysMs;
}

const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
navigator.mediaDevices.getUserMedia = async () => {
  const context = createCanvasContext(FRAME_HEIGHT);
  setInterval(() => drawTimestamp(context), FRAME_INTERVAL_MS);
  const microphone = await getUserMedia({ audio: true });
  return new MediaStream([...microphone.getTracks(), ...context.canvas.captureStream().getTracks()]);
};
Object.assign(window, { sampleDelaysMs });
