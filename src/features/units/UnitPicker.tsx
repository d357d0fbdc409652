import { useTranslation } from 'react-i18next';
import { symbolOf, unitsOf } from '../../core/units/categories';
import { withUnit } from '../../core/units/edits';
import { search, searchElsewhere } from '../../core/units/search';
import { useApp } from '../../shell/app-context';
import { type PickerItem, PickerSheet } from './PickerSheet';
import type { UnitModeView } from './use-unit-mode';

interface Props {
  view: UnitModeView;
  side: 'from' | 'to';
  onClose: () => void;
}

export function UnitPicker({ view, side, onClose }: Props) {
  const { t } = useTranslation();
  const { units } = useApp();
  const { entry, dialect, recent, enter } = view;
  const all = unitsOf(entry);
  const label = t(`units.categories.${entry.category}`);

  const item = (id: string): PickerItem => ({
    id,
    name: dialect.nameOf(id),
    detail: symbolOf(id),
    chosen: id === entry[side],
    choose: () => enter(withUnit(view, side, id, dialect.notation)),
  });

  const elsewhere = (query: string) =>
    searchElsewhere(all, query, dialect).map(({ id, category }): PickerItem => {
      const there = { entry: units.entryFor(category, dialect), conversion: undefined };
      return {
        ...item(id),
        detail: t(`units.categories.${category}`),
        choose: () => units.load(withUnit(there, side, id, dialect.notation)),
      };
    });

  const sectionsFor = (query: string) =>
    query
      ? [
          { label, items: search(all, query, dialect).map(item) },
          { label: t('units.picker.elsewhere'), items: elsewhere(query) },
        ]
      : [
          { label: t('units.picker.recent'), items: recent.filter((id) => all.includes(id)).map(item) },
          { label, items: all.filter((id) => !recent.includes(id)).map(item) },
        ];

  return (
    <PickerSheet
      title={t(`units.picker.${side}`)}
      hint={t('units.picker.hint')}
      searchFirst={entry.category === 'currency'}
      sectionsFor={sectionsFor}
      onClose={onClose}
    />
  );
}
