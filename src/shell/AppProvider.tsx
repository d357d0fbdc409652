import '../locales/plural-rules';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { App } from '../core/app';
import { problemOf } from '../core/problems';
import { describeProblem } from '../locales/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CircleAlertIcon } from '../ui/icons';
import { Overlays } from '../ui/Overlays';
import { Room } from '../ui/Room';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { AppContext } from './app-context';
import { LanguageProvider } from './LanguageProvider';

type Props = PropsWithChildren<{
  app: Promise<App>;
  /** Given by a root that lies over another app, which then shows through. It returns to that app. */
  onLeave?: () => void;
}>;

/** Everything is read from the phone itself, so nothing waits for a network or is worth a second try. */
const LOCAL = { networkMode: 'always', retry: false } as const;

/** Gives one React root all that screens need. Its children show once the app has opened. */
export function AppProvider(props: Props) {
  const { background } = useColors();
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }));
  return (
    <SafeAreaProvider style={{ backgroundColor: props.onLeave ? 'transparent' : background }}>
      <QueryClientProvider client={queries}>
        <Room>
          <Opening {...props} />
        </Room>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

function Opening({ app, onLeave, children }: Props) {
  const { data, error } = useQuery({ queryKey: ['app'], queryFn: () => app, staleTime: 'static' });
  if (error) {
    return (
      <LanguageProvider chosen={null}>
        <Failed error={error} onLeave={onLeave} />
      </LanguageProvider>
    );
  }
  return data ? <Opened app={data}>{children}</Opened> : null;
}

function Opened({ app, children }: PropsWithChildren<{ app: App }>) {
  const chosen = useStore(app.settings.state, ({ language }) => language);
  return (
    <AppContext value={app}>
      <LanguageProvider chosen={chosen}>
        <Overlays>{children}</Overlays>
      </LanguageProvider>
    </AppContext>
  );
}

function Failed({ error, onLeave }: { error: unknown; onLeave?: () => void }) {
  const { t } = useTranslation();
  const { background } = useColors();
  return (
    <Stack fill style={{ backgroundColor: background }}>
      <EmptyState
        icon={CircleAlertIcon}
        title={t('shell.failed')}
        message={describeProblem(t, problemOf(error))}
      >
        <Text centered>{t('shell.failedAdvice')}</Text>
        {onLeave && <Button label={t('common.close')} onPress={onLeave} />}
      </EmptyState>
    </Stack>
  );
}
