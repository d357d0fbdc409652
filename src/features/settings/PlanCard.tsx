import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Badge } from '../../ui/Badge';
import { Card, CardBlock } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { CircleCheckIcon, ReceiptTextIcon, SparklesIcon } from '../../ui/icons';
import { InlineNotice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Spinner } from '../../ui/Spinner';
import { AllLimitLines } from '../paywall/LimitLines';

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

  return (
    <Card>
      <Row
        icon={SparklesIcon}
        title={t(pro ? 'paywall.owned' : 'settings.free')}
        subtitle={pro && t('paywall.thanks')}
        trailing={
          pro ? (
            <Icon glyph={CircleCheckIcon} color="accent" size={24} />
          ) : (
            <Badge label={t('limits.goPro')} />
          )
        }
        onPress={() => routes.navigate('Paywall')}
      />
      {!pro && (
        <CardBlock>
          <AllLimitLines />
          {status === 'pending' && <InlineNotice message={t('paywall.pending')} />}
        </CardBlock>
      )}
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
