import { serveWorker } from '../workers/serve';
import { capture, probe, run } from './run';

const api = { run, capture, probe };

export type FfmpegApi = typeof api;
serveWorker(api);
