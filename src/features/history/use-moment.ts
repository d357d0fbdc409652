import { useTranslation } from 'react-i18next';
import { localDay } from '../../core/plan/usage';
import { useApp } from '../../shell/app-context';

/** "Today, 09:14", "Yesterday, 18:02", or the date. */
export function useMoment(iso: string): string {
  const { t } = useTranslation();
  const today = useApp().device.now();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  const moment = new Date(iso);
  if (localDay(moment) === localDay(today)) return t('history.today', { moment });
  return t(localDay(moment) === localDay(yesterday) ? 'history.yesterday' : 'history.earlier', { moment });
}
