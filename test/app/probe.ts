import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPhone } from '../../dev/convert/phone';
import { buildEngine } from '../../scripts/engine-bundle';
import { openCapabilities } from '../../src/core/capabilities/capabilities';
import { openDatabase } from '../../src/core/storage/database';

/** Runs the whole probe through the phone link, and gives the rows that it stored. */
export async function runProbe(setting = {}) {
  const outputFolder = mkdtempSync(join(tmpdir(), 'converter-probe-'));
  const { device, engine, close } = await openPhone({ outputFolder, ...setting });
  try {
    const db = await openDatabase(device.database);
    await (
      await openCapabilities({ db, engine, build: '', now: device.now, whenIdle: async () => true })
    ).measure();
    return await db.selectFrom('capabilities').selectAll().execute();
  } finally {
    await close();
    rmSync(outputFolder, { recursive: true });
  }
}

/** What the probe finds in this Chromium, run once a build of the engine instead of once a screen test. */
export async function probeOnce(): ReturnType<typeof runProbe> {
  const { folder, page } = await buildEngine();
  const path = join(folder, 'probe.json');
  const last = existsSync(path) && JSON.parse(readFileSync(path, 'utf8'));
  const rows = last.page === page ? last.rows : await runProbe();
  writeFileSync(path, JSON.stringify({ page, rows }));
  return rows;
}
