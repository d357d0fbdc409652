import { serveWorker } from '../workers/serve';
import { countZipEntries } from './read/zip-directory';
import { unpackingBy } from './unpack-to';
import { Batcher } from './zip/batcher';
import { Repacker } from './zip/repack';

const api = {
  countZipEntries,
  unpackTo: unpackingBy(async (archive, send, onProgress, { freeBytes }) => {
    const batcher = new Batcher(send);
    const warnings = await new Repacker(batcher, freeBytes).repack(archive, onProgress);
    batcher.send();
    return warnings;
  }),
};

export type UnpackApi = typeof api;
serveWorker(api);
