import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Color, typography, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[styles.text, typography[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
