import type { RateTable } from '../currency/rate-table';

/** Where the day's exchange rates come from: the app's only use of the network. */
export interface RateSource {
  /** Rejects when there is no good table to be had. */
  fetchTable(): Promise<RateTable>;
}
