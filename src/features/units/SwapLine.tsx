import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convert } from '../../core/units/conversion';
import { swapped } from '../../core/units/edits';
import { useApp } from '../../shell/app-context';
import { Icon } from '../../ui/Icon';
import { ArrowUpDownIcon } from '../../ui/icons';
import { Stack } from '../../ui/Stack';
import { radius, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDialect } from './use-dialect';

/** The line between the value and its result, with the button that reverses their units. */
export const SwapLine = memo(function SwapLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units, rates } = useApp();
  const dialect = useDialect();

  function swap() {
    const { entry } = units.state.getState();
    const { value: conversion } = convert(entry, dialect, rates.state.getState().table);
    const shown = { conversion, entry: { ...(conversion?.entry ?? entry), value: entry.value } };
    units.enter(swapped(shown, dialect.notation), dialect);
  }

  return (
    <Stack row>
      <View style={styles.rule} />
      <Touchable aria-label={t('units.swap')} onPress={swap} style={styles.swap}>
        <Icon glyph={ArrowUpDownIcon} color="accent" />
      </Touchable>
      <View style={styles.rule} />
    </Stack>
  );
});

const useStyles = themedStyles((colors) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  swap: { alignItems: 'center', borderRadius: radius.full, backgroundColor: colors.softAccent },
}));
