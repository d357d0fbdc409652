import type { StoreApi } from 'zustand/vanilla';

/** State that lives outside React. A screen follows it with zustand's `useStore`. */
export type Observable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Resolves to what `find` gives, as soon as the state lets it give anything. Once aborted, it never does. */
export function until<T, Found>(
  observable: Observable<T>,
  find: (state: T) => Found | false | undefined,
  signal?: AbortSignal,
): Promise<Found> {
  return new Promise((resolve) => {
    const stop = observable.subscribe(look);
    signal?.addEventListener('abort', stop);
    look();
    function look() {
      const found = find(observable.getState());
      if (!found) return;
      stop();
      resolve(found);
    }
  });
}
