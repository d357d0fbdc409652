import * as v from 'valibot';
import type { RateSource } from '../device/rates';
import { RateTableSchema } from './rate-table';

const TIMEOUT_MS = 8000;

/** The app's own rate server. A build without its address asks no one. */
export function createServerSource(url: string | undefined): RateSource {
  return {
    async fetchTable() {
      if (!url) throw new Error('This build has no rate server.');
      // React Native has no AbortSignal.timeout.
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(url, { signal: request.signal, credentials: 'omit' });
        if (!response.ok) throw new Error(`The rate server answered ${response.status}.`);
        return v.parse(RateTableSchema, await response.json());
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
