import { createContext, useContext } from 'react';
import type { ShareHost } from '../../core/share/compact-app';

export const ShareContext = createContext<ShareHost | null>(null);

export function useShareHost(): ShareHost {
  const host = useContext(ShareContext);
  if (!host) throw new Error('useShareHost needs ShareRoot above it');
  return host;
}
