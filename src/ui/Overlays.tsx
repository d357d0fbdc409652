import { createContext, type PropsWithChildren, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { problemOf } from '../core/problems';
import { describeProblem } from '../locales/i18n';
import { Dialog, type DialogContent } from './Dialog';
import { Flow } from './Flow';
import { Stack } from './Stack';
import { Toast } from './Toast';

const TOAST_MS = 2500;

interface Controls {
  dialog(content: DialogContent): void;
  /** Confirms in passing that something worked. */
  toast(message: string): void;
  /** Runs what a tap starts, and shows the cause if it fails. */
  attempt(work: () => Promise<unknown>): void;
}

const OverlaysContext = createContext<Controls | null>(null);

export function useOverlays(): Controls {
  const controls = useContext(OverlaysContext);
  if (!controls) throw new Error('useOverlays needs Overlays above it');
  return controls;
}

/**
 * Draws dialogs and toasts over its children. They are plain views, because iOS presents one native modal at a
 * time, and a dialog's button often opens a sheet or a picker.
 */
export function Overlays({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<DialogContent>();
  const [toast, setToast] = useState<{ message: string }>();

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo((): Controls => {
    function show(content: DialogContent) {
      Keyboard.dismiss();
      setDialog(content);
    }
    const explain = (error: unknown) =>
      show({ title: t('common.failed'), message: describeProblem(t, problemOf(error)) });
    return {
      dialog: show,
      toast: (message) => setToast({ message }),
      attempt: (work) => void work().catch(explain),
    };
  }, [t]);

  return (
    <OverlaysContext value={controls}>
      <GestureHandlerRootView>
        <Flow style={StyleSheet.absoluteFill}>
          <Stack fill collapsable={false} aria-hidden={dialog !== undefined}>
            {children}
          </Stack>
          {dialog && <Dialog {...dialog} onClose={() => setDialog(undefined)} />}
          {toast && <Toast {...toast} />}
        </Flow>
      </GestureHandlerRootView>
    </OverlaysContext>
  );
}
