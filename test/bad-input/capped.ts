import { expect } from 'vitest';
import { watchMemory } from '../../benchmarks/harness/memory';

/** Room to start a codec on a busy machine, and far less than the work past any limit would take. */
const CAP = { bytes: 250e6, ms: 30_000 };

/** The same phone, where a conversion fails its test by passing the cap. Only Linux tells the memory. */
export function capped({ convert, ...phone }) {
  async function convertCapped(...given) {
    const withMemory = process.platform === 'linux' ? watchMemory() : async (work) => [await work(), 0];
    const start = performance.now();
    const [report, addedBytes] = await withMemory(() => convert(...given));
    expect(addedBytes).toBeLessThan(CAP.bytes);
    expect(performance.now() - start).toBeLessThan(CAP.ms);
    return report;
  }
  return { ...phone, convert: convertCapped };
}
