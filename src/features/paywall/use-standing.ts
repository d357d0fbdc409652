import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Standing } from '../../core/plan/free-limits';
import { useApp } from '../../shell/app-context';
import { useToday } from '../../shell/use-today';

export const useIsPro = (): boolean => useStore(useApp().entitlement.state, ({ pro }) => pro);

/** Follows one value that is worked out from how the user stands against the free limits. */
export function useStanding<T extends string | number | boolean>(select: (standing: Standing) => T): T {
  const { runner, usage, entitlement } = useApp();
  useToday();
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [runner.jobs, usage.state, entitlement.state].map((store) => store.subscribe(changed));
      return () => stops.forEach((stop) => stop());
    },
    [runner, usage, entitlement],
  );
  return useSyncExternalStore(subscribe, () => select(runner.standing()));
}
