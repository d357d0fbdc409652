import type { Output } from 'mediabunny';

/** One track on its way into an output. Each step adds a packet, and gives the time at which that ends. */
export interface Lane {
  addTo(output: Output): void;
  steps: AsyncGenerator<number, void>;
}

/** Always advances the lane that is furthest behind, since the muxer holds in memory whatever runs ahead. */
export async function* inStep(lanes: Lane[]): AsyncGenerator<number> {
  const running = lanes.map(({ steps }) => ({ steps, time: -Infinity }));
  try {
    for (let [behind] = running; behind; [behind] = running.sort((a, b) => a.time - b.time || 0)) {
      const step = await behind.steps.next();
      if (step.done) running.shift();
      else yield (behind.time = step.value);
    }
  } finally {
    await Promise.all(running.map(({ steps }) => steps.return()));
  }
}
