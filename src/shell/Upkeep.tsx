import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useApp } from './app-context';

function watchAppState(changed: () => void) {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

/** What the app does behind its screens. Each step can fail only in storing what it found, and runs again later. */
export function Upkeep() {
  const { capabilities, entitlement, usage, ads } = useApp();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useEffect(() => void capabilities.measure().catch(() => undefined), [capabilities]);

  useEffect(() => {
    if (!inFront) return ads.hold();
    // Refunds and approvals happen outside the app, and so does a change of time zone.
    void Promise.allSettled([entitlement.refresh(), usage.reload()]);
  }, [inFront, entitlement, usage, ads]);

  return null;
}
