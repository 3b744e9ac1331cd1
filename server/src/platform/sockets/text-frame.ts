const FINAL_TEXT_FRAME = 0x81;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;

function encodeHeader(payloadLength: number): Buffer {
  if (payloadLength < LENGTH_IN_16_BITS) return Buffer.of(FINAL_TEXT_FRAME, payloadLength);
  const length = Buffer.alloc(8);
  length.writeBigUInt64BE(BigInt(payloadLength));
  return payloadLength < 2 ** 16
    ? Buffer.of(FINAL_TEXT_FRAME, LENGTH_IN_16_BITS, ...length.subarray(6))
    : Buffer.of(FINAL_TEXT_FRAME, LENGTH_IN_64_BITS, ...length);
}

/** A complete WebSocket text frame (RFC 6455, 5.2). `ws` would frame the same text again for every viewer. */
export function encodeTextFrame(text: string): Buffer {
  const payload = Buffer.from(text);
  return Buffer.concat([encodeHeader(payload.length), payload]);
}
