import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDay, watchDay } from '../core/plan/day';
import { useApp } from './app-context';

/** The local day. The component draws again at midnight. */
export function useToday(): string {
  const { now } = useApp().device;
  const subscribe = useCallback(
    (changed: () => void) => {
      const stop = watchDay(now, changed);
      // Timers stand still while the app is in the background.
      const foreground = AppState.addEventListener('change', changed);
      return () => {
        stop();
        foreground.remove();
      };
    },
    [now],
  );
  return useSyncExternalStore(subscribe, () => localDay(now()));
}
