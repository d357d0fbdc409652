import { useTranslation } from 'react-i18next';
import { useRoutes } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { BookmarkIcon, FileTextIcon, InfinityIcon, MegaphoneOffIcon, SparklesIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Purchase } from './Purchase';
import { useIsPro } from './use-standing';

const BENEFITS = [
  ['limits', InfinityIcon],
  ['documents', FileTextIcon],
  ['extras', SparklesIcon],
  ['recipes', BookmarkIcon],
  ['ads', MegaphoneOffIcon],
] as const;

export function PaywallSheet() {
  const { t } = useTranslation();
  const { goBack } = useRoutes();
  const isPro = useIsPro();
  return (
    <Sheet
      title={t(isPro ? 'paywall.owned' : 'paywall.title')}
      subtitle={t(isPro ? 'paywall.thanks' : 'paywall.promise')}
      footer={isPro ? <Button label={t('paywall.continue')} onPress={goBack} /> : <Purchase />}
      onClose={goBack}
    >
      <Card>
        {BENEFITS.map(([benefit, icon]) => (
          <Row
            key={benefit}
            icon={icon}
            title={t(`paywall.benefits.${benefit}.title`)}
            subtitle={t(`paywall.benefits.${benefit}.detail`)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
