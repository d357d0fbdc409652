import { basename } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { THREE_PAGES } from './files';

export function toImagesCases(app) {
  test('chosen pages become pictures at the chosen resolution', async () => {
    const { outputs } = await app.convert(THREE_PAGES, 'png', { pages: '3, 1', dpi: 100 });
    expect(outputs.map((path) => basename(path))).toEqual(['three-pages-1.png', 'three-pages-3.png']);
    expect(await sharp(outputs[1]).metadata()).toMatchObject({ width: 400, height: 600, density: 100 });
    const corner = await sharp(outputs[1])
      .extract({ left: 9, top: 590, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect([...corner]).toEqual([51, 102, 204]);
  });
}
