import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '../../core/plan/free-limits';
import { formatDuration } from '../../locales/formats';
import { useRoutes } from '../../shell/routes';
import type { DialogAction, DialogContent } from '../../ui/Dialog';
import { useOverlays } from '../../ui/Overlays';

function describeRefusal(t: TFunction, refusal: Exclude<Refusal, { reason: 'pro-only' }>): DialogContent {
  switch (refusal.reason) {
    case 'image-batch':
      return {
        title: t('limits.imageBatch'),
        message: t('limits.imageBatchAdvice', { count: refusal.limit }),
      };
    case 'daily': {
      const { allowance, left, limit } = refusal;
      return {
        title: left > 0 ? t('limits.fewLeft', { count: left }) : t('limits.noneLeft'),
        message: t(`limits.dailyAdvice.${allowance}`, { limit }),
      };
    }
    case 'recipes':
      return { title: t('recipes.full', { limit: refusal.limit }), message: t('recipes.fullAdvice') };
    case 'video-length':
      return {
        title: t('limits.videoLength'),
        message: t('limits.videoLengthAdvice', { length: formatDuration(refusal.limitSec) }),
      };
  }
}

/** Says which free limit was met and offers Pro, beside a free way forward where the caller has one. */
export function useExplainRefusal() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { dialog } = useOverlays();
  return (refusal: Refusal, freeWay?: DialogAction) => {
    const goPro = { label: t('limits.goPro'), onPress: () => routes.navigate('Paywall') };
    // The lock has said it already, and there is no free way forward.
    if (refusal.reason === 'pro-only') return goPro.onPress();
    dialog({
      ...describeRefusal(t, refusal),
      actions: freeWay ? [goPro, { ...freeWay, variant: 'soft' }] : [goPro],
      closeLabel: t('limits.notNow'),
    });
  };
}
