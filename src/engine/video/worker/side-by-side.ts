/** Several seconds of packets, which is a whole stretch of most videos. */
const MOST_AHEAD = 300;

/** Runs a generator from now on, without waiting to be asked. */
function runningAhead<T>(items: AsyncGenerator<T>) {
  const source: UnderlyingDefaultSource<T> = {
    async pull(controller) {
      const next = await items.next();
      if (next.done) controller.close();
      else controller.enqueue(next.value);
    },
    cancel: async () => void (await items.return(undefined)),
  };
  return new ReadableStream(source, { highWaterMark: MOST_AHEAD }).getReader();
}

/** What `make` gives for each part, in order, with up to `count` parts under way at once. */
export async function* sideBySide<Part, T>(
  parts: Iterable<Part> | AsyncIterable<Part>,
  count: number,
  make: (part: Part) => AsyncGenerator<T>,
): AsyncGenerator<T> {
  const underWay: ReadableStreamDefaultReader<T>[] = [];
  async function* finishAllBut(left: number) {
    for (let [oldest] = underWay; oldest && underWay.length > left; [oldest] = underWay) {
      const next = await oldest.read();
      if (next.done) underWay.shift();
      else yield next.value;
    }
  }

  try {
    for await (const part of parts) {
      underWay.push(runningAhead(make(part)));
      yield* finishAllBut(count - 1);
    }
    yield* finishAllBut(0);
  } finally {
    await Promise.allSettled(underWay.map((reader) => reader.cancel()));
  }
}
