import type { RtmpTarget } from '@lca/contract/encoder-settings';
import type { FastifyInstance } from 'fastify';

export interface StreamUrls {
  /** WHIP. Contains the ingest key. */
  ingestUrl: string;
  whepUrl: string;
  /** HLS. */
  playbackUrl: string;
}

export type IngestCheck = (showId: string, ingestKey: string) => Promise<boolean>;

export interface StreamProvider {
  /** The origins of the stream URLs, which the browser app's content security policy must allow. */
  origins: string[];
  /** Called once at start. The provider must admit a publisher only when `isIngestAllowed` resolves to true. */
  registerIngestCheck: (http: FastifyInstance, isIngestAllowed: IngestCheck) => void;
  createStream: (showId: string, ingestKey: string) => Promise<StreamUrls>;
  /** Where an encoder such as OBS publishes. Absent, or null, when the provider accepts no RTMP. */
  getRtmpTarget?: (showId: string, ingestKey: string) => RtmpTarget | null;
  /** The shows whose media has arrived since the previous call. */
  listStreamingShowIds: () => Promise<string[]>;
  /** Disconnects the publisher. The ingest key is already revoked. */
  endStream: (showId: string) => Promise<void>;
}
