import { useTranslation } from 'react-i18next';
import type { Problem } from '../../../core/problems';
import { describeProblem } from '../../../locales/i18n';
import { Notice } from '../../../ui/Notice';

export function Warnings({ warnings }: { warnings: Problem[] }) {
  const { t } = useTranslation();
  return warnings.map((warning) => (
    <Notice key={warning.code} tone="warning" message={describeProblem(t, warning)} />
  ));
}
