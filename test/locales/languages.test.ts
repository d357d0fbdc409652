import { describe, expect, test } from 'vitest';
import { flawInName } from '../../src/core/recipes/recipe';
import { localeFor, OFFERED_LANGUAGES } from '../../src/locales/choice';
import { en } from '../../src/locales/en';
import { createI18n } from '../../src/locales/i18n';
import { TRANSLATIONS } from '../../src/locales/registry';

function flatten(tree: object, path = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const PLURAL = /_(zero|one|two|few|many|other)$/;
/** These forms can stand for one number alone, which a language may then put in words. */
const EXACT_FORM = /_(zero|one|two)$/;

const english = new Map(flatten(en));
/** A value's name and format. The format's options, such as how a month is written, are the language's own. */
const placeholders = (text = '') =>
  new Set(Array.from(text.matchAll(/{{([^(}]+)[^}]*}}/g), ([, name]) => name.replace(/\s/g, '')));

describe.each(OFFERED_LANGUAGES)('%s', async (language) => {
  const strings = flatten(await TRANSLATIONS[language]());

  test('has every key, in each plural form that the language has', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = [...english.keys()].flatMap((key) =>
      forms.map((form) => key.replace(PLURAL, `_${form}`)),
    );
    expect(strings.map(([key]) => key).sort()).toEqual([...new Set(expected)].sort());
    expect(strings.filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('keeps English’s placeholders', () => {
    const wrong = strings.filter(([key, text]) => {
      const own = placeholders(text);
      const allowed = placeholders(english.get(key) + english.get(key.replace(PLURAL, '_other')));
      const needed = placeholders(english.get(key) ?? english.get(key.replace(PLURAL, '_other')));
      if (EXACT_FORM.test(key)) ['count', 'count,number'].forEach((name) => needed.delete(name));
      return [...own].some((name) => !allowed.has(name)) || [...needed].some((name) => !own.has(name));
    });
    expect(wrong).toEqual([]);
  });

  test('starts right-to-left text with one of its own letters, or with the mark U+200F', () => {
    const startsInLatin = /^[^\p{L}\u200f]*\p{Script=Latin}[^|]*\p{Script=Arabic}/u;
    expect(strings.filter(([, text]) => startsInLatin.test(text.replace(/{{.*?}}/g, '')))).toEqual([]);
  });

  test('suggests recipe names that can be saved', () => {
    const names = strings.filter(([key]) => key.startsWith('recipes.suggestions.'));
    expect(names.filter(([, name]) => flawInName(name))).toEqual([]);
  });
});

test('the app takes the first of the phone’s languages that it has, in the phone’s variety', () => {
  const dutch = { languageCode: 'nl', languageRegionCode: 'NL' };
  const british = { languageCode: 'en', languageRegionCode: 'GB' };
  expect(localeFor(null, [dutch, british])).toBe('en-GB');
  expect(localeFor(null, [dutch])).toBe('en');
  expect(localeFor('en', [{ languageCode: 'de', languageRegionCode: 'AT' }])).toBe('en');
  expect(localeFor('withdrawn', [british])).toBe('en-GB');
});

test('in right-to-left text a name keeps its own direction, and nothing is escaped in either', () => {
  const name = '1 <a> & b.jpg';
  expect(createI18n('ar').t('bench.remove', { name })).toBe(`Remove \u200f\u2068${name}\u2069`);
  expect(createI18n('en').t('bench.remove', { name })).toBe(`Remove ${name}`);
});
