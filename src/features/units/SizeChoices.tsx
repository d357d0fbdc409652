import { useTranslation } from 'react-i18next';
import { asTyped } from '../../core/numbers/format';
import { chartOf, variantsOf } from '../../core/units/categories';
import { withKnownUnits } from '../../core/units/edits';
import { sizesIn } from '../../core/units/sizes/look-up';
import { Chips } from '../../ui/Chips';
import { InlineNotice } from '../../ui/Notice';
import { Segmented } from '../../ui/Segmented';
import { useUnitMode } from './use-unit-mode';

const MOST_SEGMENTS = 3;

export function WearerChoice() {
  const { entry, dialect, enter } = useUnitMode();
  const { t } = useTranslation();
  const wearers = {
    label: t('units.wearer'),
    choices: variantsOf(entry.category).map((value) => ({ value, label: dialect.nameOf(value) })),
    value: entry.variant,
    onChange: (variant?: string) => enter(withKnownUnits({ ...entry, variant })),
  };
  return wearers.choices.length > MOST_SEGMENTS ? (
    <Chips {...wearers} layout="scroll" />
  ) : (
    <Segmented {...wearers} />
  );
}

/** The sizes that the chart has, to tap instead of typing. */
export function SizeChoice() {
  const { entry, dialect, enter } = useUnitMode();
  const { t } = useTranslation();
  const sizes = [...new Set(sizesIn(chartOf(entry), entry.from))].map((size) =>
    asTyped(size, dialect.notation),
  );
  if (sizes.length === 0) return null;
  return (
    <>
      <Chips
        key={sizes.join()}
        layout="scroll"
        label={t('units.size')}
        choices={sizes.map((value) => ({ value, label: value }))}
        value={entry.value}
        onChange={(value) => enter({ ...entry, value })}
      />
      <InlineNotice message={t('units.brandsDiffer')} />
    </>
  );
}
