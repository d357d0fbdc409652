import { useTranslation } from 'react-i18next';
import { localDay } from '../../core/plan/day';
import { useToday } from '../../shell/use-today';

/** "Today, 09:14", "Yesterday, 18:02", or the date. */
export function useMoment(iso: string): string {
  const { t } = useTranslation();
  const today = useToday();
  const moment = new Date(iso);
  const dayAfter = new Date(moment.getFullYear(), moment.getMonth(), moment.getDate() + 1);
  if (localDay(moment) === today) return t('history.today', { moment });
  return t(localDay(dayAfter) === today ? 'history.yesterday' : 'history.earlier', { moment });
}
