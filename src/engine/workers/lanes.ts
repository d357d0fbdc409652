/** Maps items over up to `count` workers, each lent once by `lend`. A worker takes the next item as it comes free. */
export async function mapInLanes<Worker, Item, Result>(
  items: Item[],
  count: number,
  lend: (takeShare: (worker: Worker) => Promise<unknown>) => Promise<unknown>,
  work: (worker: Worker, item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const waiting = items.entries();
  async function takeShare(worker: Worker) {
    for (const [at, item] of waiting) results[at] = await work(worker, item);
  }
  await Promise.all(items.slice(0, count).map(() => lend(takeShare)));
  return results;
}
