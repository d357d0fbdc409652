import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isSized, type UnitEntry } from '../../core/units/categories';
import { convert } from '../../core/units/conversion';
import { useApp } from '../../shell/app-context';
import { useDialect } from './use-dialect';

/** What an empty field stands for. */
export const SAMPLE_VALUE = '1';
export const NO_RESULT = '–';

const NONE: string[] = [];

export function useConverted(entry: UnitEntry) {
  const { units, rates } = useApp();
  const dialect = useDialect();
  const recent = useStore(units.memory, (memory) => memory.recent[entry.category] ?? NONE);
  const { table } = useStore(rates.state);

  const isEmpty = entry.value.trim() === '';
  const { value: drawn, problem } = useMemo(
    () =>
      convert(
        isEmpty && !isSized(entry.category) ? { ...entry, value: SAMPLE_VALUE } : entry,
        dialect,
        table,
      ),
    [entry, isEmpty, dialect, table],
  );

  return {
    dialect,
    recent,

    entry: { ...(drawn?.entry ?? entry), value: entry.value },
    /** The conversion of the value, or of the sample while there is none. */
    drawn,
    conversion: isEmpty ? undefined : drawn,
    problem: isEmpty ? undefined : problem,
  };
}

/** Unit mode as it stands, converted. */
export function useUnitMode() {
  const { units } = useApp();
  const { entry, unsaved } = useStore(units.state);
  const converted = useConverted(entry);
  return { ...converted, unsaved, enter: (next: UnitEntry) => units.enter(next, converted.dialect) };
}

export type UnitModeView = ReturnType<typeof useUnitMode>;
