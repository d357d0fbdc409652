import { expect, test } from 'vitest';
import { asRead } from './documents';
import { filesOn } from './files';

export function fromTextCases(app) {
  const { textOf } = filesOn(app);

  const LINES = [
    'Größe “office” mañana',
    'Καλημέρα κόσμε',
    'Привет, мир',
    'مرحبا (بالعالم) 2027',
    'שלום עולם!',
    '你好，世界',
    'こんにちは',
    '안녕하세요',
  ];

  test('every script can be read back, and a character without a glyph is reported', async () => {
    const { outputs, warnings } = await app.convert(
      app.write('scripts.txt', `${LINES.join('\r\n')}\r\n😀`),
      'pdf',
    );
    expect(warnings).toEqual(['The app’s fonts lack this character, which shows as an empty box: 😀']);
    expect(await textOf(outputs[0])).toBe(`${LINES.join('\n')}\n😀\n`);

    const { texts, items } = await asRead(outputs[0]);
    for (const word of LINES.flatMap((line) => line.match(/\p{L}+/gu))) expect(texts[0]).toContain(word);
    const hebrew = items.find(({ str }) => str.includes('שלום'));
    expect(hebrew.transform[4] + hebrew.width).toBeCloseTo(535.28, 0);
  });

  test('long text wraps inside the margins and runs over pages, from UTF-16 too', async () => {
    const text = `${Array.from({ length: 1200 }, (_, index) => `word${index}`).join(' ')} ${'x'.repeat(500)}`;
    const { outputs } = await app.convert(
      app.write('notes', Buffer.from(`\ufeff${text}`, 'utf16le')),
      'pdf',
      { pageSize: 'letter' },
    );
    const { texts, items } = await asRead(outputs[0]);
    expect(texts.length).toBeGreaterThan(2);
    expect(texts.join('').replace(/\s/g, '')).toBe(text.replaceAll(' ', ''));
    expect(Math.max(...items.map(({ transform, width }) => transform[4] + width))).toBeLessThan(612 - 59.9);
    expect(Math.min(...items.map(({ transform }) => transform[5]))).toBeGreaterThan(60);
  });
}
