import { workerOf } from '../workers/pool';
import type { AudioApi } from './audio.worker';
import script from './audio.worker.ts?worker';

export const audioWorker = workerOf<AudioApi>(script);
