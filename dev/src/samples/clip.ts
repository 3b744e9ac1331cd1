import { readFileSync } from 'node:fs';
import path from 'node:path';
import { RtpHeader, RtpPacket } from 'werift';
import type { RelayStream } from '../stand-ins/relay/relay-stream';

export const CLIP_PATH = path.join(import.meta.dirname, 'clip.h264');
export const CLIP_FRAME_RATE = 20;

const RTP_CLOCK_RATE = 90_000;
const MAX_PAYLOAD_BYTES = 1100;
const NAL_TYPE_MASK = 0x1f;
const SLICE_NAL_TYPES = [1, 5];
const FRAGMENT_NAL_TYPE = 28;

/** Splits an Annex B stream at its start codes. */
function readNalUnits(): Buffer[] {
  return readFileSync(CLIP_PATH, 'latin1')
    .replaceAll('\0\0\0\x01', '\0\0\x01')
    .split('\0\0\x01')
    .filter((unit) => unit !== '')
    .map((unit) => Buffer.from(unit, 'latin1'));
}

/** RFC 6184: a small NAL unit is one payload, and a large one is split into FU-A fragments. */
function buildPayloads(nalUnit: Buffer): Buffer[] {
  if (nalUnit.length <= MAX_PAYLOAD_BYTES) return [nalUnit];
  const nalHeader = nalUnit.readUInt8(0);
  const payloads: Buffer[] = [];
  for (let offset = 1; offset < nalUnit.length; offset += MAX_PAYLOAD_BYTES) {
    const startBit = offset === 1 ? 0x80 : 0;
    const endBit = offset + MAX_PAYLOAD_BYTES >= nalUnit.length ? 0x40 : 0;
    const header = Buffer.of(
      (nalHeader & ~NAL_TYPE_MASK) | FRAGMENT_NAL_TYPE,
      startBit | endBit | (nalHeader & NAL_TYPE_MASK),
    );
    payloads.push(Buffer.concat([header, nalUnit.subarray(offset, offset + MAX_PAYLOAD_BYTES)]));
  }
  return payloads;
}

/** The clip has one slice per frame, so each slice ends a frame. */
function readFramePayloads(): Buffer[][] {
  const frames: Buffer[][] = [];
  const pendingPayloads: Buffer[] = [];
  for (const nalUnit of readNalUnits()) {
    pendingPayloads.push(...buildPayloads(nalUnit));
    if (SLICE_NAL_TYPES.includes(nalUnit.readUInt8(0) & NAL_TYPE_MASK))
      frames.push(pendingPayloads.splice(0));
  }
  return frames;
}

/** Loops the clip into `stream`, and returns a function that stops it. */
export function playClip(stream: RelayStream): () => void {
  const frames = readFramePayloads();
  let frameCount = 0;
  let packetCount = 0;
  const timer = setInterval(() => {
    const payloads = frames[frameCount++ % frames.length] ?? [];
    const timestamp = Math.round((performance.now() / 1000) * RTP_CLOCK_RATE) % 2 ** 32;
    for (const [index, payload] of payloads.entries()) {
      const header = new RtpHeader({
        timestamp,
        sequenceNumber: packetCount++ % 2 ** 16,
        marker: index === payloads.length - 1,
      });
      stream.forwardPacket('video', new RtpPacket(header, payload));
    }
  }, 1000 / CLIP_FRAME_RATE);
  return () => clearInterval(timer);
}
