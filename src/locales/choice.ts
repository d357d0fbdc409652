import { type Language, LANGUAGES } from './languages';

/** One of the phone's languages, as expo-localization gives it. */
interface PhoneLocale {
  languageCode: string | null;
  languageRegionCode: string | null;
}

export const OFFERED_LANGUAGES = Object.keys(LANGUAGES) as Language[];

export const offeredLanguage = (code: string | null | undefined): Language | undefined =>
  OFFERED_LANGUAGES.find((language) => language === code);

/** The language that the user chose, or else the first of the phone's that the app has. */
export function languageFor(chosen: string | null, phone: readonly PhoneLocale[]): Language {
  const wanted = [chosen, ...phone.map(({ languageCode }) => languageCode)];
  return wanted.map(offeredLanguage).find(Boolean) ?? 'en';
}

/** That language in the phone's variety of it, such as "en-GB", which decides how numbers and dates are written. */
export function localeFor(chosen: string | null, phone: readonly PhoneLocale[]): string {
  const language = languageFor(chosen, phone);
  const region = phone.find(({ languageCode }) => languageCode === language)?.languageRegionCode;
  return [LANGUAGES[language].locale, region].filter(Boolean).join('-');
}
