import type { IngestCheck, StreamProvider } from '@lca/server/outside/stream-provider';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { createRelayStream, type RelaySession, type RelayStream } from './relay-stream';

/** A WHIP → WHEP relay. It produces no HLS, so `playbackUrl` answers 404. */
export interface Relay extends StreamProvider {
  /** Replaces the show's broadcast with a new one. */
  startBroadcast: (showId: string) => RelayStream;
  close: () => void;
}

interface SignallingRequest {
  Params: { showId: string; sessionId: string };
  Querystring: { token?: string };
  Body: string;
}

function sendAnswer(reply: FastifyReply, showId: string, { id, answerSdp }: RelaySession): FastifyReply {
  return reply
    .status(201)
    .type('application/sdp')
    .header('location', `/dev/relay/${showId}/sessions/${id}`)
    .send(answerSdp);
}

/** The app may be opened under another host name than the one in the stream URLs. */
function allowCrossOriginRequests(scope: FastifyInstance): void {
  scope.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'content-type, authorization',
      'access-control-allow-methods': 'POST, DELETE',
      'access-control-expose-headers': 'location',
    });
    done();
  });
  scope.options('/*', (_request, reply) => reply.status(204).send());
}

export function createRelay(http: FastifyInstance, publicUrl: string, ipAddress: string): Relay {
  const streams = new Map<string, RelayStream>();
  let isIngestAllowed: IngestCheck | undefined;

  function startBroadcast(showId: string): RelayStream {
    streams.get(showId)?.close();
    const stream = createRelayStream(ipAddress);
    streams.set(showId, stream);
    return stream;
  }

  function registerRoutes(scope: FastifyInstance, _options: unknown, done: () => void): void {
    allowCrossOriginRequests(scope);
    scope.addContentTypeParser('application/sdp', { parseAs: 'string' }, scope.defaultTextParser);
    scope.post<SignallingRequest>('/:showId/whip', async ({ params: { showId }, query, body }, reply) => {
      if (!(await isIngestAllowed?.(showId, query.token ?? ''))) return reply.status(401).send();
      return sendAnswer(reply, showId, await startBroadcast(showId).addPublisher(body));
    });
    scope.post<SignallingRequest>('/:showId/whep', async ({ params: { showId }, body }, reply) => {
      const stream = streams.get(showId);
      return stream?.isActive()
        ? sendAnswer(reply, showId, await stream.addViewer(body))
        : reply.status(404).send();
    });
    scope.delete<SignallingRequest>('/:showId/sessions/:sessionId', ({ params }, reply) => {
      streams.get(params.showId)?.closeSession(params.sessionId);
      return reply.send();
    });
    scope.get('/:showId/index.m3u8', (_request, reply) => reply.status(404).send());
    done();
  }
  void http.register(registerRoutes, { prefix: '/dev/relay' });

  return {
    origins: [publicUrl],
    startBroadcast,
    registerIngestCheck(_http, check) {
      isIngestAllowed = check;
    },
    createStream(showId, ingestKey) {
      const streamUrl = `${publicUrl}/dev/relay/${showId}`;
      return Promise.resolve({
        ingestUrl: `${streamUrl}/whip?token=${ingestKey}`,
        whepUrl: `${streamUrl}/whep`,
        playbackUrl: `${streamUrl}/index.m3u8`,
      });
    },
    listStreamingShowIds: () =>
      Promise.resolve([...streams].filter(([, stream]) => stream.isActive()).map(([showId]) => showId)),
    endStream(showId) {
      streams.get(showId)?.close();
      streams.delete(showId);
      return Promise.resolve();
    },
    close() {
      for (const stream of streams.values()) stream.close();
    },
  };
}
