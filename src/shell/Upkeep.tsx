import { useEffect } from 'react';
import { useApp } from './app-context';
import { useInFront } from './use-in-front';

/** What the app does behind its screens. Each step can fail only in storing what it found, and runs again later. */
export function Upkeep() {
  const { capabilities, entitlement, usage, ads } = useApp();
  const inFront = useInFront();

  useEffect(() => void capabilities.measure().catch(() => undefined), [capabilities]);

  useEffect(() => {
    if (!inFront) return ads.hold();
    // Refunds and approvals happen outside the app, and so does a change of time zone.
    void Promise.allSettled([entitlement.refresh(), usage.reload()]);
  }, [inFront, entitlement, usage, ads]);

  return null;
}
