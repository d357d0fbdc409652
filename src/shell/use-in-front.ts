import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(changed: () => void) {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

export const useInFront = (): boolean =>
  useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
