import type { Task } from '../domain';

/** Reserves room for as many pages at once as the cores and the memory allow, and resolves to how many that is. */
export async function reserveLanes(task: Task, pages: number, bytesALane: number): Promise<number> {
  const lanes = Math.min(task.cores, pages, Math.floor(task.memory / bytesALane) || 1);
  await task.reserve(lanes * bytesALane);
  return lanes;
}
