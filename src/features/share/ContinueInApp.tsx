import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { handoverOf, type Work } from '../../core/share/handover';
import { useRoutes } from '../../shell/routes';
import { Button, type ButtonVariant } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { useShareHost } from './share-context';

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
