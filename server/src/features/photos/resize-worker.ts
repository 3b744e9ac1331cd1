// A worker process: resizing takes all the CPU that it gets, and the HEIC decoder never returns its memory.
import { serveCalls } from '../../platform/worker-process';
import { resizePhoto } from './resize';

serveCalls(resizePhoto);
