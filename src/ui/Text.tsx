import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { useIsRightToLeft } from './Flow';
import { KNOWS_TEXT_SIZE } from './layout';
import { type Color, typography, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props) {
  const colors = useColors();
  const aligned = useIsRightToLeft() ? styles.fromRight : styles.fromLeft;
  return (
    <NativeText
      // With a ramp, UIKit does the scaling.
      dynamicTypeRamp={KNOWS_TEXT_SIZE ? undefined : 'body'}
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        centered ? styles.centered : aligned,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
  fromLeft: { textAlign: 'left' },
  // A phone reads "left" as the side where lines start.
  fromRight: { textAlign: Platform.OS === 'web' ? 'right' : 'left' },
});
