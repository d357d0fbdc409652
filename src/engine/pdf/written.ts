import type { Task } from '../domain';
import type { Parts } from '../io/bytes';
import { blobSource, type ReadableSource } from '../io/reader';
import type { Sink } from '../io/services';

/** What `write` appends to a sink, as a source that another worker can read. */
export async function written(task: Task, write: (sink: Sink) => Promise<unknown>): Promise<ReadableSource> {
  const parts: Parts = [];
  await write(task.pipe((bytes) => void parts.push(bytes)));
  return blobSource(new Blob(parts));
}
