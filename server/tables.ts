import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import * as v from 'valibot';
import { type RateTable, RateTableSchema, withFallback } from '../src/core/currency/rate-table';
import { DAY_MS } from '../src/core/time';
import { SOURCE_NAMES } from './sources';

const TablesSchema = v.record(v.picklist(SOURCE_NAMES), RateTableSchema);

/** The last good table of each source. */
export type Tables = v.InferOutput<typeof TablesSchema>;

/** The ECB publishes on working days only. Its longest pause is five days, at Easter or Christmas. */
const LONGEST_ECB_PAUSE_MS = 5 * DAY_MS;

/** The ECB's rates, and the other source's for the rest. When the ECB has fallen silent, the other goes first. */
export function merged({ ecb, exchangeApi }: Tables): RateTable | undefined {
  if (!ecb || !exchangeApi) return ecb ?? exchangeApi;
  const silent = Date.parse(exchangeApi.date) - Date.parse(ecb.date) > LONGEST_ECB_PAUSE_MS;
  return silent ? withFallback(exchangeApi, ecb) : withFallback(ecb, exchangeApi);
}

export async function readTables(path: string): Promise<Tables> {
  return existsSync(path) ? v.parse(TablesSchema, JSON.parse(await readFile(path, 'utf8'))) : {};
}

/** Renames a finished file into place, so that a crash cannot leave half of one. */
export async function writeTables(path: string, tables: Tables): Promise<void> {
  const draft = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, JSON.stringify(tables), { flush: true });
  await rename(draft, path);
}
