import firstTable from '../../src/core/currency/first-table.json';
import type { RateSource } from '../../src/core/device/rates';

/** Answers with the bundled table, and asks no server. */
export const standInRateSource: RateSource = { fetchTable: () => Promise.resolve(firstTable) };
