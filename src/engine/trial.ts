import type { ConvertTask, Task } from './domain';
import type { Sink } from './io/services';

const ignore = () => undefined;

/** Lets a probe run a real conversion. No one hears of its progress or warnings, and without `output` it is thrown away. */
export const trialTask = (task: Task, output?: Sink): ConvertTask => ({
  ...task,
  freeBytes: Infinity,
  createOutput: () => output ?? task.pipe(ignore),
  progress: ignore,
  warn: ignore,
});
