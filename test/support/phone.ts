import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { convertFiles } from '../../dev/convert/convert-files';
import { openPhone, type Phone } from '../../dev/convert/phone';

/** A folder that is removed after the file's tests. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'converter-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Every file under a folder, hidden and temporary ones too. */
export function filesUnder(folder: string) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

/** One real engine for the file's tests, through the phone link in Chromium. */
export function testPhone(setting: () => object | Promise<object> = () => ({})) {
  const folder = scratchFolder();
  const outputFolder = join(folder, 'out');
  let phone: Phone;
  beforeAll(async () => {
    phone = await openPhone({ outputFolder, ...(await setting()) });
  });
  afterAll(() => phone.close());

  return {
    folder,
    outputFolder,
    get phone() {
      return phone;
    },
    /** Writes an input file and gives its path. */
    write(name: string, content: Uint8Array | string) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    convertAll: (paths: string[], target: string, options = {}) =>
      convertFiles(phone, paths, target, options),
    convert: async (paths: string | string[], target: string, options = {}) =>
      (await convertFiles(phone, [paths].flat(), target, options))[0],
  };
}
