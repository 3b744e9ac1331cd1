import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { encodeTextFrame } from './text-frame';

/** A pass that would take longer than this takes CPU from other work, such as a crowd that is joining. */
const PASS_TARGET_MS = 140;
/** Short, because Node accepts only one new connection per turn of the event loop. */
const SLICE_MS = 0.3;
const MAX_LATE_SLICE_MS = 5;
/** In a flood, a frame keeps only this many of its newest droppable events. */
const MAX_DROPPABLE_EVENTS_PER_FRAME = 20;

export interface Viewer {
  sendFrame: (frame: Buffer) => void;
}

interface LogEntry {
  json: string;
  isDroppable: boolean;
}

/** Fans one channel's events out to its viewers in this process, with one write per viewer and pass. */
export interface Room<V extends Viewer> {
  /** Maps each viewer to the sequence number of the first event that it has not received. */
  cursors: ReadonlyMap<V, number>;
  addViewer: (viewer: V) => void;
  removeViewer: (viewer: V) => void;
  appendEvent: (entry: LogEntry) => void;
}

function encodeFrame(entries: LogEntry[]): Buffer {
  let excessCount = entries.filter((entry) => entry.isDroppable).length - MAX_DROPPABLE_EVENTS_PER_FRAME;
  const encodedEvents: string[] = [];
  for (const entry of entries) {
    if (entry.isDroppable && excessCount > 0) excessCount--;
    else encodedEvents.push(entry.json);
  }
  return encodeTextFrame(`[${encodedEvents.join(',')}]`);
}

/** Yields, and returns the end of the next slice. A late pass gets two thirds of a busy CPU. */
async function waitForNextSlice(dueTimeMs: number): Promise<number> {
  const pauseStartMs = performance.now();
  await yieldToEventLoop();
  const nowMs = performance.now();
  if (nowMs < dueTimeMs) return nowMs + SLICE_MS;
  return nowMs + Math.min(Math.max(2 * (nowMs - pauseStartMs), SLICE_MS), MAX_LATE_SLICE_MS);
}

export function createRoom<V extends Viewer>(): Room<V> {
  const cursors = new Map<V, number>();
  const log: LogEntry[] = [];
  const framesByCursor = new Map<number, Buffer>();
  let logStartSequence = 0;
  const getNextSequence = (): number => logStartSequence + log.length;

  function getFrame(cursor: number): Buffer {
    let frame = framesByCursor.get(cursor);
    if (!frame) {
      frame = encodeFrame(log.slice(cursor - logStartSequence));
      framesByCursor.set(cursor, frame);
    }
    return frame;
  }

  /** Events appended during a pass reach its remaining viewers at once, and the others in the next pass. */
  async function runPasses(): Promise<void> {
    let sliceEndMs = performance.now() + SLICE_MS;
    while (log.length > 0) {
      const deliveredCount = log.length;
      let dueTimeMs = performance.now();
      for (const [viewer, cursor] of cursors) {
        dueTimeMs += PASS_TARGET_MS / cursors.size;
        if (cursor === getNextSequence()) continue;
        cursors.set(viewer, getNextSequence());
        viewer.sendFrame(getFrame(cursor));
        if (performance.now() > sliceEndMs) sliceEndMs = await waitForNextSlice(dueTimeMs);
      }
      log.splice(0, deliveredCount);
      logStartSequence += deliveredCount;
    }
  }

  return {
    cursors,
    addViewer(viewer) {
      if (!cursors.has(viewer)) cursors.set(viewer, getNextSequence());
    },
    removeViewer: (viewer) => void cursors.delete(viewer),
    appendEvent(entry) {
      // A non-empty log means that passes are already scheduled or running.
      if (log.length === 0) queueMicrotask(() => void runPasses());
      log.push(entry);
      framesByCursor.clear();
    },
  };
}
