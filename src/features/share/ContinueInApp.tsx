import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { handoverOf, type Work } from '../../core/share/handover';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Button, type ButtonVariant } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useShareHost } from './share-context';
import { useLeave } from './use-leave';

/** Leaves files and their settings for the app. iOS gives a share extension no way to open it. */
export function ContinueInApp({ work, variant }: { work: Work[]; variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const { handOver } = useShareHost();
  const routes = useRoutes();
  const { attempt } = useOverlays();
  if (!handOver || work.length === 0) return null;

  const onPress = () =>
    attempt(async () => {
      await handOver(handoverOf(work));
      routes.dispatch(CommonActions.reset({ routes: [{ name: 'HandedOver' }] }));
    });
  return <Button variant={variant} label={t('share.continueInApp')} onPress={onPress} />;
}

export function HandedOverSheet() {
  const { t } = useTranslation();
  const leave = useLeave();
  return (
    <Sheet
      title={t('share.handedOver')}
      footer={<Button label={t('common.done')} onPress={leave} />}
      onClose={leave}
    >
      <Text color="muted">{t('share.handedOverAdvice')}</Text>
    </Sheet>
  );
}

/** Stands in the Paywall's place in an extension, which cannot reach the store. */
export function ProInAppSheet() {
  const { t } = useTranslation();
  const { goBack } = useRoutes();
  const groups = useStore(useApp().bench.draft, (draft) => draft.groups);
  return (
    <Sheet title={t('share.proInApp')} footer={<ContinueInApp work={groups} />} onClose={goBack}>
      <Text color="muted">{t('limits.proOnlyAdvice')}</Text>
    </Sheet>
  );
}
