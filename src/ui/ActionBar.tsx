import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { CardBlock } from './Card';
import { type Glyph, Icon } from './Icon';
import { useLayout } from './layout';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

/** A card's block of `BarButton`s: in one line, or two abreast where room is short. */
export function ActionBar({ children }: PropsWithChildren) {
  return <CardBlock style={[styles.bar, useLayout('narrow') && styles.wrapped]}>{children}</CardBlock>;
}

interface Props {
  icon: Glyph;
  label: string;
  /** Its label is one word, which cannot take a second line to make room for the others. */
  oneWord?: boolean;
  onPress: () => void;
}

export function BarButton({ icon, label, oneWord, onPress }: Props) {
  const narrow = useLayout('narrow');
  return (
    <Touchable onPress={onPress} style={narrow ? styles.half : [styles.stacked, !oneWord && styles.yielding]}>
      <Icon glyph={icon} color="accent" size={18} />
      <Text variant="small" color="accent" centered={!narrow}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, paddingVertical: space.sm },
  wrapped: { flexWrap: 'wrap', paddingVertical: space.xs },
  stacked: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.xs,
  },
  yielding: { flexShrink: 1 },
  half: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    padding: space.xs,
  },
});
