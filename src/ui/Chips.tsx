import { useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Choice, ChoiceProps } from './choice';
import { Flow, useIsRightToLeft } from './Flow';
import { useLayout } from './layout';
import { ProLock } from './ProLock';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useReveal } from './use-reveal';

const GRID_COLUMNS = 4;
const LARGE_TEXT_COLUMNS = 3;

/** A single chip too many joins the others on their line. */
const columnsFor = (count: number) => (count === GRID_COLUMNS + 1 ? count : GRID_COLUMNS);

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  selected: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  style?: ViewStyle;
}

function Chip({ label, disabled, locked, selected, onPress, onLayout, style }: ChipProps) {
  const styles = useStyles();
  const filled = selected && !disabled;
  const restingInk = disabled ? 'muted' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, filled && styles.selected, disabled && styles.disabled, style]}
    >
      <Text variant="label" color={filled ? 'onAccent' : restingInk}>
        {label}
      </Text>
      {locked && !disabled && (
        <View style={styles.lock}>
          <ProLock size={11} />
        </View>
      )}
    </Touchable>
  );
}

/** `wrap` flows onto more lines, `grid` does so in even columns, and `scroll` is one line from edge to edge. */
export function Chips<T>({
  label,
  choices,
  value,
  onChange,
  layout = 'wrap',
}: ChoiceProps<T> & { layout?: 'wrap' | 'grid' | 'scroll' }) {
  const styles = useStyles();
  const rightToLeft = useIsRightToLeft();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - 2 * space.lg);
  const inView = choices.find((choice) => choice.value === value) ?? choices[0];
  const { scroller, measureScroller, measureItem } = useReveal(inView?.value);
  const columns = useLayout('largeText') ? LARGE_TEXT_COLUMNS : columnsFor(choices.length);
  const cell = {
    minWidth: Math.floor((width + space.sm) / columns - space.sm),
    paddingHorizontal: space.xs,
  };

  const group = (
    <Flow
      // A browser tells of a chip's new size, but not of its new place.
      key={String(rightToLeft)}
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.group, layout === 'scroll' ? styles.inset : styles.wrap]}
    >
      {choices.map(({ value: own, ...choice }) => (
        <Chip
          key={choice.label}
          {...choice}
          selected={own === value}
          onPress={() => onChange(own)}
          onLayout={layout === 'scroll' ? (event) => measureItem(own, event) : undefined}
          style={layout === 'grid' ? cell : undefined}
        />
      ))}
    </Flow>
  );
  if (layout !== 'scroll') return group;
  return (
    <Flow direction="ltr" style={styles.bleed}>
      <ScrollView
        ref={scroller}
        onLayout={measureScroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grown}
      >
        {group}
      </ScrollView>
    </Flow>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.lg },
  grown: { flexGrow: 1 },
  inset: { flexGrow: 1, paddingHorizontal: space.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  // On the corner, so that it takes none of the label's room.
  lock: {
    position: 'absolute',
    top: -space.xs,
    end: -space.xs,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent' },
}));
