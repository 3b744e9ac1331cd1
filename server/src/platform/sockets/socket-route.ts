import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '@lca/contract/errors';
import { CLOSE_CODES, clientMessageSchema, SOCKET_PATH, type ClientMessage } from '@lca/contract/socket';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { convertToApiError } from '../http/error-handler';
import { assertStorableInput } from '../http/storable-input';
import type { Logger } from '../logger';
import type { Authenticate } from '../session';
import type { Connection, SocketHub } from './hub';
import { encodeTextFrame } from './text-frame';

/** A viewer with more unsent bytes than this is disconnected; it reconnects and refetches. */
const MAX_BUFFERED_BYTES = 256 * 1024;
const MAX_MESSAGES_PER_WINDOW = 500;
const MESSAGE_WINDOW_MS = 10_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

interface SocketDependencies {
  sockets: SocketHub;
  authenticate: Authenticate;
  clock: Clock;
  logger: Logger;
}

/** Frames go straight to `tcpSocket`. Without compression `ws` writes its own frames whole, so they cannot interleave. */
function createConnection(socket: WebSocket, tcpSocket: Socket): Connection {
  function sendFrame(frame: Buffer): void {
    if (socket.readyState !== socket.OPEN) return;
    if (tcpSocket.writableLength > MAX_BUFFERED_BYTES) socket.terminate();
    else tcpSocket.write(frame);
  }
  return {
    session: null,
    channels: new Set(),
    sendFrame,
    sendControlEvent: (event) => sendFrame(encodeTextFrame(JSON.stringify([event]))),
    close: (code) => socket.close(code),
  };
}

function parseMessage(data: Buffer): ClientMessage {
  try {
    const message = clientMessageSchema.parse(JSON.parse(data.toString()));
    assertStorableInput(message);
    return message;
  } catch {
    throw new ApiError(400, { code: 'invalid_message', message: "We couldn't read that message." });
  }
}

async function applyMessage(
  { sockets, authenticate, clock }: SocketDependencies,
  connection: Connection,
  message: ClientMessage,
): Promise<void> {
  switch (message.type) {
    case 'authenticate':
      // A socket keeps its first session: its subscriptions were authorized for that one.
      connection.session ??= await authenticate(message.token);
      if (!connection.session) connection.close(CLOSE_CODES.sessionEnded);
      break;
    case 'subscribe':
      await sockets.subscribe(connection, message.channel);
      break;
    case 'unsubscribe':
      sockets.unsubscribe(connection, message.channel);
      break;
    case 'ping':
      connection.sendControlEvent({
        type: 'pong',
        clientTimeMs: message.clientTimeMs,
        serverTimeMs: clock.getTimeMs(),
      });
  }
}

async function handleMessage(
  dependencies: SocketDependencies,
  connection: Connection,
  data: Buffer,
): Promise<void> {
  let channel: string | undefined;
  try {
    const message = parseMessage(data);
    if ('channel' in message) channel = message.channel;
    await applyMessage(dependencies, connection, message);
  } catch (error) {
    const { status, body } = convertToApiError(error);
    if (status < 500) {
      connection.sendControlEvent({ type: 'refused', channel, code: body.code, message: body.message });
    } else {
      dependencies.logger.error({ err: error }, 'socket message failed');
      connection.close(TRY_AGAIN_LATER_CLOSE_CODE);
    }
  }
}

export function registerSocketRoute(http: FastifyInstance, dependencies: SocketDependencies): void {
  http.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
    request.socket.setKeepAlive(true, TCP_KEEP_ALIVE_DELAY_MS);
    const connection = createConnection(socket, request.socket);
    dependencies.sockets.addConnection(connection);
    socket.on('close', () => dependencies.sockets.removeConnection(connection));

    let windowEndMs = 0;
    let messageCount = 0;
    // Messages are handled in order, so that `subscribe` sees the session of an earlier `authenticate`.
    let previousMessage = Promise.resolve();
    socket.on('message', (data: Buffer) => {
      if (performance.now() > windowEndMs) {
        windowEndMs = performance.now() + MESSAGE_WINDOW_MS;
        messageCount = 0;
      }
      if (++messageCount > MAX_MESSAGES_PER_WINDOW) connection.close(CLOSE_CODES.rateLimited);
      else previousMessage = previousMessage.then(() => handleMessage(dependencies, connection, data));
    });
  });
}
