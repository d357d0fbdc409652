import pLimit from 'p-limit';
import type { PageServices, Piece, Sink } from '../io/services';

export type PieceConsumer = (piece: Piece, position: number) => void | Promise<void>;

const consumers = new Map<Sink, PieceConsumer>();
let lastSink = 0;

/** Opens a sink that lasts until its call ends. A consumer that throws ends the call, with that error. */
export function openSink(consumer: PieceConsumer, call: AbortController, onActivity: () => void): Sink {
  const sink = ++lastSink as Sink;
  const inOrder = pLimit(1);
  const consume: PieceConsumer = (piece, position) => {
    onActivity();
    return call.signal.aborted ? undefined : consumer(piece, position);
  };
  consumers.set(sink, (piece, position) =>
    inOrder(consume, piece, position).catch((error: unknown) => call.abort(error)),
  );
  call.signal.addEventListener('abort', () => consumers.delete(sink));
  return sink;
}

export const writeToSink: PageServices['write'] = async (sink, position, piece, gate) => {
  await consumers.get(sink)?.(piece, position);
  if (gate) URL.revokeObjectURL(gate);
};
