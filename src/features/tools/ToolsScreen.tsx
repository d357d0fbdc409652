import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { ToolList } from './typed/ToolList';

export function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tools.title')}>
      <ToolList />
    </Screen>
  );
}
