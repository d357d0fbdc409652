import { en } from './en';
import type { Language } from './languages';
import type { Translation } from './translation';

/** The languages on offer. Each but English is imported when it is chosen, so a launch reads only one. */
export const TRANSLATIONS: { [Each in Language]: () => Promise<Translation<Each>> } = {
  en: () => Promise.resolve(en),
  de: () => import('./de').then(({ de }) => de),
  es: () => import('./es').then(({ es }) => es),
  fr: () => import('./fr').then(({ fr }) => fr),
  pt: () => import('./pt').then(({ pt }) => pt),
  ja: () => import('./ja').then(({ ja }) => ja),
  zh: () => import('./zh').then(({ zh }) => zh),
  ar: () => import('./ar').then(({ ar }) => ar),
};
