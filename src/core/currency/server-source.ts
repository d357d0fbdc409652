import * as v from 'valibot';
import type { RateSource } from '../device/rates';
import { inTime } from '../time';
import { RateTableSchema } from './rate-table';

const TIMEOUT_MS = 8000;

/** The app's own rate server. A build without its address asks no one. */
export function createServerSource(url: string | undefined): RateSource {
  async function download(signal: AbortSignal) {
    if (!url) throw new Error('This build has no rate server.');
    const response = await fetch(url, { signal, credentials: 'omit' });
    if (!response.ok) throw new Error(`The rate server answered ${response.status}.`);
    return v.parse(RateTableSchema, await response.json());
  }
  return { fetchTable: () => inTime(TIMEOUT_MS, download) };
}
