import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Problem, ProblemCode } from '../core/problems';
import { en } from './en';
import { formatBytes } from './formats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { bytes: number };
  }
}

export function createI18n(language: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('bytes', formatBytes);
  return instance;
}

type Singular<Key> = Key extends `${infer Stem}_other` ? Stem : Key;

export function describeProblem(t: TFunction, { code, values }: Problem): string {
  // A code without English words fails the type check here.
  const worded: Extract<Singular<keyof typeof en.problems>, ProblemCode> = code;
  return (t as (key: string, options: object) => string)(`problems.${worded}`, { ...values });
}
