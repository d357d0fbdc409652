import { expect, test } from 'vitest';

test('no problem is worded twice in a language, where the later words would hide the earlier', () => {
  const files = Object.entries(import.meta.glob('../../src/locales/*/parts.ts', { eager: true }));
  const worded = files.flatMap(([path, exported]) =>
    Object.entries(exported)
      .filter(([name]) => /problems$/i.test(name))
      .flatMap(([, words]) => Object.keys(words).map((code) => `${path.split('/').at(-2)} ${code}`)),
  );
  expect(worded).toContain('de colour-depth-reduced');
  expect(worded.filter((code, at) => worded.indexOf(code) < at)).toEqual([]);
});
