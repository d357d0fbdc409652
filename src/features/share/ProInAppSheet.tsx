import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ContinueInApp } from './ContinueInApp';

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
