let cell: Int32Array | undefined;

/** Blocks a worker between two polls. */
export function pauseSync(ms: number): void {
  try {
    // A WebView has no SharedArrayBuffer, but a worker may still wait on shared WebAssembly memory of its own.
    cell ??= new Int32Array(new WebAssembly.Memory({ initial: 1, maximum: 1, shared: true }).buffer);
    Atomics.wait(cell, 0, 0, ms);
  } catch {
    for (const end = performance.now() + ms; performance.now() < end;);
  }
}
