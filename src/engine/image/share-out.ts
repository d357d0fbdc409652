/** With fewer, a worker that took two at once could leave another without any. */
const FEW_ITEMS_EACH = 4;

/** Maps items over up to `count` workers, each lent once by `lend`. A worker takes the next item as it comes free. */
export async function shareOut<Worker, Item, Result>(
  items: Item[],
  count: number,
  lend: (takeShare: (worker: Worker) => Promise<unknown>) => Promise<unknown>,
  work: (worker: Worker, item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const waiting = items.entries();
  async function takeItems(worker: Worker) {
    for (const [i, item] of waiting) results[i] = await work(worker, item);
  }
  // With a second item asked for, a worker never waits for the page.
  const atOnce = items.length > FEW_ITEMS_EACH * count ? 2 : 1;
  await times(Math.min(count, items.length), () => lend((worker) => times(atOnce, () => takeItems(worker))));
  return results;
}

const times = (length: number, start: () => Promise<unknown>) => Promise.all(Array.from({ length }, start));
