import { type Deferred, deferred } from '../../core/deferred';
import { Failure } from '../../core/problems';
import { loadBytes } from '../io/xhr';
import type { Host } from './host';

/** The engine's own files. The host provides each when it is needed. */
export function createShippedFiles(host: Host) {
  const awaited = new Map<string, Deferred<string | null>>();
  const loading = new Map<string, Promise<Uint8Array<ArrayBuffer>>>();
  const compiled = new Map<string, Promise<WebAssembly.Module>>();

  async function ask(name: string) {
    const answer = deferred<string | null>();
    awaited.set(name, answer);
    host.post({ type: 'need', name });
    const url = await answer.promise;
    const bytes = url === null ? null : await loadBytes(url);
    if (!bytes) throw new Failure('engine-stopped');
    return bytes;
  }

  /** Workers that start together share one load. */
  function load(name: string) {
    const bytes = loading.get(name) ?? ask(name).finally(() => loading.delete(name));
    loading.set(name, bytes);
    return bytes;
  }

  return {
    provide: (name: string, url: string | null) => awaited.get(name)?.resolve(url),
    loadFile: async (name: string) => new Blob([await load(name)]),
    loadWasm: (name: string) => {
      const module = compiled.get(name) ?? load(name).then((bytes) => WebAssembly.compile(bytes));
      compiled.set(name, module);
      module.catch(() => compiled.delete(name));
      return module;
    },
  };
}
