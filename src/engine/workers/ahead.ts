/** Maps in order, with up to `count` items under way at once, so that memory stays flat however many there are. */
export async function* mapAhead<T, R>(
  items: Iterable<T> | AsyncIterable<T>,
  count: number,
  map: (item: T) => Promise<R>,
): AsyncGenerator<R> {
  const underWay: Promise<R>[] = [];
  for await (const item of items) {
    const result = map(item);
    // It is awaited in its turn, unless an earlier one fails first.
    result.catch(() => undefined);
    underWay.push(result);
    yield* underWay.splice(0, underWay.length - count + 1);
  }
  yield* underWay;
}
