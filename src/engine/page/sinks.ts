import pLimit from 'p-limit';
import type { PageServices, Sink, SinkConsumer } from '../io/services';

const consumers = new Map<Sink, SinkConsumer>();
let lastSink = 0;

/** Opens a sink that lasts until its call ends. A consumer that throws ends the call, with that error. */
export function openSink(consumer: SinkConsumer, call: AbortController): Sink {
  const sink = ++lastSink as Sink;
  const inOrder = pLimit(1);
  const consume: SinkConsumer = (bytes, position) =>
    call.signal.aborted ? undefined : consumer(bytes, position);
  consumers.set(sink, (bytes, position) =>
    inOrder(consume, bytes, position).catch((error: unknown) => call.abort(error)),
  );
  call.signal.addEventListener('abort', () => consumers.delete(sink));
  return sink;
}

export const writeToSink: PageServices['write'] = async (sink, position, bytes, gate) => {
  await consumers.get(sink)?.(bytes, position);
  if (gate) URL.revokeObjectURL(gate);
};
