import { createContext, memo, useContext, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { asShown } from '../../core/numbers/format';
import { isSized } from '../../core/units/categories';
import type { Conversion } from '../../core/units/conversion';
import { inOtherUnits, withSymbol } from '../../core/units/display';
import type { Dialect } from '../../core/units/reading/dialect';
import { useApp } from '../../shell/app-context';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ListLine } from './ListLine';
import { useDialect } from './use-dialect';

interface Props {
  conversion: Conversion;
  recent: string[];
}

/** Each unit's figure. It goes past the lines, so that a keystroke draws only their last text again. */
const Figures = createContext<Partial<Record<string, string>>>({});

/** The list may follow a frame behind, so that it never holds up the result. */
export function OtherUnits({ conversion, recent }: Props) {
  return <List conversion={useDeferredValue(conversion)} recent={useDeferredValue(recent)} />;
}

const List = memo(function List({ conversion, recent }: Props) {
  const { t } = useTranslation();
  const dialect = useDialect();
  const { category, from } = conversion.entry;
  const figures = inOtherUnits(conversion, recent).map(
    ({ unit, plain }) => [unit, withSymbol(asShown(plain, dialect.notation), unit)] as const,
  );
  const counted = category === 'currency' ? 'units.otherCurrencies' : 'units.others';
  return (
    <Section label={t(isSized(category) ? 'units.otherSizes' : counted)}>
      <Card>
        <Figures value={Object.fromEntries(figures)}>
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
      {useContext(Figures)[unit]}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 0, maxWidth: '65%', writingDirection: 'ltr' } });
