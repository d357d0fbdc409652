import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { CardBlock } from './Card';
import { type Glyph, IconTile } from './Icon';
import { useLayout } from './layout';
import { Stack } from './Stack';
import { space, TOUCH_TARGET } from './theme';
import { Titles } from './Titles';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  /** Cuts a long title, such as a file's name, after this many lines. */
  titleLines?: number;
  subtitle?: ReactNode;
  /** Decoration, which gives its room to large text. */
  icon?: Glyph;
  /** Stands where the icon would, such as a thumbnail. */
  leading?: ReactNode;
  /** Part of the row: a value, a chevron, a lock. */
  trailing?: ReactNode;
  /** Icon buttons, which take their own taps. */
  actions?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Shown under the row, above the next line. */
  children?: ReactNode;
}

/** One line of a card. */
export function Row(props: Props) {
  const { title, titleLines, subtitle, icon, leading, trailing, actions, children, ...control } = props;
  const largeText = useLayout('largeText');
  const content = (
    <>
      {icon && !largeText ? <IconTile glyph={icon} /> : leading}
      <Titles
        title={title}
        subtitle={subtitle}
        color={control.disabled ? 'muted' : 'text'}
        numberOfLines={titleLines}
      />
      {trailing}
    </>
  );
  return (
    <CardBlock style={styles.block}>
      <Stack row>
        {control.onPress ? (
          <Touchable {...control} style={styles.line}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.line}>{content}</View>
        )}
        {actions ? (
          <Stack row style={styles.actions}>
            {actions}
          </Stack>
        ) : null}
      </Stack>
      {children}
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: space.sm, gap: space.xs },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
  },
  // Lines the last icon up with the card's edge, while its target reaches into the margin.
  actions: { marginEnd: -space.md },
});
