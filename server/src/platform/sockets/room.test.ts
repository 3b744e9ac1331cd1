import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRoom } from './room';

function addViewers(room, viewerCount) {
  return Array.from({ length: viewerCount }, () => {
    const frames = [];
    const viewer = { frames, sendFrame: (frame) => frames.push(frame) };
    room.addViewer(viewer);
    return viewer;
  });
}

const readEvents = (viewer) =>
  viewer.frames.flatMap((frame) => JSON.parse(frame.subarray(frame.lastIndexOf('[')).toString()));
const appendEvent = (room, event, isDroppable = false) =>
  room.appendEvent({ json: JSON.stringify(event), isDroppable });

test('every viewer receives every event once and in order, whenever events arrive during a pass', async () => {
  // Each reading of the clock advances it, so a pass takes several slices on any machine.
  let clockMs = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (clockMs += 0.02));
  onTestFinished(() => clock.mockRestore());
  const property = fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 20 }), async (yieldFlags) => {
    const room = createRoom();
    const viewers = addViewers(room, 40);
    for (const [index, shouldYield] of yieldFlags.entries()) {
      appendEvent(room, index);
      if (shouldYield) await setImmediate();
    }
    for (let turn = 0; turn < 10; turn++) await setImmediate();
    expect(new Set(viewers.map((viewer) => readEvents(viewer).join()))).toEqual(
      new Set([[...yieldFlags.keys()].join()]),
    );
  });
  await fc.assert(property, { numRuns: 30 });
});

test('viewers at the same cursor share one encoded frame', async () => {
  const room = createRoom();
  const [first, second] = addViewers(room, 2);
  appendEvent(room, 'a');
  appendEvent(room, 'b');
  await expect.poll(() => second.frames).toHaveLength(1);
  expect(second.frames[0]).toBe(first.frames[0]);
});

test('a flood drops the oldest droppable events and no others', async () => {
  const room = createRoom();
  const [viewer] = addViewers(room, 1);
  appendEvent(room, 'bid');
  for (let index = 0; index < 100; index++) appendEvent(room, index, true);
  await setImmediate();
  expect(readEvents(viewer)).toEqual(['bid', ...Array.from({ length: 20 }, (_, index) => 80 + index)]);
});
