import { loadScript, loadWasm } from './shipped';

type Done = (instance: WebAssembly.Instance, module: WebAssembly.Module) => void;

const loaded = new Map<string, Promise<[WebAssembly.Module, unknown]>>();

/**
 * The setting with which an Emscripten program takes its WebAssembly from the page. `script` is its glue, where that
 * ships as a file of its own: the global that it defines exists only once this has resolved. A worker loads both once.
 */
export async function settingFor(wasm: string, script?: string) {
  const loading = loaded.get(wasm) ?? Promise.all([loadWasm(wasm), script && loadScript(script)]);
  loaded.set(wasm, loading);
  const [module] = await loading;
  return {
    instantiateWasm(imports: WebAssembly.Imports, done: Done) {
      void WebAssembly.instantiate(module, imports).then((instance) => done(instance, module));
      return {};
    },
  };
}
