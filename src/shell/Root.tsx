import { StatusBar } from 'expo-status-bar';
import type { App } from '../core/app';
import { AppProvider } from './AppProvider';
import { Navigation } from './Navigation';
import { Upkeep } from './Upkeep';

export function Root({ app }: { app: Promise<App> }) {
  return (
    <AppProvider app={app}>
      <StatusBar style="auto" />
      <Navigation />
      <Upkeep />
    </AppProvider>
  );
}
