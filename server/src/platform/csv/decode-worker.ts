// A worker process, for files whose encoding takes too long to detect on the server's own thread.
import { serveCalls } from '../worker-process';
import { decodeTextSync } from './decode-text';

serveCalls((bytes: Buffer) => Promise.resolve(decodeTextSync(bytes)));
