import { expect, test } from 'vitest';
import { formatBytes } from '../../src/locales/formats';

test('a size takes its language’s decimal mark and symbols', () => {
  const sizes = (locale: string) => [12, 487_000, 2_600_000].map((bytes) => formatBytes(bytes, locale));
  expect(sizes('de')).toEqual(['12 B', '487 KB', '2,6 MB']);
  expect(sizes('fr-CA')).toEqual(['12 o', '487 Ko', '2,6 Mo']);
});
