import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../src/core/observable';

export function watchBrowserOnline(): Observable<boolean> {
  const online = createStore(() => navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, () => online.setState(navigator.onLine));
  return online;
}
