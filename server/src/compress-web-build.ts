import path from 'node:path';
import { precompressWebBuild } from './platform/http/precompress';

await precompressWebBuild(path.join(import.meta.dirname, '../../app/dist'));
