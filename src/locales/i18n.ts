import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Problem, ProblemCode } from '../core/problems';
import { offeredLanguage } from './choice';
import { en } from './en';
import { formatBytes } from './formats';
import { TRANSLATIONS } from './registry';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { bytes: number };
  }
}

const RIGHT_TO_LEFT_MARK = '\u200f';
const ISOLATE = { start: '\u2068', end: '\u2069' };

/** In right-to-left text, keeps a value such as a file's name in one piece, and from turning its sentence round. */
export const isolated = (value: string): string =>
  /\p{L}/u.test(value) ? RIGHT_TO_LEFT_MARK + ISOLATE.start + value + ISOLATE.end : value;

/** There, a line break would leave a size's number at one edge and its unit at the other. */
const unbrokenBytes: typeof formatBytes = (bytes, language) =>
  formatBytes(bytes, language).replace(' ', '\u00a0');

const languageOf = (locale: string) => locale.replace(/-.*/, '');

/** Writes numbers and dates as the locale does. Without a translation, its words are English. */
export function createI18n(locale: string, translation: object = en): i18n {
  const instance = createInstance();
  const rightToLeft = instance.dir(locale) === 'rtl';
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [languageOf(locale)]: { translation } },
    initAsync: false,
    // React Native draws text, never markup, so values need no other escaping.
    interpolation: { escapeValue: rightToLeft, escape: isolated },
  });
  instance.services.formatter?.add('bytes', rightToLeft ? unbrokenBytes : formatBytes);
  return instance;
}

/** The same in the locale's own words, where the app has them. */
export async function openI18n(locale: string): Promise<i18n> {
  return createI18n(locale, await TRANSLATIONS[offeredLanguage(languageOf(locale)) ?? 'en']());
}

type Singular<Key> = Key extends `${infer Stem}_other` ? Stem : Key;

export function describeProblem(t: TFunction, { code, values }: Problem): string {
  // A code without English words fails the type check here.
  const worded: Extract<Singular<keyof typeof en.problems>, ProblemCode> = code;
  return (t as (key: string, options: object) => string)(`problems.${worded}`, { ...values });
}
