import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { useLayout } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

const MOST_EVEN = 3;

export function Segmented<T>({ label, choices, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles();
  // Short of room, each segment is as wide as its label, and they take a second line rather than break a word.
  const uneven = useLayout('largeText') || choices.length > MOST_EVEN;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, uneven && styles.wrap]}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={selected}
            disabled={choice.disabled}
            onPress={() => onChange(choice.value)}
            style={uneven ? styles.uneven : styles.segment}
          >
            <View style={[styles.face, selected && styles.selected]}>
              <Text variant="label" color={selected ? 'text' : 'muted'} centered>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.line },
  wrap: { flexWrap: 'wrap' },
  segment: { flex: 1, padding: INSET },
  uneven: { flexGrow: 1, flexShrink: 1, padding: INSET },
  face: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.md - INSET },
  selected: { backgroundColor: colors.card },
}));
