import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Long enough for a sheet to rise and a new size to be laid out. */
const SETTLE_MS = 400;

async function savePictures(page: Page, stem: string) {
  const usual = page.viewportSize();
  const views = [
    ['dark', { width: 320, height: 568 }],
    ['light', usual],
  ] as const;
  for (const [colorScheme, size] of views) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${stem}-${colorScheme}.png` });
  }
}

/** Checks what is on screen with axe. With SCREENSHOTS=folder it also saves pictures: light, and dark on a small phone. */
export async function look(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await savePictures(page, `${process.env.SCREENSHOTS}/${name}`);
  // Legacy mode stays in this page. The other opens a second one, and visits the engine's frame.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 160)}`)),
    )
    .toEqual([]);
}
