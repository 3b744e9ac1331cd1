import { once } from 'node:events';
import { expect, test } from 'vitest';
import { Receiver } from 'ws';
import { encodeTextFrame } from './text-frame';

test.each([2, 125, 126, 65_535, 65_536])('ws decodes a frame of %i bytes', async (byteCount) => {
  const text = `é${'a'.repeat(byteCount - 2)}`;
  const receiver = new Receiver();
  const message = once(receiver, 'message');
  receiver.write(encodeTextFrame(text));
  expect(String((await message)[0])).toBe(text);
});
