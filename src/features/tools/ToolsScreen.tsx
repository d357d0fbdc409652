import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { PdfTools } from '../pdf-tools/PdfTools';
import { ToolList } from './typed/ToolList';

export function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tools.title')}>
      <ToolList />
      <PdfTools />
    </Screen>
  );
}
