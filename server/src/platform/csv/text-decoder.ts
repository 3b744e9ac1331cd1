// A child process: reads text in any encoding from stdin and writes it to stdout as UTF-8.
import { buffer } from 'node:stream/consumers';
import { decodeTextSync } from './decode-text';

process.stdout.write(decodeTextSync(await buffer(process.stdin)));
