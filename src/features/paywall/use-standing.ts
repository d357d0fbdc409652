import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Standing } from '../../core/plan/free-limits';
import { useApp } from '../../shell/app-context';

/** Nothing announces midnight or a change of time zone, so the clock is looked at this often. */
const CLOCK_CHECK_MS = 15_000;

export const useIsPro = (): boolean => useStore(useApp().entitlement.state, ({ pro }) => pro);

/** Follows one value that is worked out from how the user stands against the free limits. */
export function useStanding<T extends string | number | boolean>(select: (standing: Standing) => T): T {
  const { runner, usage, entitlement } = useApp();
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [runner.jobs, usage.state, entitlement.state].map((store) => store.subscribe(changed));
      const clock = setInterval(changed, CLOCK_CHECK_MS);
      const foreground = AppState.addEventListener('change', changed);
      return () => {
        stops.forEach((stop) => stop());
        clearInterval(clock);
        foreground.remove();
      };
    },
    [runner, usage, entitlement],
  );
  return useSyncExternalStore(subscribe, () => select(runner.standing()));
}
