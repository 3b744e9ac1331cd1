import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { encodeTextFrame } from './text-frame';

const VIEWERS_PER_YIELD = 128;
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
    while (log.length > 0) {
      const deliveredCount = log.length;
      let writeCount = 0;
      for (const [viewer, cursor] of cursors) {
        if (cursor === getNextSequence()) continue;
        cursors.set(viewer, getNextSequence());
        viewer.sendFrame(getFrame(cursor));
        if (++writeCount % VIEWERS_PER_YIELD === 0) await yieldToEventLoop();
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
