import { page } from './services';

/** A file that was imported with `?file`. */
export const loadFile = (name: string): Promise<Blob> => page.loadFile(name);

export async function loadFileBytes(name: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await loadFile(name)).arrayBuffer());
}

/** The page compiles each module once, and all workers share it. */
export const loadWasm = (name: string): Promise<WebAssembly.Module> => page.loadWasm(name);

/** Runs a classic script in this worker. For libraries whose licence wants them shipped as separate files. */
export async function loadScript(name: string): Promise<void> {
  const url = await scriptUrl(name);
  importScripts(url);
  URL.revokeObjectURL(url);
}

export async function scriptUrl(name: string): Promise<string> {
  return URL.createObjectURL(new Blob([await loadFile(name)], { type: 'text/javascript' }));
}
