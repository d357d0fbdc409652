import { expect, type Page } from '@playwright/test';

/** Beside the usual phone, each spec runs on one of these, so that all three are checked in no more time. */
export const SMALL_DARK_PHONE = { viewport: { width: 320, height: 568 }, colorScheme: 'dark' } as const;
export const TABLET = { viewport: { width: 820, height: 1180 } };

/** Runs in the page. */
async function findFlaws(): Promise<string[]> {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));

  const controls = document.querySelectorAll(
    '#root :is(button, input, [role=radio], [role=switch], [role=tab])',
  );
  const tooSmall = [...controls].filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return width > 0 && Math.round(Math.min(width, height)) < 44;
  });
  return [
    ...serious,
    ...tooSmall.map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
  ];
}

/** Checks what is on screen with axe, and that a thumb can hit it. With SCREENSHOTS=folder it also saves a picture. */
export async function look(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  if (await page.evaluate(() => !window.axe))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  expect.soft(await page.evaluate(findFlaws), name).toEqual([]);
}
