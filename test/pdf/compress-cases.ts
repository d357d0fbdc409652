import { readFileSync, statSync } from 'node:fs';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { asRead, picturesIn } from './documents';
import { filesOn, THREE_PAGES } from './files';

export function compressCases(app) {
  const { saved, album } = filesOn(app);

  test('pictures shrink to the size at which they are shown, and text stays text', async () => {
    const [output] = (await app.convert(await album(), 'pdf', { compressPreset: 'medium' })).outputs;
    const pictures = await picturesIn(output);
    expect(pictures.map(({ width }) => width)).toEqual([300, 300]);
    expect((await sharp(pictures[0].data).stats()).channels[1].mean).toBeCloseTo(90, -1);
    expect((await asRead(output)).texts).toEqual(['Holiday', 'Holiday']);
  });

  test('a photo shrinks as its page shows it: unturned, inverted if the PDF says so, and as if on A4', async () => {
    const noise = { type: 'gaussian', mean: 60, sigma: 10 } as const;
    const photo = await sharp({
      create: { width: 1200, height: 500, channels: 3, background: 'grey', noise },
    })
      .extend({ bottom: 500, background: 'white' })
      .withMetadata({ orientation: 3 })
      .jpeg()
      .toBuffer();
    const pdf = await PDFDocument.create();
    for (const levels of [
      [0, 1],
      [1, 0],
    ]) {
      const picture = await pdf.embedJpg(new Uint8Array(photo));
      await picture.embed();
      pdf.context
        .lookup(picture.ref)
        .dict.set(PDFName.of('Decode'), pdf.context.obj([levels, levels, levels].flat()));
      pdf.addPage([1200, 1000]).drawImage(picture);
    }
    const [output] = (await app.convert(await saved('photos.pdf', pdf), 'pdf', { compressPreset: 'small' }))
      .outputs;
    const pictures = await picturesIn(output);
    expect(pictures.map(({ width }) => width)).toEqual([992, 992]);
    const [plain, inverted] = await Promise.all(
      pictures.map(({ data }) => sharp(data).resize(8).raw().toBuffer()),
    );
    expect(plain[0]).toBeCloseTo(60, -1);
    expect(inverted[0]).toBeCloseTo(195, -1);
  });

  test('a named size is met closely', async () => {
    const { outputs, warnings } = await app.convert(await album(), 'pdf', { targetKB: 60 });
    expect(warnings).toEqual([]);
    expect(statSync(outputs[0]).size).toBeLessThanOrEqual(60_000);
    expect(statSync(outputs[0]).size).toBeGreaterThan(45_000);
  });

  test('the result is never larger', async () => {
    const [once] = (await app.convert(THREE_PAGES, 'pdf', { compressPreset: 'small' })).outputs;
    const { outputs, warnings } = await app.convert(once, 'pdf', { compressPreset: 'small' });
    expect(readFileSync(outputs[0])).toEqual(readFileSync(once));
    expect(warnings).toEqual([expect.stringContaining('exact copy')]);
  });
}
