import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTypingRecorder } from '../../../core/history/typing-recorder';
import { detailsOf, type ToolInput } from '../../../core/tools/input';
import { useApp } from '../../../shell/app-context';
import type { RouteProps } from '../../../shell/routes';
import { useOverlays } from '../../../ui/Overlays';

/** Saves a result to History once typing stops. One that was reopened from there waits until it is changed. */
export function useRecord(input: ToolInput, result: string | undefined): void {
  const { t } = useTranslation();
  const { history } = useApp();
  const { toast } = useOverlays();
  const { params } = useRoute<RouteProps<'Tool'>['route']>();
  const [record] = useState(() => createTypingRecorder(history, () => toast(t('typedTools.unsaved'))));
  const isSaved = params.saved && input === params.input;

  useEffect(
    () => record(result && !isSaved ? detailsOf(input, result) : null),
    [record, input, result, isSaved],
  );
}
