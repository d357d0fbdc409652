import { acceptTable, withFallback } from '../src/core/currency/rate-table';
import type { Config } from './config';
import { askSource, SOURCE_NAMES, type SourceName } from './sources';
import { merged, readTables, type Tables, writeTables } from './tables';

type Step = SourceName | 'storage';

/** Holds the last good table of each source, in memory and on disk. */
export async function openKeeper(config: Config, log: (message: string) => void) {
  let tables: Tables = {};
  const failing = new Set<Step>();

  async function attempt(step: Step, work: () => Promise<unknown>) {
    try {
      await work();
      failing.delete(step);
    } catch (error) {
      failing.add(step);
      log(`${step} failed: ${error instanceof Error ? error.message : String(error)}`);
    }
  }

  async function take(name: SourceName) {
    const table = acceptTable(await askSource(name, config), tables[name], new Date());
    // A currency that the ECB drops passes to the other source. One that the other drops keeps its last rate.
    tables[name] = name === 'ecb' ? table : withFallback(table, tables[name]);
  }

  await attempt('storage', async () => (tables = await readTables(config.RATES_FILE)));

  return {
    table: () => merged(tables),
    health: () => ({
      dates: Object.fromEntries(SOURCE_NAMES.map((name) => [name, tables[name]?.date ?? null])),
      failing: [...failing].sort(),
    }),
    /** Asks both sources, and says whether all went well. */
    async refresh() {
      await Promise.all(SOURCE_NAMES.map((name) => attempt(name, () => take(name))));
      await attempt('storage', () => writeTables(config.RATES_FILE, tables));
      return failing.size === 0;
    },
  };
}

export type Keeper = Awaited<ReturnType<typeof openKeeper>>;
