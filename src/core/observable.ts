import type { StoreApi } from 'zustand/vanilla';

/** State that lives outside React. A screen follows it with zustand's `useStore`. */
export type Observable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;
