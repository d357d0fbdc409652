import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openChromiumView } from '../../dev/convert/chromium-view';
import { scratchFolder, testPhone } from '../support/phone';
import { buildCopyEngine, copyable } from './copying';

const bundleFolder = scratchFolder();
/** The scripts that a paused Android holds back, or `null` while the app is in front. */
let held: (() => void)[] | null = [];
const link = testPhone(async () => ({
  bundle: await buildCopyEngine(bundleFolder),
  openView(pageUrl, scratch) {
    const view = openChromiumView(pageUrl, scratch);
    return { ...view, run: (script) => (held ? held.push(() => view.run(script)) : view.run(script)) };
  },
}));

test('a job runs while no script reaches the page, and late scripts repeat nothing', async () => {
  const bytes = copyable(13_000_000);
  const path = link.write('blocking "); close(); \u2028 \\.png', bytes);
  expect(readFileSync((await link.convert(path, 'png')).outputs[0]).equals(bytes)).toBe(true);

  for (const run of held) run();
  held = null;
  expect(readFileSync((await link.convert(path, 'png')).outputs[0]).equals(bytes)).toBe(true);
});
