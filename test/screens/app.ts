import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import type { TestSetting } from '../app/setting';

export { expect };

/** A path under test/fixtures. */
export const fixture = (path: string) => resolve(__dirname, '../fixtures', path);

type Picked = string | { name: string; mimeType: string; buffer: Buffer };

export function driveApp(page: Page, url = process.env.APP_URL) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  return {
    button,
    /** Launches the app. Called again, it relaunches on the same storage. */
    async open(setting: TestSetting = {}, path = '/') {
      // A change shows before it is stored, and a test is quicker than any person. Queries run in order.
      await page.evaluate(() => window.app?.history.list({ filter: 'all', limit: 1 }));
      await page.addInitScript((given) => (window.testSetting = given), setting);
      await page.goto(url + path);
      await page.waitForFunction(() => window.app);
    },
    /** Answers the file picker that a button opens. */
    async pick(files: Picked | Picked[], opener = button('Pick file')) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
      await chooser.setFiles(files);
    },
    /** Converts what is on the Bench, and waits for that many items to be done. */
    async convert(items: number) {
      await button('Convert').click();
      await expect(page.getByText(`${items} of ${items} done`)).toBeVisible();
    },
    /** Sends the app to the background and brings it back. */
    async leaveAndReturn() {
      for (const state of ['hidden', 'visible']) {
        await page.evaluate((value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }, state);
      }
    },
    /** Presses a button that hands a result out, and gives the file. */
    async download(opener = button('Share').first()) {
      const [download] = await Promise.all([page.waitForEvent('download'), opener.click()]);
      return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },
    appFolder: async (): Promise<string[]> =>
      (await page.evaluate(() => window.app.device.files.outputNames())).sort(),
  };
}

/** Every screen test also proves that nothing threw and that no request left the app's own address. */
export const test = base.extend<{ app: ReturnType<typeof driveApp> }>({
  app: async ({ page }, run) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    page.context().on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(process.env.APP_URL))
        faults.push(request.url());
    });
    await run(driveApp(page));
    expect(faults).toEqual([]);
  },
});
