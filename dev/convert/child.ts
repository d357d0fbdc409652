import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Ends a program when this process exits, and returns the way to end it sooner. */
export function own(child: ChildProcess): () => Promise<void> {
  const kill = () => void child.kill();
  const ended = once(child, 'exit').finally(() => process.off('exit', kill));
  process.once('exit', kill);
  return async () => {
    kill();
    await ended;
  };
}
