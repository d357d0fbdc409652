import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { asShown } from '../../core/numbers/format';
import { isSized } from '../../core/units/categories';
import type { Conversion } from '../../core/units/conversion';
import { inOtherUnits, withSymbol } from '../../core/units/display';
import { useApp } from '../../shell/app-context';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ListLine } from './ListLine';
import { useDialect } from './use-dialect';

interface Props {
  conversion: Conversion;
  recent: string[];
}

export const OtherUnits = memo(function OtherUnits({ conversion, recent }: Props) {
  const { t } = useTranslation();
  const { units } = useApp();
  const dialect = useDialect();
  const { category, from } = conversion.entry;
  const others = inOtherUnits(conversion, recent);
  const counted = category === 'currency' ? 'units.otherCurrencies' : 'units.others';
  const convertTo = (to: string) => units.enter({ ...units.state.getState().entry, from, to }, dialect);
  return (
    <Section label={t(isSized(category) ? 'units.otherSizes' : counted)}>
      <Card>
        {others.map(({ unit, plain }) => (
          <ListLine key={unit} accessibilityHint={t('units.makeTarget')} onPress={() => convertTo(unit)}>
            <Text color="muted">{dialect.nameOf(unit)}</Text>
            <Text variant="label" style={styles.value}>
              {withSymbol(asShown(plain, dialect.notation), unit)}
            </Text>
          </ListLine>
        ))}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '65%', writingDirection: 'ltr' } });
