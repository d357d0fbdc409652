import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { App } from '../core/app';
import { useApp } from './app-context';
import { AppProvider } from './AppProvider';
import { Navigation } from './Navigation';

export function Root({ app }: { app: Promise<App> }) {
  return (
    <AppProvider app={app}>
      <StatusBar style="auto" />
      <Navigation />
      <LaunchWork />
    </AppProvider>
  );
}

/** What each launch does behind the first screen. */
function LaunchWork() {
  const { capabilities, entitlement } = useApp();
  useEffect(() => {
    // Either can fail only in storing what it found, and then runs again at the next launch.
    void Promise.allSettled([capabilities.measure(), entitlement.refresh()]);
  }, [capabilities, entitlement]);
  return null;
}
