import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../../core/history/entry';
import { LONGEST_KEPT, type ToolDetails } from '../../../core/tools/input';
import { joinFacts } from '../../../locales/formats';
import { useRoutes } from '../../../shell/routes';
import { useOverlays } from '../../../ui/Overlays';
import { Row } from '../../../ui/Row';
import { useMoment } from '../../history/use-moment';
import { TOOL_ICONS } from './tool';

export function ToolEntryRow({ entry, actions }: { entry: HistoryEntry & ToolDetails; actions?: ReactNode }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { dialog } = useOverlays();
  const moment = useMoment(entry.createdAt);
  const { input, source, result } = entry;

  function reopen() {
    routes.push('Tool', { input, saved: true });
    if (input.text || input.file) return;
    dialog({
      title: t('typedTools.notKept'),
      message: t('typedTools.notKeptAdvice', { limit: LONGEST_KEPT }),
    });
  }

  return (
    <Row
      icon={TOOL_ICONS[input.tool]}
      title={t('history.conversion', { name: source, target: result })}
      titleLines={2}
      subtitle={joinFacts([moment, t(`typedTools.${input.tool}.title`)])}
      accessibilityHint={t('typedTools.reopenHint')}
      onPress={reopen}
      actions={actions}
    />
  );
}
