import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { isBusy } from '../../core/jobs/job';
import { whenIdle } from '../../core/jobs/runner';
import { useApp } from '../../shell/app-context';
import { useOverlays } from '../../ui/Overlays';
import { useShareHost } from './share-context';

/** Returns to the other app, as Android's Back then does too. The engine goes with the sheet, so its jobs must end. */
export function useLeave(): () => void {
  const { t } = useTranslation();
  const { runner } = useApp();
  const host = useShareHost();
  const { dialog } = useOverlays();

  const leave = useCallback(() => {
    async function stopAndClose() {
      runner.cancel(runner.jobs.getState().flatMap(({ items }) => items.map(({ id }) => id)));
      // An item that is being saved cannot be cancelled.
      await whenIdle(runner);
      host.close();
    }
    if (!isBusy(runner.jobs.getState())) return void stopAndClose();
    dialog({
      title: t('share.stopQuestion'),
      message: t('share.stopConsequence'),
      actions: [{ label: t('share.stop'), onPress: () => void stopAndClose() }],
      closeLabel: t('share.keepConverting'),
    });
  }, [t, runner, host, dialog]);

  useFocusEffect(
    useCallback(() => {
      const { isInFront } = host;
      if (!isInFront) return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        const ours = isInFront();
        if (ours) leave();
        return ours;
      });
      return () => back.remove();
    }, [host, leave]),
  );

  return leave;
}
