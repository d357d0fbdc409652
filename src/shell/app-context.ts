import { createContext, useContext } from 'react';
import type { App } from '../core/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs AppProvider above it');
  return app;
}
