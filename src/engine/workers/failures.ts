import { transferHandlers } from 'comlink';
import { Failure, type Problem, problemOf } from '../../core/problems';

/** Comlink keeps only an error's message. This makes a `Failure` keep its code from one thread to another. */
export function carryFailures(): void {
  const standard = transferHandlers.get('throw');
  if (!standard) throw new Error('Comlink no longer has a handler for thrown values.');
  transferHandlers.set('throw', {
    ...standard,
    serialize: (thrown) => [problemOf((thrown as { value: unknown }).value), []],
    deserialize(problem) {
      throw Failure.from(problem as Problem);
    },
  });
}
