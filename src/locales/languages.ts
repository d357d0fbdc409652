/** Each language's own name for itself, and the locale whose numbers and dates it writes. */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en' },
  de: { name: 'Deutsch', locale: 'de' },
  es: { name: 'Español', locale: 'es' },
  fr: { name: 'Français', locale: 'fr' },
  pt: { name: 'Português', locale: 'pt' },
  ja: { name: '日本語', locale: 'ja' },
  zh: { name: '简体中文', locale: 'zh-Hans' },
  ar: { name: 'العربية', locale: 'ar' },
} as const;

export type Language = keyof typeof LANGUAGES;
