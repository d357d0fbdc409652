import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useLeave } from './use-leave';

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
