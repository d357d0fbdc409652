import { serveWorker } from '../workers/serve';
import { probe, run } from './run';

const api = { run, probe };

export type FfmpegApi = typeof api;
serveWorker(api);
