import { useTranslation } from 'react-i18next';
import { useApp } from '../../shell/app-context';
import { useOverlays } from '../../ui/Overlays';

/** Asks first. */
export function useClearHistory() {
  const { t } = useTranslation();
  const { history } = useApp();
  const { attempt, dialog } = useOverlays();
  return () =>
    dialog({
      title: t('history.clearQuestion'),
      message: t('history.clearConsequence'),
      actions: [
        { label: t('history.clearConfirm'), variant: 'danger', onPress: () => attempt(history.clear) },
      ],
    });
}
