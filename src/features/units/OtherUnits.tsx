import { createContext, memo, useContext, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { asShown } from '../../core/numbers/format';
import { isSized, type UnitEntry } from '../../core/units/categories';
import { inOtherUnits, withSymbol } from '../../core/units/display';
import type { Dialect } from '../../core/units/reading/dialect';
import { useApp } from '../../shell/app-context';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useSettled } from '../../ui/use-settled';
import { ListLine } from './ListLine';
import { NO_RESULT, useConverted } from './use-unit-mode';

/** Longer than the gap between two keys of one number. */
const PAUSE_MS = 200;

/** Each unit's figure. It goes past the lines, so that a keystroke draws only their last text again. */
const Figures = createContext<Partial<Record<string, string>>>({});

/** The list waits for a pause in the typing, so that it never holds up the result. */
export function OtherUnits() {
  const entry = useStore(useApp().units.state, (state) => state.entry);
  const settled = useDeferredValue(useSettled(entry, PAUSE_MS));
  const linesOf = ({ category, from }: UnitEntry) => `${category} ${from}`;
  return <List key={linesOf(entry)} entry={linesOf(settled) === linesOf(entry) ? settled : entry} />;
}

const List = memo(function List({ entry }: { entry: UnitEntry }) {
  const { t } = useTranslation();
  const { drawn, recent, dialect } = useConverted(entry);
  // Half-way through "1 3/4" there is no result. The lines stay, without their figures, so that nothing jumps.
  const [conversion, setConversion] = useState(drawn);
  if (drawn && drawn !== conversion) setConversion(drawn);
  if (!conversion) return null;

  const { category, from } = conversion.entry;
  const figures = inOtherUnits(conversion, recent).map(
    ({ unit, plain }) => [unit, withSymbol(asShown(plain, dialect.notation), unit)] as const,
  );
  const counted = category === 'currency' ? 'units.otherCurrencies' : 'units.others';
  return (
    <Section label={t(isSized(category) ? 'units.otherSizes' : counted)}>
      <Card>
        <Figures value={drawn ? Object.fromEntries(figures) : {}}>
          {figures.map(([unit]) => (
            <Line key={unit} from={from} to={unit} dialect={dialect} />
          ))}
        </Figures>
      </Card>
    </Section>
  );
});

const Line = memo(function Line({ from, to, dialect }: { from: string; to: string; dialect: Dialect }) {
  const { t } = useTranslation();
  const { units } = useApp();
  return (
    <ListLine accessibilityHint={t('units.makeTarget')} onPress={() => units.change({ from, to }, dialect)}>
      <Text color="muted">{dialect.nameOf(to)}</Text>
      <Figure unit={to} />
    </ListLine>
  );
});

function Figure({ unit }: { unit: string }) {
  return (
    <Text variant="label" style={styles.figure}>
      {useContext(Figures)[unit] ?? NO_RESULT}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { marginStart: 'auto', writingDirection: 'ltr' } });
