import { pcmInWav, pcmOf, wavOf } from '../audio/sounds';
import { expect, fixture, test } from './app';
import { look, SMALL_DARK_PHONE } from './look';

test.use(SMALL_DARK_PHONE);

const RATE = 22050;
const swelling = (at: number) => 0.8 * Math.sin(at / 9) * Math.sin(at / 9000) * Math.sin(at / 70000);
const MEMO = { seconds: 10, rate: RATE, channels: 1, signal: swelling };

test('a recording is trimmed by handle, typing and steps, with only the values that its target takes', async ({
  app,
  page,
}) => {
  const field = (name: string) => page.getByRole('textbox', { name });
  const choice = (name: string) => page.getByRole('radio', { name, exact: true });
  await app.open();
  await app.pick({ name: 'Memo.wav', mimeType: '', buffer: wavOf(MEMO) });
  await expect(page.getByText('WAV audio')).toBeVisible();
  await expect(choice('MP3')).toBeChecked();
  await expect(page.getByTestId('waveform')).toHaveAttribute('d', /v48/);

  await choice('Opus').click();
  await expect(app.button(/^Sample rate/)).toBeHidden();
  await app.button(/^Bitrate/).click();
  await choice('192 kbps').click();
  await choice('MP3').click();
  await app.button('Bitrate 160 kbps').click();
  await expect(choice('192 kbps')).toBeHidden();
  await choice('160 kbps').scrollIntoViewIfNeeded();
  await look(page, 'audio-bitrate');
  await choice('WAV').click();
  await expect(app.button(/^Bitrate/)).toBeHidden();

  const [start, end] = ['Start handle', 'End handle'].map((name) => page.getByRole('slider', { name }));
  await start.hover();
  const [from, to] = [await start.boundingBox(), await end.boundingBox()];
  await page.mouse.down();
  await page.mouse.move(from.x + from.width / 2 + (to.x - from.x) / 4, from.y, { steps: 4 });
  await page.mouse.up();
  await expect(field('Start')).toHaveValue(/^0:02\.[5-7]$/);

  await field('End').fill('soon');
  await expect(page.getByText('Type a time such as 1:30 or 90.5.', { exact: true })).toBeVisible();
  await field('End').fill('1');
  await expect(page.getByText('The trim must end after it starts.', { exact: true })).toBeVisible();
  await expect(app.button('Convert')).toBeDisabled();

  await field('Start').fill('2');
  await field('End').fill('0:07,4');
  await app.button('Increase End').click();
  await expect(page.getByText('Keeps 0:05.5 of 0:10')).toBeVisible();
  await look(page, 'audio-trim');

  await app.convert(1);
  const { bytes } = await app.download();
  expect(pcmInWav(bytes).equals(pcmOf(MEMO).subarray(2 * 2 * RATE, 2 * 7.5 * RATE))).toBe(true);

  await app.button(/^Memo\.wav \d/).click();
  await app.button('Play').click();
  await expect(app.button('Stop')).toBeVisible();
  await look(page, 'audio-result');
});

test('a format that the player cannot open is played through the engine, to the end of the trim', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener(
        'timeupdate',
        () => (window.heardSec = Math.max(window.heardSec ?? 0, this.currentTime)),
        true,
      );
      return play.call(this);
    };
  });
  await app.open();
  await app.pick(fixture('audio/pause-wide.amr'));
  await page.getByRole('textbox', { name: 'Start' }).fill('2');
  await app.button('Play').click();
  await expect(page.getByTestId('playhead')).toBeVisible();
  await expect(app.button('Play')).toBeVisible();
  expect(await page.evaluate(() => window.heardSec)).toBeCloseTo(1, 0);

  await app.button('Keep the whole length').click();
  await app.button('Play the last seconds').click();
  await app.button('Stop').click();
  await expect(page.getByTestId('playhead')).toBeHidden();
});
