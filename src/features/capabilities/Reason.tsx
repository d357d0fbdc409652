import { useTranslation } from 'react-i18next';
import type { Availability } from '../../core/capabilities/availability';
import { describeProblem } from '../../locales/i18n';
import { Text } from '../../ui/Text';

/** Says why, of what is unavailable. */
export function Reason({ availability }: { availability: Availability }) {
  const { t } = useTranslation();
  if (availability.state !== 'unavailable') return null;
  return (
    <Text variant="caption" color="muted">
      {describeProblem(t, availability.reason)}
    </Text>
  );
}
