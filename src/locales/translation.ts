import type { en } from './en';

type PluralKey = `${string}_${Intl.LDMLPluralRule}`;

/** English's keys, with `Form` in the place of English's plural forms. */
type Translated<English, Form extends string> = English extends string
  ? string
  : { [Key in Exclude<keyof English, PluralKey>]: Translated<English[Key], Form> } & {
      [Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${Form}` : never]: string;
    };

/** From the Unicode CLDR. "many" is the form for whole millions in Spanish, French and Portuguese. */
interface PluralForms {
  en: 'one' | 'other';
  de: 'one' | 'other';
  es: 'one' | 'many' | 'other';
  fr: 'one' | 'many' | 'other';
  pt: 'one' | 'many' | 'other';
  ja: 'other';
  zh: 'other';
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
}

/** All of one language's text. A key that English has and it lacks fails the type check. */
export type Translation<Language extends keyof PluralForms> = Translated<typeof en, PluralForms[Language]>;
