// Hermes has no Intl.PluralRules, and without it i18next picks wrong plurals silently.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { type PropsWithChildren, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { App } from '../core/app';
import { problemOf } from '../core/problems';
import { createI18n, describeProblem } from '../locales/i18n';
import { EmptyState } from '../ui/EmptyState';
import { CircleAlertIcon } from '../ui/icons';
import { Overlays } from '../ui/Overlays';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { AppContext } from './app-context';

type Props = PropsWithChildren<{ app: Promise<App> }>;

/** Everything is read from the phone itself, so nothing waits for a network or is worth a second try. */
const LOCAL = { networkMode: 'always', retry: false } as const;

/** Gives one React root all that screens need. Its children show once the app has opened. */
export function AppProvider(props: Props) {
  const { background } = useColors();
  const [i18n] = useState(() => createI18n(getLocales()[0].languageTag));
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }));
  return (
    <SafeAreaProvider style={{ backgroundColor: background }}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queries}>
          <Opened {...props} />
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

function Opened({ app, children }: Props) {
  const { t } = useTranslation();
  const { data, error } = useQuery({ queryKey: ['app'], queryFn: () => app, staleTime: 'static' });
  if (error) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title={t('shell.failed')}
        message={describeProblem(t, problemOf(error))}
      >
        <Text centered>{t('shell.failedAdvice')}</Text>
      </EmptyState>
    );
  }
  if (!data) return null;
  return (
    <AppContext value={data}>
      <Overlays>{children}</Overlays>
    </AppContext>
  );
}
