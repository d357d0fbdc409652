import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildEngine, type EngineBundle } from '../../scripts/engine-bundle';
import type { JobDevice } from '../../src/core/device';
import { openWorkshop } from '../../src/core/jobs/workshop';
import { createPhoneLink, type EngineView } from '../../src/core/link/phone-link';
import { PHONE_PATHS } from '../../src/core/link/protocol';
import { openDatabase } from '../../src/core/storage/database';
import { openChromiumView } from './chromium-view';
import { createNodeEngineFolder } from './node-engine-folder';
import { createNodeFiles } from './node-files';
import { openNodeSqlite } from './node-sqlite';

/** Starts a desktop browser that plays the phone's WebView. `scratch` is a folder for its own files. */
export type OpenView = (
  pageUrl: string,
  scratch: string,
) => EngineView & { pid: number | undefined; close: () => Promise<void> };

interface PhoneSetting extends Pick<JobDevice, 'compressor'> {
  outputFolder: string;
  openView?: OpenView;
  bundle?: EngineBundle;
}

/** A phone's parts on a desktop: the phone's own link code, over `node:fs`, to the engine page on `file://`. */
export async function openPhoneDevice({
  outputFolder,
  openView = openChromiumView,
  bundle,
  compressor,
}: PhoneSetting) {
  const engineBundle = bundle ?? (await buildEngine());
  await mkdir(outputFolder, { recursive: true });
  const scratch = await mkdtemp(join(tmpdir(), 'converter-'));
  const engineFolder = join(scratch, 'engine');
  const view = openView(pathToFileURL(join(engineFolder, PHONE_PATHS.page)).href, scratch);
  const device: JobDevice = {
    now: () => new Date(),
    files: createNodeFiles(outputFolder, join(outputFolder, `.${basename(scratch)}`)),
    database: openNodeSqlite(),
    engineLink: createPhoneLink(createNodeEngineFolder(engineFolder, engineBundle), view),
    compressor,
  };
  return {
    device,
    engineFolder,
    browserPid: view.pid,
    close: async () => {
      await view.close();
      await device.files.clearTemporary();
      await rm(scratch, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

/** The app's job path on that device, for a Pro user. */
export async function openPhone(setting: PhoneSetting) {
  const phone = await openPhoneDevice(setting);
  const db = await openDatabase(phone.device.database);
  return { ...phone, ...(await openWorkshop(phone.device, { db, owner: 'terminal', isPro: () => true })) };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
