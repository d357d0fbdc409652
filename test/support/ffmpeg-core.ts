import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { largeStackFor } from '../../src/engine/ffmpeg/stack';

const load = createRequire(__filename);
let compiled: WebAssembly.Module;

/** FFmpeg in Node, with none of the engine around it. An instance is good for one run. */
export async function plainCore() {
  Object.assign(globalThis, { self: { location: { href: '' } } });
  compiled ??= new WebAssembly.Module(readFileSync(load.resolve('@ffmpeg/core/wasm')));
  const core = await load('@ffmpeg/core')({
    instantiateWasm: (imports, done) => WebAssembly.instantiate(compiled, imports).then(done),
  });
  largeStackFor(core)();
  return core;
}
