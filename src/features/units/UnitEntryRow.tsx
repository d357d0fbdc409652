import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../core/history/entry';
import { entryOf, summaryOf, type UnitDetails } from '../../core/units/details';
import { joinFacts } from '../../locales/formats';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { BanknoteIcon, RulerIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { useMoment } from '../history/use-moment';
import { useDialect } from './use-dialect';

export function UnitEntryRow({ entry, actions }: { entry: HistoryEntry & UnitDetails; actions?: ReactNode }) {
  const { t } = useTranslation();
  const { units } = useApp();
  const dialect = useDialect();
  const openTab = useOpenTab();
  const moment = useMoment(entry.createdAt);
  const { category, variant } = entry.entry;

  function reopen() {
    units.load(entryOf(entry, dialect.notation));
    openTab('Bench');
  }

  return (
    <Row
      icon={category === 'currency' ? BanknoteIcon : RulerIcon}
      title={summaryOf(entry, dialect)}
      titleLines={2}
      subtitle={joinFacts([
        moment,
        ...(variant ? [t(`units.categories.${category}`), dialect.nameOf(variant)] : []),
      ])}
      accessibilityHint={t('history.reopenHint')}
      onPress={reopen}
      actions={actions}
    />
  );
}
