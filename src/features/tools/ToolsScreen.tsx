import { useTranslation } from 'react-i18next';
import { Pane, Panes } from '../../ui/Panes';
import { Screen } from '../../ui/Screen';
import { PdfTools } from '../pdf-tools/PdfTools';
import { ToolList } from './typed/ToolList';

export function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <Screen paned title={t('tools.title')}>
      <Panes>
        <Pane>
          <ToolList />
        </Pane>
        <Pane>
          <PdfTools />
        </Pane>
      </Panes>
    </Screen>
  );
}
