import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SocketEvent } from '@lca/contract/socket';
import type { Logger } from '../logger';

const MAX_QUEUED_MESSAGES = 50_000;
/** The pause after a send. A lone event leaves at once, and a busy process sends a few large batches. */
const SEND_INTERVAL_MS = 10;
/** Reserved in each payload for the process id and the enclosing JSON. */
const ENVELOPE_BYTES = 64;

export type BusListener = (channel: string, event: SocketEvent) => void;

/** Passes events to every server process, this one included. Delivery to other processes is best-effort. */
export interface Bus {
  publish: BusListener;
  subscribe: (listener: BusListener) => void;
  close: () => Promise<void>;
}

export interface BusTransport {
  maxPayloadBytes: number;
  listen: (onPayload: (payload: string) => void) => Promise<void>;
  send: (payloads: string[]) => Promise<void>;
  close: () => Promise<void>;
}

/** `sequence` makes each payload distinct: PostgreSQL delivers identical payloads of one transaction only once. */
type Payload = [processId: string, sequence: number, ...messages: [channel: string, event: SocketEvent][]];

function groupByByteSize(messages: string[], maxBytes: number): string[][] {
  const groups: string[][] = [];
  let group: string[] = [];
  let groupBytes = Infinity;
  for (const message of messages) {
    const messageBytes = Buffer.byteLength(message) + 1;
    if (groupBytes + messageBytes > maxBytes) {
      group = [];
      groupBytes = 0;
      groups.push(group);
    }
    group.push(message);
    groupBytes += messageBytes;
  }
  return groups;
}

export async function createBus(transport: BusTransport, logger: Logger): Promise<Bus> {
  const payloadPrefix = `["${randomUUID()}",`;
  const maxMessageBytes = transport.maxPayloadBytes - ENVELOPE_BYTES;
  const listeners: BusListener[] = [];
  const queuedMessages: string[] = [];
  let payloadCount = 0;
  let flushing: Promise<void> | undefined;

  const deliverLocally: BusListener = (channel, event) => {
    for (const listener of listeners) listener(channel, event);
  };

  async function flushQueue(): Promise<void> {
    while (queuedMessages.length > 0) {
      const groups = groupByByteSize(queuedMessages.splice(0), maxMessageBytes);
      await transport
        .send(groups.map((group) => `${payloadPrefix}${payloadCount++},${group.join(',')}]`))
        .catch((error: unknown) => logger.warn({ err: error }, 'bus events dropped'));
      await sleep(SEND_INTERVAL_MS);
    }
    flushing = undefined;
  }

  await transport.listen((payload) => {
    if (payload.startsWith(payloadPrefix)) return;
    const [, , ...messages] = JSON.parse(payload) as Payload;
    for (const [channel, event] of messages) deliverLocally(channel, event);
  });

  return {
    publish(channel, event) {
      deliverLocally(channel, event);
      const message = JSON.stringify([channel, event]);
      if (Buffer.byteLength(message) > maxMessageBytes) {
        logger.error(
          { type: event.type, maxMessageBytes },
          'event exceeds maxMessageBytes; other processes will miss it',
        );
      } else if (queuedMessages.length < MAX_QUEUED_MESSAGES) {
        queuedMessages.push(message);
        // Deferred, so that the events of one transaction share a send.
        flushing ??= Promise.resolve().then(flushQueue);
      }
    },
    subscribe: (listener) => void listeners.push(listener),
    async close() {
      await flushing;
      await transport.close();
    },
  };
}
