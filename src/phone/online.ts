import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../core/observable';

export function watchPhoneOnline(): Observable<boolean> {
  // Left to itself, NetInfo polls a Google host. Without that, only `isConnected` means anything.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return online;
}
