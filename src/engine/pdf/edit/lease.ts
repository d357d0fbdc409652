import type { Remote } from 'comlink';
import type { LeaseOptions, Task } from '../../domain';
import { workerOf } from '../../workers/pool';
import type { EditorApi } from './editor.worker';
import script from './editor.worker.ts?worker';

export type RemoteEditor = Remote<EditorApi>;

export const withEditor = <T>(
  task: Task,
  work: (editor: RemoteEditor) => Promise<T>,
  options?: LeaseOptions,
): Promise<T> => task.withWorker(workerOf<EditorApi>(script), work, options);
