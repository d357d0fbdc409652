import { createRequire } from 'node:module';
import { OFFERED_LANGUAGES } from '../../src/locales/choice';
import { LANGUAGES } from '../../src/locales/languages';
import type { Translation } from '../../src/locales/translation';

export type SystemWords = Translation<'en'>['system'];

/** The system's texts in each language on offer. The registry's own `import()` cannot load TypeScript under Expo's CLI. */
export function systemWords(): { locale: string; words: SystemWords }[] {
  return OFFERED_LANGUAGES.map((language) => {
    const exported = createRequire(__filename)(`../../src/locales/${language}`) as Record<
      typeof language,
      Translation<'en'>
    >;
    return { locale: LANGUAGES[language].locale, words: exported[language].system };
  });
}
