import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FREE } from '../../core/plan/free-limits';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { CircleCheckIcon, ReceiptTextIcon, SparklesIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Spinner } from '../../ui/Spinner';

export function PlanCard() {
  const { t } = useTranslation();
  const { entitlement } = useApp();
  const routes = useRoutes();
  const { dialog, toast } = useOverlays();
  const { pro, status } = useStore(entitlement.state);
  const restore = useMutation({
    mutationFn: entitlement.restore,
    onSuccess: (owned) =>
      owned
        ? toast(t('settings.restored'))
        : dialog({ title: t('settings.notRestored'), message: t('paywall.nothingToRestore') }),
    onError: () => dialog({ title: t('paywall.storeUnavailable') }),
  });
  const standing = {
    purchased: t('paywall.thanks'),
    pending: t('paywall.pending'),
    none: t('settings.freeLimits', { images: FREE.imagesPerBatch, daily: FREE.conversionsPerDay }),
  };

  return (
    <Card>
      <Row
        icon={SparklesIcon}
        title={t(pro ? 'paywall.owned' : 'settings.free')}
        subtitle={standing[status]}
        trailing={
          pro ? (
            <Icon glyph={CircleCheckIcon} color="accent" size={24} />
          ) : (
            <Badge label={t('limits.goPro')} />
          )
        }
        onPress={() => routes.navigate('Paywall')}
      />
      <Row
        icon={ReceiptTextIcon}
        title={t('paywall.restore')}
        subtitle={t('settings.restoreHint')}
        trailing={restore.isPending && <Spinner />}
        disabled={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Card>
  );
}
