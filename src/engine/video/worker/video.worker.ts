import { transfer } from 'comlink';
import type { Bytes } from '../../io/bytes';
import { serveWorker } from '../../workers/serve';
import type { Movie } from '../movie';
import { type OpenFeed, openReading } from './reading';
import { type StillsJob, stillsOf } from './stills';
import { type MovieJob, writeMovie } from './write-movie';

export type OnStill = (bytes: Bytes) => unknown;

// Work that throws ends the worker, so only success has anything to close.
const api = {
  async write(movie: Movie, openFeed: OpenFeed, job: MovieJob, onProgress: (fraction: number) => unknown) {
    const reading = await openReading(movie, openFeed);
    const written = await writeMovie(reading, job, onProgress);
    reading.close();
    return written && { ...written, damaged: reading.damaged };
  },

  /** Waits for `onStill` to take each picture. */
  async stills(movie: Movie, openFeed: OpenFeed, job: StillsJob, onStill: OnStill) {
    const reading = await openReading(movie, openFeed);
    for await (const bytes of stillsOf(reading, job)) await onStill(transfer(bytes, [bytes.buffer]));
    reading.close();
    return { damaged: reading.damaged };
  },
};

export type VideoApi = typeof api;
serveWorker(api);
