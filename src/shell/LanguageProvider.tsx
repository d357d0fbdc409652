import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { localeFor } from '../locales/choice';
import { createI18n, openI18n } from '../locales/i18n';
import { LanguageDirection } from '../ui/Flow';

/** Follows the chosen language, or with `null` the phone's. The last one stands while the next is being read. */
export function LanguageProvider({ chosen, children }: PropsWithChildren<{ chosen: string | null }>) {
  const locale = localeFor(chosen, useLocales());
  const { data: i18n } = useQuery({
    queryKey: ['language', locale],
    // A browser fetches the translation, which can fail.
    queryFn: () => openI18n(locale).catch(() => createI18n('en')),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
  if (!i18n) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageDirection value={i18n.dir(i18n.language)}>{children}</LanguageDirection>
    </I18nextProvider>
  );
}
